import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

type Props = { icon: IconName; label: string; isDisabled: boolean; onPress(): void };

export function ActionTile({ icon, label, isDisabled, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: palette.card }]}
    >
      <Icon name={icon} size={24} />
      <Text variant="captionStrong" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 76,
    paddingHorizontal: 4,
    paddingVertical: 14,
    gap: 6,
    borderRadius: RADII.button,
    alignItems: "center",
  },
});

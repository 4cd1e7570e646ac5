import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { type Accent, RADII, SPACING } from "@/design-system/tokens";

type Props = { icon: IconName; accent: Accent; label: string; onPress(): void };

export function ShortcutTile({ icon, accent, label, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: palette.fill[accent] }]}>
      <Icon name={icon} size={30} />
      <Text variant="heading">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 108,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    justifyContent: "space-between",
  },
});

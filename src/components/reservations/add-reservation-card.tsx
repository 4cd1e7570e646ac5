import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";

type Props = { count: number; max: number; isDisabled: boolean; onPress(): void };

export function AddReservationCard({ count, max, isDisabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const countText = t("reservations.count", { count, max });
  return (
    <Touchable
      aria-label={t("reservations.add")}
      accessibilityHint={countText}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, { borderColor: palette.divider }]}
    >
      <Icon name="add" />
      <Text variant="strong">{t("reservations.add")}</Text>
      <Text variant="reading" color="textSubtle">
        {countText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 82,
    padding: SPACING.gutter,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: RADII.card,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    gap: SPACING.gap,
  },
});

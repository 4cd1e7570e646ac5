import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { SectionLabel } from "@/design-system/molecules/list";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE, RADII } from "@/design-system/tokens";
import { useHasLargeText } from "@/design-system/use-compact-layout";
import type { Schemas } from "@/domain/api-types";

type Currency = Schemas["Currency"];
type Props = { currencies: Currency[]; value: Currency; onChange(value: Currency): void };

export function CurrencyPicker({ currencies, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const flexBasis = useHasLargeText() ? "30%" : "17%";
  return (
    <>
      <SectionLabel>{t("advice.tariff.currency")}</SectionLabel>
      <Row role="radiogroup" aria-label={t("advice.tariff.currency")} gap={6} style={styles.grid}>
        {currencies.map((currency) => {
          const isSelected = currency === value;
          const backgroundColor = isSelected ? palette.inverse : palette.card;
          return (
            <Touchable
              key={currency}
              role="radio"
              aria-checked={isSelected}
              style={[styles.option, { flexBasis, backgroundColor }]}
              onPress={() => onChange(currency)}
            >
              <Text variant="captionStrong" color={isSelected ? "onInverse" : "textPrimary"}>
                {currency}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: "wrap" },
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
    alignItems: "center",
    justifyContent: "center",
  },
});

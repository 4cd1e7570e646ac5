import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE, RADII } from "@/design-system/tokens";
import type { Schemas } from "@/domain/api-types";

export type TicketCategory = Schemas["TicketCategory"];

const CATEGORIES: TicketCategory[] = ["fault", "connection", "app", "account", "other"];

type Props = { value: TicketCategory; onChange(value: TicketCategory): void };

export function CategoryChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row role="radiogroup" aria-label={t("support.contact.category")} gap={8} style={styles.chips}>
      {CATEGORIES.map((category) => (
        <Touchable
          key={category}
          role="radio"
          aria-checked={category === value}
          onPress={() => onChange(category)}
          style={[
            styles.chip,
            { backgroundColor: category === value ? palette.inverse : palette.card },
          ]}
        >
          <Text variant="captionStrong" color={category === value ? "onInverse" : "textPrimary"}>
            {t(`support.ticketCategory.${category}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: "wrap" },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.control,
    justifyContent: "center",
  },
});

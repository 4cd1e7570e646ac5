import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/design-system/atoms/card";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { Accent } from "@/design-system/tokens";
import type { Schemas } from "@/domain/api-types";

const SYMBOLS: Record<Schemas["RecommendationKind"], { name: IconName; accent: Accent }> = {
  heatSetting: { name: "tune", accent: "saving" },
  saving: { name: "savings", accent: "saving" },
  properUse: { name: "build", accent: "tank" },
  bathSalt: { name: "spa", accent: "bath" },
};

type Props = { tip: Schemas["Recommendation"]; savingText: string | undefined };

export function TipCard({ tip, savingText }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <IconTile {...SYMBOLS[tip.kind]} />
      <Column gap={3} style={styles.text}>
        <Text variant="label" color="textSubtle">
          {t(`advice.kind.${tip.kind}`)}
        </Text>
        <Text role="heading" variant="strong">
          {tip.title}
        </Text>
        <Text color="textSubtle">{tip.body}</Text>
        {savingText !== undefined && (
          <Text variant="captionStrong" style={{ color: palette.edge.saving, marginTop: 3 }}>
            {savingText}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 12 },
  text: { flex: 1 },
});

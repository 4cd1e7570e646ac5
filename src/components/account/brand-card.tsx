import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Level } from "@/design-system/atoms/level";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";

export function BrandCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Level ratio={0.58} accent="tank" style={styles.card}>
      <Icon name="water-drop" size={42} color={palette.edge.tank} />
      <Column gap={2}>
        <Text role="heading" variant="display" style={styles.name}>
          {t("common.appName")}
        </Text>
        <Text>{t("account.tagline")}</Text>
      </Column>
    </Level>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 200, padding: 22 },
  name: { fontSize: 56, lineHeight: 62 },
});

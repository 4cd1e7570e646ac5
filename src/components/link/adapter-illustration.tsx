import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import { type Accent, RADII } from "@/design-system/tokens";

export const ILLUSTRATION_HEIGHT = 236;

type Props = {
  highlight: "button" | "wifi" | "label" | "none";
  accent?: Accent;
  labelText?: string;
};

/** A drawing of the adapter, with the part that the step is about outlined. */
export function AdapterIllustration({
  highlight,
  accent = "bath",
  labelText = "A4C1 38F0 2B7E",
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const getOutline = (part: Props["highlight"]): { borderColor: string } => ({
    borderColor: part === highlight ? palette.edge[accent] : "transparent",
  });

  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: palette.fill[accent] }]}>
      <Column gap={12} style={[styles.adapter, { backgroundColor: palette.card }]}>
        <Row isSpread>
          <View style={[styles.ring, getOutline("wifi")]}>
            <Icon name="wifi" size={26} />
          </View>
          <Row gap={6}>
            <View style={[styles.light, { backgroundColor: palette.edge.saving }]} />
            <View style={[styles.ring, getOutline("button")]}>
              <View style={[styles.button, { backgroundColor: palette.divider }]} />
            </View>
          </Row>
        </Row>
        <Row style={[styles.label, getOutline("label")]}>
          <Icon name="qr-code-2" size={44} />
          <View>
            <Text variant="reading" allowFontScaling={false}>
              {t("link.id.label")}
            </Text>
            <Text variant="reading" allowFontScaling={false}>
              {labelText}
            </Text>
          </View>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    minHeight: ILLUSTRATION_HEIGHT,
    borderRadius: RADII.card,
    alignItems: "center",
    justifyContent: "center",
  },
  adapter: { width: 236, padding: 14, borderRadius: RADII.card },
  ring: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  light: { width: 8, height: 8, borderRadius: 4 },
  button: { width: 28, height: 28, borderRadius: 14 },
  label: { padding: 8, borderWidth: 2, borderRadius: 12 },
});

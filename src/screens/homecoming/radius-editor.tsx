import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeDistance } from "@/components/homecoming/distance-text";
import { RadiusCircle } from "@/components/homecoming/radius-circle";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Slider } from "@/design-system/molecules/slider";
import { usePalette, useThemeName } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";
import { listRadiusSteps } from "@/domain/homecoming";
import type { Coordinates } from "@/domain/ports";
import type { GeoSettingEditor } from "@/screens/homecoming/use-geo-setting-editor";

// Phones report a geofence entry a few minutes late, which matters below this radius.
const SHORT_RADIUS_M = 750;

type Props = { home: Coordinates; editor: GeoSettingEditor; isDisabled: boolean };

export function RadiusEditor({ home, editor, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isDark = useThemeName() === "dark";
  const { HomeMap } = useContainer().services;
  const { rules } = useHeater();
  const { radiusM } = editor;
  const steps = listRadiusSteps(rules);
  const distance = describeDistance(t, radiusM);
  return (
    <Column gap={2}>
      <View style={[styles.map, { backgroundColor: palette.control }]}>
        {HomeMap ? (
          <HomeMap pin={home} radiusM={radiusM} color={palette.edge.bath} isDark={isDark} />
        ) : (
          <View accessible role="img" aria-label={t("homecoming.mapLabel", { distance })}>
            <RadiusCircle radiusM={radiusM} />
          </View>
        )}
      </View>
      <Slider
        label={t("homecoming.radius")}
        valueText={distance}
        accent="bath"
        value={steps.findIndex((step) => step >= radiusM)}
        min={0}
        max={steps.length - 1}
        isDisabled={isDisabled}
        onPreview={(index) => editor.previewRadius(steps[index] ?? radiusM)}
        onCommit={(index) => editor.saveRadius(steps[index] ?? radiusM)}
      />
      <Row aria-hidden isSpread style={styles.scale}>
        {[rules.minHomecomingRadiusM, rules.maxHomecomingRadiusM].map((limitM) => (
          <Text key={limitM} variant="reading" color="textSubtle">
            {describeDistance(t, limitM)}
          </Text>
        ))}
      </Row>
      {radiusM < SHORT_RADIUS_M && (
        <Text variant="caption" style={styles.hint}>
          {t("homecoming.shortRadius")}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 140,
    borderRadius: RADII.control,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  scale: { marginTop: -8, pointerEvents: "none" },
  hint: { marginTop: 6 },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { Schemas } from "@/domain/api-types";

const HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;

/** The days of the average, against what the recommended mode supplies. */
export function CoverageChart({ evidence }: { evidence: Schemas["ModeEvidence"] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { days, recommended } = evidence;
  const { usableL, coveredDayCount } = recommended;
  const dailyL = days.map((day) => day.hotWaterL);
  const maxL = Math.max(...dailyL);
  const pointsPerLitre = (HEIGHT - 1) / Math.max(maxL, usableL);
  const lineY = HEIGHT - usableL * pointsPerLitre;
  const label = t("advice.setting.chartLabel", {
    minL: Math.min(...dailyL),
    maxL,
    covered: coveredDayCount,
    total: days.length,
    usableL,
  });

  return (
    <Column gap={6}>
      <View accessible role="img" aria-label={label} style={styles.bars}>
        {days.map((day) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              {
                height: Math.max(day.hotWaterL * pointsPerLitre, MIN_BAR_HEIGHT),
                backgroundColor: palette.edge[day.isCovered ? "saving" : "tank"],
              },
            ]}
          />
        ))}
        <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1={0}
            x2="100%"
            y1={lineY}
            y2={lineY}
            stroke={palette.textPrimary}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        </Svg>
      </View>
      <Text variant="caption">{t("advice.setting.chartCaption", { usableL })}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { height: HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 4 },
  bar: { flex: 1, borderRadius: 5 },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";

const HOURS = [6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17];
const AXIS_LABELS = ["06", "12", "18"];
const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
// The scale never drops below this, so that a dull day looks dull.
const MIN_SCALE_WM2 = 700;

type Props = {
  /** By local hour; null is unknown. */
  hourlyWm2: (number | null)[];
  highlightedHours: number[];
};

export function SunshineChart({ hourlyWm2, highlightedHours }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const peakWm2 = Math.max(...HOURS.map((hour) => hourlyWm2[hour] ?? 0));
  const peakHour = HOURS.find((hour) => hourlyWm2[hour] === peakWm2);
  const scaleWm2 = Math.max(peakWm2, MIN_SCALE_WM2);

  function getBarColor(hour: number): string {
    if (hourlyWm2[hour] === null) return palette.control;
    return highlightedHours.includes(hour) ? palette.edge.solar : palette.fill.solar;
  }

  return (
    <Column gap={6} accessible role="img" aria-label={t("solar.chart", { time: `${peakHour}:00` })}>
      <Row gap={3} style={styles.bars}>
        {HOURS.map((hour) => (
          <View
            key={hour}
            style={[
              styles.bar,
              {
                height: ((hourlyWm2[hour] ?? 0) / scaleWm2) * CHART_HEIGHT,
                backgroundColor: getBarColor(hour),
              },
            ]}
          />
        ))}
      </Row>
      <Row isSpread>
        {AXIS_LABELS.map((label) => (
          <Text key={label} variant="reading" color="textSubtle">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: "flex-end", marginTop: 4 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 6 },
});

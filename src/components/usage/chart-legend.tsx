import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import type { ChartColumn } from "@/components/usage/usage-view";
import { Hatch } from "@/design-system/atoms/hatch";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";

const SWATCH_SIZE = 16;

type Props = { columns: ChartColumn[]; usualLitres: number | null };

/** Explains the marks that the chart currently shows. */
export function ChartLegend({ columns, usualLitres }: Props): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasGap = columns.some((column) => column.state === "gap");
  const hasAway = columns.some((column) => column.isAway);
  if (!hasGap && !hasAway && !usualLitres) return null;
  const size = { width: SWATCH_SIZE, height: SWATCH_SIZE };
  const outline = { fill: "none", stroke: palette.textSubtle };
  return (
    <Row gap={14} style={styles.legend}>
      {usualLitres ? (
        <LegendItem label={t("usage.usually", { value: usualLitres })}>
          <Svg {...size}>
            <Line x2={SWATCH_SIZE} y1={8} y2={8} strokeDasharray="6 4" {...outline} />
          </Svg>
        </LegendItem>
      ) : null}
      {hasAway && (
        <LegendItem label={t("usage.away")}>
          <Svg {...size}>
            <Rect x={1} y={1} width={14} height={14} rx={4} strokeDasharray="2 3" {...outline} />
          </Svg>
        </LegendItem>
      )}
      {hasGap && (
        <LegendItem label={t("usage.noData")}>
          <Hatch spacing={6} />
        </LegendItem>
      )}
    </Row>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap={6} style={styles.item}>
      <View aria-hidden style={styles.swatch}>
        {children}
      </View>
      <Text variant="caption" color="textSubtle">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: "wrap", rowGap: 4 },
  item: { flexShrink: 1 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 4, overflow: "hidden" },
});

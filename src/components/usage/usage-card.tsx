import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChartLegend } from "@/components/usage/chart-legend";
import { UsageCharts } from "@/components/usage/usage-charts";
import {
  type ChartColumn,
  compareWithUsual,
  describeColumn,
  type Usage,
} from "@/components/usage/usage-view";
import { Card } from "@/design-system/atoms/card";
import { Figure } from "@/design-system/atoms/figure";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { Formatter } from "@/i18n/formatter";

type Props = {
  usage: Usage;
  columns: ChartColumn[];
  selectedKey: string | null;
  isEstimated: boolean;
  formatter: Formatter;
  onSelect(key: string): void;
};

/** A period's totals, its comparison with the usual, and its charts. */
export function UsageCard(props: Props): ReactElement {
  const { usage, columns, isEstimated, formatter } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const isSingleDay = usage.days.length === 1;
  const hasData = columns.some((column) => column.state === "measured");
  const litres = columns.reduce((sum, column) => sum + column.litres, 0);
  const minutes = columns.reduce((sum, column) => sum + column.heatingMinutes, 0);
  const average = isSingleDay ? null : usage.averageHotWaterL;
  const usualLitres = isSingleDay ? null : usage.usualHotWaterL;
  const comparison = isSingleDay || average !== null ? compareWithUsual(t, usage) : null;

  return (
    <Card>
      <Column gap={0}>
        <Text role="heading" variant="label" color="textSubtle">
          {t(isEstimated ? "usage.hotWaterEstimated" : "usage.hotWaterUsed")}
        </Text>
        <Row isSpread style={styles.totals}>
          {hasData ? (
            <Figure size="figure" value={formatter.formatNumber(litres)} unit="L" />
          ) : (
            <Figure size="figure" value={t("usage.noData")} color="textSubtle" />
          )}
          <Column gap={0} style={styles.comparison}>
            {average !== null && (
              <Text variant="reading" color="textSubtle">
                {t("usage.perDay", { value: formatter.formatNumber(average) })}
              </Text>
            )}
            {comparison && (
              <Text
                variant="reading"
                color="textSubtle"
                style={comparison.isLower && { color: palette.edge.saving }}
              >
                {comparison.text}
              </Text>
            )}
          </Column>
        </Row>
      </Column>
      <UsageCharts
        columns={columns}
        heatingTotal={hasData ? formatter.formatDuration(minutes) : "–"}
        usualLitres={usualLitres}
        selectedKey={props.selectedKey}
        describeColumn={(column) => describeColumn(t, formatter, column, isEstimated)}
        onSelect={props.onSelect}
      />
      <ChartLegend columns={columns} usualLitres={usualLitres} />
      {isEstimated && (
        <Text variant="caption" color="textSubtle">
          {t("usage.estimateNote")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexWrap: "wrap", rowGap: 0, alignItems: "flex-end" },
  comparison: { alignItems: "flex-end", flexShrink: 1, marginLeft: "auto" },
});

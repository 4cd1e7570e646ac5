import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { BarChart } from "@/components/usage/bar-chart";
import type { ChartColumn } from "@/components/usage/usage-view";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { useHaptics } from "@/design-system/haptics";

const MIN_SCALE_L = 40;
const MIN_SCALE_MINUTES = 60;
const SLIDE_THRESHOLD = 8;
const AXIS_LABEL_WIDTH = 40;

type Props = {
  columns: ChartColumn[];
  heatingTotal: string;
  usualLitres: number | null;
  selectedKey: string | null;
  describeColumn(column: ChartColumn): string;
  onSelect(key: string): void;
};

/** Litres above heating minutes. A tap selects a column, and so does a slide across narrow ones. */
export function UsageCharts(props: Props): ReactElement {
  const { columns, selectedKey } = props;
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(0);
  const hasSlid = useRef(false);
  const shared = { columns, selectedKey, width };

  function selectColumn(column: ChartColumn | undefined): void {
    if (column === undefined || column.state === "outside" || column.key === selectedKey) return;
    playHaptic("selection");
    props.onSelect(column.key);
  }

  /** The release that ends a slide can also press the column on which the slide began. */
  function pressColumn(column: ChartColumn): void {
    if (!hasSlid.current) selectColumn(column);
    hasSlid.current = false;
  }

  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLIDE_THRESHOLD, SLIDE_THRESHOLD])
    .failOffsetY([-SLIDE_THRESHOLD, SLIDE_THRESHOLD])
    .onBegin(() => {
      hasSlid.current = false;
    })
    .onUpdate(({ x }) => {
      hasSlid.current = true;
      selectColumn(columns[Math.floor((x / width) * columns.length)]);
    });

  return (
    <GestureDetector gesture={slide} touchAction="pan-y">
      <Column
        gap={6}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <BarChart
          {...shared}
          quantity="litres"
          accent="bath"
          height={118}
          minScale={MIN_SCALE_L}
          referenceValue={props.usualLitres}
        />
        <Row isSpread style={styles.heatingTitle}>
          <Text variant="label" color="textSubtle">
            {t("usage.heatingTime")}
          </Text>
          <Text variant="reading">{props.heatingTotal}</Text>
        </Row>
        <BarChart
          {...shared}
          quantity="heatingMinutes"
          accent="tank"
          height={48}
          minScale={MIN_SCALE_MINUTES}
        />
        <Axis columns={columns} selectedKey={selectedKey} />
        <View style={styles.targets}>
          {columns.map((column) => (
            <Pressable
              key={column.key}
              role="radio"
              aria-label={`${column.title}: ${props.describeColumn(column)}`}
              aria-checked={column.key === selectedKey}
              disabled={column.state === "outside"}
              onPress={() => pressColumn(column)}
              style={styles.target}
            />
          ))}
        </View>
      </Column>
    </GestureDetector>
  );
}

function Axis({ columns, selectedKey }: Pick<Props, "columns" | "selectedKey">): ReactElement {
  return (
    <Row aria-hidden gap={0}>
      {columns.map(({ key, axisLabel }) => (
        <View key={key} style={styles.axisCell}>
          {axisLabel !== null && (
            <Text
              variant="reading"
              color={key === selectedKey ? "textPrimary" : "textSubtle"}
              isCentered
              style={styles.axisLabel}
            >
              {axisLabel}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heatingTitle: { flexWrap: "wrap", rowGap: 0, paddingVertical: 2 },
  axisCell: { flex: 1, minWidth: 0, alignItems: "center" },
  axisLabel: { width: AXIS_LABEL_WIDTH },
  targets: { position: "absolute", inset: 0, flexDirection: "row" },
  target: { flex: 1 },
});

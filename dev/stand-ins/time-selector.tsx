import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "@/design-system/atoms/stack";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";
import { PickerCell } from "./picker-cell";

const MAX_COLUMN_COUNT = 6;
// A finer interval would need more cells than fit on a screen.
const MIN_MINUTE_INTERVAL = 5;

function listSteps(limit: number, step: number): string[] {
  return Array.from({ length: limit / step }, (_, index) => String(index * step).padStart(2, "0"));
}

export function TimeSelector(props: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  const [selectedHour, selectedMinute] = props.value.split(":");
  const minutes = listSteps(60, Math.max(props.minuteInterval ?? 1, MIN_MINUTE_INTERVAL));
  return (
    <Column gap={6}>
      <Row role="radiogroup" aria-label="Hour" gap={0} style={styles.grid}>
        {listSteps(24, 1).map((hour) => (
          <PickerCell
            key={hour}
            text={hour}
            label={`Hour ${hour}`}
            columnCount={MAX_COLUMN_COUNT}
            isSelected={hour === selectedHour}
            onPress={() => props.onChange(`${hour}:${selectedMinute}`)}
          />
        ))}
      </Row>
      <View style={[styles.track, { backgroundColor: palette.control }]}>
        <Row role="radiogroup" aria-label="Minute" gap={0} style={styles.grid}>
          {minutes.map((minute) => (
            <PickerCell
              key={minute}
              text={`:${minute}`}
              label={`Minute ${minute}`}
              columnCount={Math.min(minutes.length, MAX_COLUMN_COUNT)}
              isSelected={minute === selectedMinute}
              onPress={() => props.onChange(`${selectedHour}:${minute}`)}
            />
          ))}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: "wrap" },
  track: { borderRadius: RADII.control },
});

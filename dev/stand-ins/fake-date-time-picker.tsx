import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/design-system/theme";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";
import { MonthCalendar } from "./month-calendar";
import { TimeSelector } from "./time-selector";

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  return (
    <View testID="date-time-picker" style={[styles.picker, { borderTopColor: palette.divider }]}>
      {props.mode === "time" ? <TimeSelector {...props} /> : <MonthCalendar {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: 10, paddingVertical: 10, borderTopWidth: 1 },
});

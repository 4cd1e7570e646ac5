import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/design-system/atoms/button";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";
import { LOCAL_DATE_PATTERN } from "@/domain/local-date";
import { PickerCell } from "./picker-cell";

const COLUMN_COUNT = 7;
// A week that starts on a Monday.
const SAMPLE_WEEK = eachDayOfInterval({ start: new Date(2001, 0, 1), end: new Date(2001, 0, 7) });

export function MonthCalendar(props: DateTimePickerProps): ReactElement {
  const { value, language, minimumDate = "0000", maximumDate = "9999" } = props;
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });
  const title = month.toLocaleDateString(language, { month: "long", year: "numeric" });
  return (
    <Column gap={4}>
      <Row isSpread>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          hasSurface={false}
          isDisabled={format(month, LOCAL_DATE_PATTERN) <= minimumDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong">{title}</Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          hasSurface={false}
          isDisabled={format(endOfMonth(month), LOCAL_DATE_PATTERN) >= maximumDate}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {SAMPLE_WEEK.map((day) => (
          <Text key={day.getDay()} variant="label" color="textSubtle" style={styles.weekday}>
            {day.toLocaleDateString(language, { weekday: "narrow" })}
          </Text>
        ))}
      </Row>
      <Row role="radiogroup" aria-label={title} gap={0} style={styles.grid}>
        <View style={{ width: `${((getISODay(month) - 1) * 100) / COLUMN_COUNT}%` }} />
        {days.map((day) => {
          const date = format(day, LOCAL_DATE_PATTERN);
          return (
            <PickerCell
              key={date}
              text={String(day.getDate())}
              label={date}
              columnCount={COLUMN_COUNT}
              isSelected={date === value}
              isDisabled={date < minimumDate || date > maximumDate}
              onPress={() => props.onChange(date)}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, textAlign: "center" },
  grid: { flexWrap: "wrap" },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/design-system/atoms/card";
import { Figure } from "@/design-system/atoms/figure";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { AwayPeriod } from "@/domain/away";
import { addLocalDays, countDaysBetween, type LocalDate } from "@/domain/local-date";
import type { Formatter } from "@/i18n/formatter";

type Props = {
  title: string;
  period: AwayPeriod;
  today: LocalDate;
  formatter: Formatter;
  isStale: boolean;
};

export function AwayCalendarCard(props: Props): ReactElement {
  const { title, period, today, formatter, isStale } = props;
  const palette = usePalette();
  const dates = Array.from({ length: countDaysBetween(period.start, period.end) + 1 }, (_, index) =>
    addLocalDays(period.start, index),
  );
  const elapsedColor = isStale ? palette.divider : palette.fill.bath;
  return (
    <Card accessible style={styles.card}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Countdown period={period} today={today} isStale={isStale} />
      <Row aria-hidden gap={4}>
        {dates.map((date) => (
          <View
            key={date}
            style={[
              styles.day,
              { backgroundColor: date <= today ? elapsedColor : palette.control },
              date === today && { borderWidth: 2, borderColor: palette.edge.bath },
            ]}
          />
        ))}
      </Row>
      <Row isSpread>
        <Text variant="reading" color="textSubtle">
          {formatter.formatDate(period.start)}
        </Text>
        <Text variant="reading" color="textSubtle" style={styles.endDate}>
          {formatter.formatDate(period.end)}
        </Text>
      </Row>
    </Card>
  );
}

function Countdown(props: Pick<Props, "period" | "today" | "isStale">): ReactElement {
  const { period, today } = props;
  const { t } = useTranslation();
  const color = props.isStale ? "textSubtle" : "textPrimary";
  const isUpcoming = today < period.start;
  const count = countDaysBetween(today, isUpcoming ? period.start : period.end);
  if (period.isCancelled || count <= 0) {
    return (
      <Text variant="figure" color={color}>
        {t(period.isCancelled ? "away.cancelledTitle" : "away.welcomeBack")}
      </Text>
    );
  }
  const unit = t(isUpcoming ? "away.daysToGo" : "away.daysLeft", { count });
  return <Figure value={String(count)} unit={unit} color={color} />;
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 12 },
  endDate: { textAlign: "right" },
  day: { flex: 1, height: 36, borderRadius: 9 },
});

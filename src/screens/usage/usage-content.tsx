import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DayDetails, SelectionTitle } from "@/components/usage/day-details";
import { UsageCard } from "@/components/usage/usage-card";
import {
  describeColumn,
  listDayColumns,
  listHourColumns,
  type Usage,
} from "@/components/usage/usage-view";
import { useFormatter } from "@/composition/use-formatter";
import { useNow } from "@/composition/use-now";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { useIsUsageEstimated, useToday } from "@/screens/usage/use-usage";

type Props = { usage: Usage; date: string; onSelectDate(date: string): void };

/** The charts of one period, and the details of `date`. */
export function UsageContent({ usage, date, onSelectDate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const today = useToday();
  const isEstimated = useIsUsageEstimated();
  const [selectedHour, setSelectedHour] = useState<string | null>(null);
  const day = usage.days.find((item) => item.date === date);
  if (day === undefined) return null;

  const isHourly = usage.days.length === 1;
  const currentHour = date === today ? Number(formatter.formatDate(now, "H")) : null;
  const hourColumns = listHourColumns(day, currentHour);
  const columns = isHourly ? hourColumns : listDayColumns(t, formatter, usage, today);
  const selectedKey = isHourly ? selectedHour : date;
  const selectedColumn = columns.find((column) => column.key === selectedKey);

  return (
    <>
      <UsageCard
        usage={usage}
        columns={columns}
        selectedKey={selectedKey}
        isEstimated={isEstimated}
        formatter={formatter}
        onSelect={isHourly ? setSelectedHour : onSelectDate}
      />
      {selectedColumn && (
        <SelectionTitle
          title={selectedColumn.title}
          reading={describeColumn(t, formatter, selectedColumn, isEstimated)}
        />
      )}
      {isHourly && <SectionLabel>{t("usage.wholeDay")}</SectionLabel>}
      <DayDetails
        day={day}
        gapHourCount={hourColumns.filter((column) => column.state === "gap").length}
        isEstimated={isEstimated}
        formatter={formatter}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile name="history" />}
          title={t("usage.record.title")}
          subtitle={t("usage.record.subtitle")}
          onPress={() => navigation.navigate("HeatingRecord")}
        />
      </ListGroup>
    </>
  );
}

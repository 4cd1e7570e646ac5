import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { PeriodPicker } from "@/components/usage/period-picker";
import { describePeriod } from "@/components/usage/usage-view";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { IconButton } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { getLocalDate } from "@/domain/local-date";
import { clampDate, getPeriod, type PeriodKind, shiftDate } from "@/domain/usage-period";
import { QueryContent } from "@/screens/layout/query-content";
import { TabPage } from "@/screens/layout/tab-page";
import { UsageContent } from "@/screens/usage/usage-content";
import { useToday, useUsage } from "@/screens/usage/use-usage";

/** A null `date` follows today. */
type Selection = { kind: PeriodKind; date: string | null };

export function UsageScreen({
  route,
}: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const heater = useHeater();
  const today = useToday();
  const [selection, setSelection] = useState<Selection>({ kind: "week", date: null });
  const { kind } = selection;
  // After a time zone change, the history can begin a day before the link's new local date.
  const linkDate = getLocalDate(new Date(heater.linkedAt), heater.timezone);
  const date = clampDate(selection.date ?? today, {
    from: shiftDate(linkDate, "day", -1),
    to: today,
  });
  const period = getPeriod(kind, date);
  const query = useUsage(period);
  const firstDate = query.data?.firstDate ?? linkDate;
  const isEmpty = query.data?.hasHistory === false && selection.date === null;

  // A new params object means a new navigation, also to the same date.
  useEffect(() => {
    const requestedDate = route.params?.date;
    if (requestedDate) setSelection({ kind: "day", date: requestedDate });
  }, [route.params]);

  function shiftPeriod(count: number): void {
    const shiftedDate = clampDate(shiftDate(date, kind, count), { from: firstDate, to: today });
    setSelection({ kind, date: shiftedDate });
  }

  const exportButton = query.data?.hasHistory && (
    <IconButton
      icon="ios-share"
      label={t("usage.export.title")}
      onPress={() => navigation.navigate("ExportUsage", { date })}
    />
  );
  return (
    <TabPage title={t("common.tabs.usage")} action={exportButton} onRefresh={query.refetch}>
      {!isEmpty && (
        <PeriodPicker
          kind={kind}
          title={describePeriod(t, formatter, kind, period, today)}
          hasPrevious={period.from > firstDate}
          hasNext={period.to < today}
          onChangeKind={(value) => setSelection({ ...selection, kind: value })}
          onShift={shiftPeriod}
        />
      )}
      <QueryContent query={query} skeleton={SKELETON}>
        {(usage) =>
          isEmpty ? (
            <EmptyState
              icon="bar-chart"
              accent="bath"
              title={t("usage.emptyTitle")}
              message={t("usage.emptyMessage")}
            />
          ) : (
            <UsageContent
              key={`${kind} ${period.from}`}
              usage={usage}
              date={date}
              onSelectDate={(value) => setSelection({ kind, date: value })}
            />
          )
        }
      </QueryContent>
    </TabPage>
  );
}

const SKELETON = (
  <>
    <Skeleton height={360} />
    <Skeleton height={190} />
  </>
);

import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type HeatingRun, HeatingRunRow } from "@/components/usage/heating-run-row";
import { describePeriod } from "@/components/usage/usage-view";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Column } from "@/design-system/atoms/stack";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { ListGroup, SectionLabel } from "@/design-system/molecules/list";
import { SPACING } from "@/design-system/tokens";
import { getPeriod } from "@/domain/usage-period";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";
import { useToday } from "@/screens/usage/use-usage";

type RecordDay = { date: string; runs: HeatingRun[] };

export function HeatingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const { id } = useHeater();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    queryKey: getHeaterQueryKey(id, "heating-runs"),
    queryFn: ({ pageParam }) =>
      api.get("/heaters/{heater_id}/heating-runs", {
        path: { heater_id: id },
        query: { before: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => groupByDate(pages.flatMap((page) => page.items)),
  });

  function refreshRecord(): void {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  const footer = query.isFetchNextPageError ? (
    <Button variant="secondary" label={t("common.retry")} onPress={query.fetchNextPage} />
  ) : (
    query.isFetchingNextPage && <ActivityIndicator aria-label={t("common.loading")} />
  );
  return (
    <StackPage title={t("usage.record.title")} isScrollable={false}>
      <QueryContent query={query} skeleton={<Skeleton height={320} />}>
        {(days) => (
          <FlashList
            data={days}
            keyExtractor={(day) => day.date}
            renderItem={({ item }) => <RecordDayGroup day={item} />}
            refreshing={isRefreshing}
            onRefresh={refreshRecord}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.gutter }}
            ListFooterComponent={footer || null}
            ListEmptyComponent={
              <EmptyState
                icon="history"
                accent="tank"
                title={t("usage.record.emptyTitle")}
                message={t("usage.record.emptyMessage")}
              />
            }
          />
        )}
      </QueryContent>
    </StackPage>
  );
}

function RecordDayGroup({ day }: { day: RecordDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDay = (): void =>
    navigation.navigate("Main", { screen: "Usage", params: { date: day.date } }, { pop: true });
  const title = describePeriod(t, useFormatter(), "day", getPeriod("day", day.date), useToday());
  return (
    <Column gap={8} style={{ paddingBottom: 6 }}>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {day.runs.map((run) => (
          <HeatingRunRow key={run.id} run={run} onPress={openDay} />
        ))}
      </ListGroup>
    </Column>
  );
}

function groupByDate(runs: HeatingRun[]): RecordDay[] {
  const runsByDate = new Map<string, HeatingRun[]>();
  for (const run of runs) runsByDate.set(run.date, [...(runsByDate.get(run.date) ?? []), run]);
  return Array.from(runsByDate, ([date, dayRuns]) => ({ date, runs: dayRuns }));
}

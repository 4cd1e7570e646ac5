import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShallow } from "zustand/react/shallow";
import { ActivityRow } from "@/components/activity/activity-row";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { useLiveState } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Column } from "@/design-system/atoms/stack";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { SectionLabel } from "@/design-system/molecules/list";
import { SPACING } from "@/design-system/tokens";
import type { Command } from "@/domain/api-types";
import { mergeCommands } from "@/domain/commands";
import { getLocalDate } from "@/domain/local-date";
import { useActivity } from "@/screens/activity/use-activity";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";

const ROW_HEIGHT = 88;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useActivity();
  const skeleton = [0, 1, 2, 3].map((index) => <Skeleton key={index} height={ROW_HEIGHT} />);
  return (
    <StackPage title={t("activity.title")} isScrollable={false}>
      <QueryContent query={query} skeleton={skeleton}>
        {(commands) => <ActivityList query={query} fetchedCommands={commands} />}
      </QueryContent>
    </StackPage>
  );
}

type ListProps = { query: ReturnType<typeof useActivity>; fetchedCommands: Command[] };

function ActivityList({ query, fetchedCommands }: ListProps): ReactElement {
  const { t } = useTranslation();
  const { id, timezone } = useHeater();
  const formatter = useFormatter();
  const now = useNow();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const liveCommands = useLiveState(
    useShallow((state) => Object.values(state.commands).filter(({ heaterId }) => heaterId === id)),
  );
  const commands = mergeCommands(fetchedCommands, liveCommands);
  const getDate = (command: Command | undefined): string | undefined =>
    command && getLocalDate(new Date(command.createdAt), timezone);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (commands.length === 0) {
    return (
      <EmptyState icon="history" title={t("activity.emptyTitle")} message={t("activity.empty")} />
    );
  }
  return (
    <FlashList
      data={commands}
      keyExtractor={(command) => command.id}
      renderItem={({ item, index }) => (
        <Column gap={8} style={{ paddingBottom: 8 }}>
          {getDate(item) !== getDate(commands[index - 1]) && (
            <SectionLabel>{formatter.formatDay(item.createdAt, now)}</SectionLabel>
          )}
          <ActivityRow command={item} formatter={formatter} />
        </Column>
      )}
      // A new command appears at the top, where the reader is looking.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="secondary"
            label={t("activity.loadMore")}
            isBusy={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.gutter }}
    />
  );
}

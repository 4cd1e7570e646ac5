import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { useFormatter } from "@/composition/use-formatter";
import { useNow } from "@/composition/use-now";
import { useLiveState } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Column } from "@/design-system/atoms/stack";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { Notice } from "@/design-system/molecules/notice";

type Query<Data> = Pick<UseQueryResult<Data>, "data" | "error" | "dataUpdatedAt"> & {
  refetch(): unknown;
};

type Props<Data> = {
  query: Query<Data>;
  skeleton: ReactNode;
  /** False for all but one of a screen's queries, so that it has one offline notice. */
  hasCacheNotice?: boolean;
  children(data: Data): ReactNode;
};

/** The states that every screen with server data shares: first load, error and cached. */
export function QueryContent<Data>(props: Props<Data>): ReactElement {
  const { query, skeleton, hasCacheNotice = true, children } = props;
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return (
      <>
        {hasCacheNotice && <CacheNotice query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t("common.loadFailed")}
        message={describeError(t, query.error)}
      >
        <Button variant="secondary" label={t("common.retry")} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")}>
      {skeleton}
    </Column>
  );
}

/** Says when the data was fetched, while the phone is offline or an update has failed. */
export function CacheNotice({ query }: { query: Query<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const now = useNow();
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  if (isPhoneOnline && !query.error) return null;
  return (
    <Notice
      tone="error"
      icon="cloud-off"
      title={t(isPhoneOnline ? "common.outdatedTitle" : "common.offlineTitle")}
      message={t("common.cachedAt", { moment: formatMoment(new Date(query.dataUpdatedAt), now) })}
    />
  );
}

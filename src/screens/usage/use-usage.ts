import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Usage } from "@/components/usage/usage-view";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { getLocalDate } from "@/domain/local-date";
import type { DateRange } from "@/domain/usage-period";

// Every period that was viewed is persisted, so the cache would otherwise grow without limit.
const MAX_CACHE_AGE_MS = 14 * 86_400_000;

export function useUsage(range: DateRange): UseQueryResult<Usage> {
  const { api, queryClient } = useContainer();
  const { id } = useHeater();
  const query = useQuery({
    queryKey: getHeaterQueryKey(id, "usage", range.from, range.to),
    queryFn: () => api.get("/heaters/{heater_id}/usage", { path: { heater_id: id }, query: range }),
    meta: { isPersisted: true },
  });
  const { dataUpdatedAt } = query;
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: getHeaterQueryKey(id, "usage"),
      type: "inactive",
      predicate: ({ state }) => state.dataUpdatedAt < dataUpdatedAt - MAX_CACHE_AGE_MS,
    });
  }, [queryClient, id, dataUpdatedAt]);
  return query;
}

/** Today's date in the heater's time zone. */
export function useToday(): string {
  return getLocalDate(useNow(), useHeater().timezone);
}

export function useIsUsageEstimated(): boolean {
  return !useHeater().capabilities.includes("measureUsage");
}

import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { Usage } from "@/components/usage/usage-view";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { getLocalDate } from "@/domain/local-date";
import type { DateRange } from "@/domain/usage-period";

// Every period that was viewed is persisted, so the cache would otherwise grow without limit.
const MAX_CACHE_AGE_MS = 14 * 86_400_000;
const HALF_HOUR_MS = 1_800_000;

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
  useRefetchAsTimePasses();
  return query;
}

/** A response lists the hours to come as missing, and no event announces an hour without use. */
function useRefetchAsTimePasses(): void {
  const { queryClient } = useContainer();
  const { id } = useHeater();
  const halfHourIndex = Math.floor(useNow().getTime() / HALF_HOUR_MS);
  const fetchedIndex = useRef(halfHourIndex);
  useEffect(() => {
    if (fetchedIndex.current === halfHourIndex) return;
    fetchedIndex.current = halfHourIndex;
    void queryClient.invalidateQueries({ queryKey: getHeaterQueryKey(id, "usage") });
  }, [queryClient, id, halfHourIndex]);
}

/** Today's date in the heater's time zone. */
export function useToday(): string {
  return getLocalDate(useNow(), useHeater().timezone);
}

export function useIsUsageEstimated(): boolean {
  return !useHeater().capabilities.includes("measureUsage");
}

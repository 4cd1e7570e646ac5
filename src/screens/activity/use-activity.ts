import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import type { Command } from "@/domain/api-types";

const PAGE_SIZE = 30;

/** The loaded pages of commands as one list, newest first. */
export function useActivity(): UseInfiniteQueryResult<Command[]> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useInfiniteQuery({
    queryKey: getHeaterQueryKey(id, "commands"),
    meta: { isPersisted: true },
    // A command's events update the live store and do not invalidate this query.
    staleTime: 0,
    initialPageParam: null as number | null,
    queryFn: ({ pageParam: before }) =>
      api.get("/heaters/{heater_id}/commands", {
        path: { heater_id: id },
        query: { before, limit: PAGE_SIZE },
      }),
    getNextPageParam: ({ items }) => items[PAGE_SIZE - 1]?.sequence,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

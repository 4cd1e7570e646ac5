import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useLanguage } from "@/composition/use-language";
import type { Schemas } from "@/domain/api-types";

export function useRecommendations(): UseQueryResult<Schemas["RecommendationList"]> {
  const { api } = useContainer();
  const { id } = useHeater();
  const language = useLanguage();
  return useQuery({
    queryKey: getHeaterQueryKey(id, "recommendations", language),
    queryFn: () =>
      api.get("/heaters/{heater_id}/recommendations", {
        path: { heater_id: id },
        query: { language },
      }),
    meta: { isPersisted: true },
  });
}

/** The server's `changed` event does the same, but only while the socket is up. */
export function useRefreshRecommendations(): () => void {
  const { queryClient } = useContainer();
  const queryKey = getHeaterQueryKey(useHeater().id, "recommendations");
  return () => void queryClient.invalidateQueries({ queryKey });
}

import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import type { Schemas } from "@/domain/api-types";
import { useRefreshRecommendations } from "@/screens/advice/use-recommendations";

const PATH = "/heaters/{heater_id}/tariff";

type TariffResponse = Schemas["TariffResponse"];

export function useTariff(): UseQueryResult<TariffResponse> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(id, "tariff"),
    queryFn: () => api.get(PATH, { path: { heater_id: id } }),
  });
}

/** Null removes the tariff. */
export function useSaveTariff(): UseMutationResult<
  TariffResponse,
  Error,
  Schemas["TariffValues"] | null
> {
  const { api, queryClient } = useContainer();
  const { id } = useHeater();
  const refreshRecommendations = useRefreshRecommendations();
  const path = { heater_id: id };
  return useMutation({
    mutationFn: (body) => (body ? api.put(PATH, { path, body }) : api.delete(PATH, { path })),
    onSuccess(response) {
      queryClient.setQueryData(getHeaterQueryKey(id, "tariff"), response);
      refreshRecommendations();
    },
  });
}

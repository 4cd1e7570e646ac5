import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { HEATER_LIST_KEY } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import type { Heater, Schemas } from "@/domain/api-types";

export function useUpdateHeater(): UseMutationResult<Heater, Error, Schemas["HeaterUpdate"]> {
  const { api, queryClient } = useContainer();
  const path = { heater_id: useHeater().id };
  return useMutation({
    mutationFn: (body) => api.patch("/heaters/{heater_id}", { path, body }),
    onSuccess(updated) {
      queryClient.setQueryData<Heater[]>(HEATER_LIST_KEY, (heaters) =>
        heaters?.map((heater) => (heater.id === updated.id ? updated : heater)),
      );
    },
  });
}

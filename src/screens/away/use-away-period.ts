import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useLiveState } from "@/composition/use-stores";
import type { AwayDates, AwayPeriod } from "@/domain/away";

const RESOURCE = "away-period";
const PATH = "/heaters/{heater_id}/away-period";
// While the socket is down, no event announces the heater's answer.
const POLL_INTERVAL_MS = 10_000;

type AwayMutation<Input> = UseMutationResult<unknown, Error, Input>;

export function useAwayPeriod(): UseQueryResult<AwayPeriod | null> {
  const { api } = useContainer();
  const { id } = useHeater();
  const isPolling = useLiveState((state) => state.isPhoneOnline && !state.isSocketConnected);
  return useQuery({
    queryKey: getHeaterQueryKey(id, RESOURCE),
    meta: { isPersisted: true },
    queryFn: async () => (await api.get(PATH, { path: { heater_id: id } })).period,
    refetchInterval: ({ state }) => (isPolling && state.data ? POLL_INTERVAL_MS : false),
  });
}

export function useSaveAwayPeriod(): AwayMutation<AwayDates> {
  const { api } = useContainer();
  return useAwayMutation((path, body) => api.put(PATH, { path, body }));
}

export function useCancelAwayPeriod(): AwayMutation<void> {
  const { api } = useContainer();
  return useAwayMutation((path) => api.delete(PATH, { path }));
}

export function useRetryAwayPeriod(): AwayMutation<void> {
  const { api } = useContainer();
  return useAwayMutation((path) => api.post(`${PATH}/retry`, { path }));
}

/** The heater can answer before the response arrives, so the period is fetched again. */
function useAwayMutation<Input>(
  sendRequest: (path: { heater_id: string }, input: Input) => Promise<unknown>,
): AwayMutation<Input> {
  const { queryClient } = useContainer();
  const { id } = useHeater();
  const refreshResource = (resource: string): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: getHeaterQueryKey(id, resource) });
  return useMutation({
    mutationFn: (input) => sendRequest({ heater_id: id }, input),
    onSettled: () => Promise.all([RESOURCE, "reservations"].map(refreshResource)),
  });
}

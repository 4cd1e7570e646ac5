import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import type { WatchSetting } from "@/components/watch-over/watch-view";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useRequestPushPermission } from "@/composition/use-push-permission";
import { useSession } from "@/composition/use-stores";
import type { Schemas } from "@/domain/api-types";

const RESOURCE = "watch-setting";

type WatchMutation<Change> = UseMutationResult<WatchSetting, Error, Change>;

export function useWatchSetting(): UseQueryResult<WatchSetting> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(id, RESOURCE),
    queryFn: () => api.get("/heaters/{heater_id}/watch-setting", { path: { heater_id: id } }),
    meta: { isPersisted: true },
  });
}

export function useSaveWatchSetting(): WatchMutation<Schemas["WatchSettingRequest"]> {
  const { api } = useContainer();
  const path = { heater_id: useHeater().id };
  return useWatchMutation((body) => api.put("/heaters/{heater_id}/watch-setting", { path, body }));
}

/** Adds or removes the signed-in user as a recipient. */
export function useSetOwnSubscription(): WatchMutation<boolean> {
  const { api } = useContainer();
  const path = { heater_id: useHeater().id };
  const url = "/heaters/{heater_id}/watch-setting/recipients/me";
  return useWatchMutation((isOn) => (isOn ? api.put(url, { path }) : api.delete(url, { path })));
}

export function useOwnUserId(): string | undefined {
  return useSession((session) => session.user?.id);
}

function useWatchMutation<Change>(
  mutationFn: (change: Change) => Promise<WatchSetting>,
): WatchMutation<Change> {
  const { queryClient } = useContainer();
  const queryKey = getHeaterQueryKey(useHeater().id, RESOURCE);
  const userId = useOwnUserId();
  const requestPushPermission = useRequestPushPermission();
  return useMutation({
    mutationFn,
    onSuccess(setting) {
      queryClient.setQueryData(queryKey, setting);
      if (setting.enabled && setting.recipients.some((id) => id === userId))
        requestPushPermission();
    },
    // The refusal may mean that the household has changed.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

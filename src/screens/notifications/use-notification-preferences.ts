import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { useContainer } from "@/composition/use-container";
import { invalidatePushReach } from "@/composition/use-push";
import { useToast } from "@/design-system/molecules/toast";
import type { Schemas } from "@/domain/api-types";

export type NotificationPreferences = Schemas["NotificationPreferences"];

const PREFERENCES_KEY: QueryKey = ["notification-preferences"];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const { api } = useContainer();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.get("/me/notification-preferences"),
    meta: { isPersisted: true },
  });
}

export function useChangePreferences(
  current: NotificationPreferences,
): UseMutationResult<NotificationPreferences, Error, Partial<NotificationPreferences>> {
  const { t } = useTranslation();
  const { api, queryClient } = useContainer();
  const showToast = useToast();
  return useMutation({
    // Changes run in order, each on top of the reply to the one before.
    scope: { id: "notification-preferences" },
    mutationFn(change) {
      const latest = queryClient.getQueryData<NotificationPreferences>(PREFERENCES_KEY) ?? current;
      return api.put("/me/notification-preferences", { body: { ...latest, ...change } });
    },
    onSuccess(saved) {
      queryClient.setQueryData(PREFERENCES_KEY, saved);
      showToast(t("common.saved"));
      invalidatePushReach(queryClient);
    },
    onError: (error) => showToast(describeError(t, error), "error"),
  });
}

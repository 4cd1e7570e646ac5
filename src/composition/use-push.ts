import { type QueryClient, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useContainer } from "@/composition/use-container";
import { useOptionalHeater } from "@/composition/use-heater";
import { usePushPermission } from "@/composition/use-permissions";
import { useRequestPushPermission } from "@/composition/use-push-permission";
import { useLiveState, useSession } from "@/composition/use-stores";
import type { PushGateway } from "@/domain/ports";

export function usePushGateway(): PushGateway {
  const { services, api } = useContainer();
  return useMemo(() => services.createPushGateway(api), [services, api]);
}

/**
 * Whether the server has this phone's token. As a query, it is repeated on every reconnection and
 * return to the foreground. Without permission the token is deleted, so that the server knows that
 * push cannot reach this phone.
 */
export function usePushRegistration(): UseQueryResult<boolean> {
  const { services, api, queryClient } = useContainer();
  const gateway = usePushGateway();
  const permission = usePushPermission();
  const userId = useSession((session) => (session.token === null ? undefined : session.user?.id));
  return useQuery({
    queryKey: ["push-registration", userId, permission],
    enabled: userId !== undefined && permission !== undefined,
    staleTime: 0,
    async queryFn() {
      if (permission === "granted") await gateway.register(await services.notifications.getToken());
      else await api.delete("/me/push-tokens");
      invalidatePushReach(queryClient);
      return permission === "granted";
    },
  });
}

/** The watch-over setting says whether push reaches each recipient. */
export function invalidatePushReach(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.includes("watch-setting"),
  });
}

export function usePushLifecycle(): void {
  const { services, sessionStore } = useContainer();
  const { notifications } = services;
  const gateway = usePushGateway();
  const isRegistered = usePushRegistration().data === true;
  usePermissionRequestWhenNeeded();

  useEffect(() => {
    if (!isRegistered) return;
    // After a failure, the next registration carries the new token.
    return notifications.subscribeToToken(
      (token) => void gateway.register(token).catch(() => undefined),
    );
  }, [notifications, gateway, isRegistered]);

  useEffect(
    () =>
      sessionStore.subscribe(({ user }, previous) => {
        // A sign-out while offline does not reach the server, which would go on sending.
        if (user === null && previous.user !== null)
          notifications.deleteToken().catch(() => undefined);
      }),
    [notifications, sessionStore],
  );
}

/** A push first matters once the user has started a bath, or joins only to watch over a home. */
function usePermissionRequestWhenNeeded(): void {
  const requestPermission = useRequestPushPermission();
  const userId = useSession((session) => session.user?.id);
  const isWatcher = useOptionalHeater()?.role === "watcher";
  const hasFilledBath = useLiveState(({ commands }) =>
    Object.values(commands).some(
      (command) =>
        command.userId === userId && command.type === "fillBath" && command.state === "done",
    ),
  );
  const isNeeded = isWatcher || hasFilledBath;
  useEffect(() => {
    if (isNeeded) requestPermission();
  }, [isNeeded, requestPermission]);
}

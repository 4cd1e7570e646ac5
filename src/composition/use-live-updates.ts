import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Container } from "@/composition/container";
import { refreshHeater } from "@/composition/heater-refresh";
import { getHeaterQueryKey, HEATER_LIST_KEY } from "@/composition/query-client";
import { applyCommand, applyStatus, resetConnectionState } from "@/composition/stores/live-store";
import { useContainer } from "@/composition/use-container";
import { useOptionalHeater } from "@/composition/use-heater";
import { useIsForeground } from "@/composition/use-is-foreground";
import { useLiveState, useSession } from "@/composition/use-stores";
import type { Unsubscribe } from "@/domain/ports";

// While the socket is down.
const POLL_INTERVAL_MS = 10_000;

/** Keeps the live store and the query cache current while the app is on screen. */
export function useLiveUpdates(): void {
  const container = useContainer();
  const heaterId = useOptionalHeater()?.id;
  const isForeground = useIsForeground();
  const isSignedIn = useSession((session) => session.token !== null);
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const isSocketConnected = useLiveState((state) => state.isSocketConnected);
  const isActive = isSignedIn && isForeground && isPhoneOnline;

  useEffect(() => trackConnectivity(container), [container]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => (isActive ? startListening(container) : undefined), [container, isActive]);

  useEffect(() => {
    if (!isActive || heaterId === undefined) return;
    const refresh = (): void => void refreshHeater(container, heaterId);
    refresh();
    const timer = setInterval(() => {
      if (!isSocketConnected || !container.liveStore.getState().isServerReachable) refresh();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [container, heaterId, isActive, isSocketConnected]);
}

function trackConnectivity({ services, liveStore }: Container): Unsubscribe {
  return services.connectivity.subscribe((isPhoneOnline) => {
    liveStore.setState({ isPhoneOnline });
    onlineManager.setOnline(isPhoneOnline);
  });
}

function startListening(container: Container): Unsubscribe {
  const { services, session, sessionStore, liveStore, queryClient } = container;
  // A renewal that fails is repeated the next time that the app opens.
  session.renew().catch(() => undefined);
  const closeSocket = container.openSocket(services.apiUrl, {
    getToken: () => sessionStore.getState().token,
    onStatus: (status) => applyStatus(liveStore, status),
    onCommand: (command) => applyCommand(liveStore, command),
    onResourceChange({ heaterId, resource }) {
      const queryKey = resource === "" ? HEATER_LIST_KEY : getHeaterQueryKey(heaterId, resource);
      void queryClient.invalidateQueries({ queryKey });
    },
    onConnectionChange(isSocketConnected) {
      liveStore.setState({ isSocketConnected });
      // The server closes the socket when the session or a membership changes.
      void queryClient.invalidateQueries(isSocketConnected ? {} : { queryKey: HEATER_LIST_KEY });
    },
  });
  return () => {
    closeSocket();
    resetConnectionState(liveStore);
  };
}

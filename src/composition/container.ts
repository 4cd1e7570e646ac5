import type { QueryClient } from "@tanstack/react-query";
import type { AxiosAdapter } from "axios";
import { createQueryClient } from "@/composition/query-client";
import { createSessionManager, type SessionManager } from "@/composition/session-manager";
import { createLiveStore, type LiveStore } from "@/composition/stores/live-store";
import type { PersistedStore } from "@/composition/stores/persistence";
import { createPreferencesStore, type Preferences } from "@/composition/stores/preferences-store";
import { createSessionStore, type SessionState } from "@/composition/stores/session-store";
import { type ApiClient, createApiClient } from "@/infrastructure/api/client";
import { openLiveSocket } from "@/infrastructure/live-socket";
import type { Services } from "@/infrastructure/services";

export type Container = {
  services: Services;
  api: ApiClient;
  openSocket: typeof openLiveSocket;
  queryClient: QueryClient;
  sessionStore: PersistedStore<SessionState>;
  preferencesStore: PersistedStore<Preferences>;
  liveStore: LiveStore;
  session: SessionManager;
};

export type Transport = { httpAdapter?: AxiosAdapter; openSocket: typeof openLiveSocket };

export function createContainer(
  services: Services,
  { httpAdapter, openSocket }: Transport = { openSocket: openLiveSocket },
): Container {
  const state = {
    queryClient: createQueryClient(),
    sessionStore: createSessionStore(),
    preferencesStore: createPreferencesStore(),
    liveStore: createLiveStore(),
  };
  const api = createApiClient({
    baseUrl: services.apiUrl,
    adapter: httpAdapter,
    getToken: () => state.sessionStore.getState().token,
    onUnauthorized: (token) => void session.handleRejectedToken(token),
  });
  const session = createSessionManager({ ...state, api, tokenStore: services.tokenStore });
  return { ...state, services, api, openSocket, session };
}

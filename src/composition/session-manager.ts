import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { createPersistOptions } from "@/composition/query-client";
import { type LiveStore, retainHeaters } from "@/composition/stores/live-store";
import type { PersistedStore } from "@/composition/stores/persistence";
import type { Preferences } from "@/composition/stores/preferences-store";
import type { SessionState } from "@/composition/stores/session-store";
import type { Session } from "@/domain/api-types";
import type { TokenStore } from "@/domain/ports";
import type { ApiClient } from "@/infrastructure/api/client";

export type SessionManager = {
  /** Loads the token and the caches once, without the network. A background task calls it first. */
  restore(): Promise<void>;
  start(session: Session): Promise<void>;
  renew(): Promise<void>;
  signOut(): Promise<void>;
  /** Ends the session on this phone only, and deletes what is cached for it. */
  clear(): Promise<void>;
  deleteCachedData(): void;
  handleRejectedToken(token: string | null): Promise<void>;
};

type Dependencies = {
  api: ApiClient;
  tokenStore: TokenStore;
  queryClient: QueryClient;
  sessionStore: PersistedStore<SessionState>;
  preferencesStore: PersistedStore<Preferences>;
  liveStore: LiveStore;
};

export function createSessionManager(dependencies: Dependencies): SessionManager {
  const { api, tokenStore, queryClient, sessionStore, preferencesStore, liveStore } = dependencies;
  const persistOptions = createPersistOptions(queryClient);
  let cachesLoaded: Promise<void> | undefined;

  async function loadCaches(): Promise<void> {
    await Promise.allSettled([
      sessionStore.persist.rehydrate(),
      preferencesStore.persist.rehydrate(),
      liveStore.persist.rehydrate(),
      persistQueryClientRestore(persistOptions),
    ]);
    persistQueryClientSubscribe(persistOptions);
  }

  async function restore(): Promise<void> {
    cachesLoaded ??= loadCaches();
    await cachesLoaded;
    const { token, user } = sessionStore.getState();
    // A token without a user is left over from an earlier installation.
    if (token === null && user !== null) {
      sessionStore.setState({ token: await tokenStore.readToken() });
    }
  }

  async function start({ token, user }: Session): Promise<void> {
    if (sessionStore.getState().user?.id !== user.id) deleteCachedData();
    await tokenStore.writeToken(token);
    sessionStore.setState({ token, user, wasRevoked: false });
  }

  async function renew(): Promise<void> {
    const { token } = sessionStore.getState();
    const session = await api.post("/auth/refresh");
    if (sessionStore.getState().token === token) await start(session);
  }

  function deleteCachedData(): void {
    queryClient.removeQueries();
    retainHeaters(liveStore, []);
  }

  async function clear(): Promise<void> {
    sessionStore.setState({ token: null, user: null, selectedHeaterId: null });
    deleteCachedData();
    await tokenStore.deleteToken();
  }

  async function signOut(): Promise<void> {
    // Signing out works offline too; the server's session then lapses by itself.
    await Promise.allSettled([api.post("/auth/logout"), clear()]);
  }

  async function handleRejectedToken(token: string | null): Promise<void> {
    if (token === null || token !== sessionStore.getState().token) return;
    sessionStore.setState({ wasRevoked: true });
    await clear();
  }

  return { restore, start, renew, signOut, clear, deleteCachedData, handleRejectedToken };
}

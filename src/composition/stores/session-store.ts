import { createPersistedStore, type PersistedStore } from "@/composition/stores/persistence";
import type { User } from "@/domain/api-types";

export type SessionState = {
  /** Kept in the secure store, never in AsyncStorage. */
  token: string | null;
  user: User | null;
  selectedHeaterId: string | null;
  wasRevoked: boolean;
};

export function createSessionStore(): PersistedStore<SessionState> {
  return createPersistedStore<SessionState>(
    "session",
    { token: null, user: null, selectedHeaterId: null, wasRevoked: false },
    ["user", "selectedHeaterId"],
  );
}

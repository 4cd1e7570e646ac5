import { useStore } from "zustand";
import type { LiveState } from "@/composition/stores/live-store";
import type { Preferences } from "@/composition/stores/preferences-store";
import type { SessionState } from "@/composition/stores/session-store";
import { useContainer } from "@/composition/use-container";

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useContainer().sessionStore, select);
}

export function usePreferences<Value>(select: (state: Preferences) => Value): Value {
  return useStore(useContainer().preferencesStore, select);
}

export function useLiveState<Value>(select: (state: LiveState) => Value): Value {
  return useStore(useContainer().liveStore, select);
}

import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Unsubscribe } from "@/domain/ports";

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` under a system dialog, while the app is still on screen. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}

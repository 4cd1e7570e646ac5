import { useLiveState } from "@/composition/use-stores";

/** What is stored on the server can change while the heater itself is offline. */
export function useCanReachServer(): boolean {
  return useLiveState((state) => state.isPhoneOnline && state.isServerReachable);
}

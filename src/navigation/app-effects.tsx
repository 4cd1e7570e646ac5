import { useLiveUpdates } from "@/composition/use-live-updates";

/** Work that runs for as long as the app is open. It can navigate, and renders nothing. */
export function AppEffects(): null {
  useLiveUpdates();
  return null;
}

import { useGeofenceRegistration } from "@/composition/use-geofences";
import { useLanguageSync } from "@/composition/use-language-sync";
import { useLiveUpdates } from "@/composition/use-live-updates";
import { usePushLifecycle } from "@/composition/use-push";
import { useHeaterLossToast } from "@/screens/household/use-heater-loss-toast";
import { useResetOnHeaterLoss } from "@/screens/settings/use-reset-on-heater-loss";
import { useMainRouteAtRoot } from "@/screens/settings/use-root-route";

/** Work that runs for as long as the app is open. */
export function AppEffects(): null {
  useLiveUpdates();
  useLanguageSync();
  usePushLifecycle();
  useGeofenceRegistration();
  useResetOnHeaterLoss();
  useHeaterLossToast();
  useMainRouteAtRoot();
  return null;
}

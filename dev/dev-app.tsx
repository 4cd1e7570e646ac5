import type { ReactElement } from "react";
import { AppProviders } from "@/composition/app-providers";
import type { Container } from "@/composition/container";
import { AppNavigation } from "@/navigation/app-navigation";
import { DevPanel } from "./panel/dev-panel";
import { NotificationBanner } from "./panel/notification-banner";
import { movePhone } from "./stand-ins/fake-geofencing";
import { openLink } from "./stand-ins/fake-links";
import { phoneSettings } from "./stand-ins/phone-settings";

export function DevApp({ container }: { container: Container }): ReactElement {
  // End-to-end tests reach the stand-ins through this global.
  Object.assign(globalThis, { hotwellDev: { container, phoneSettings, movePhone, openLink } });
  return (
    <AppProviders container={container}>
      <AppNavigation />
      <DevPanel />
      <NotificationBanner />
    </AppProviders>
  );
}

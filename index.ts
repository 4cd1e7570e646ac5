import "@/i18n/intl-polyfills";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Appearance } from "react-native";
import { App } from "@/app";
import { createContainer } from "@/composition/container";
import { handleGeofenceEvent, refreshGeofences } from "@/composition/geofences";
import { refreshInBackground } from "@/composition/heater-refresh";
import { defineBackgroundRefresh } from "@/infrastructure/native/background-refresh";
import { defineGeofenceTask } from "@/infrastructure/native/geofencing";
import { showNotificationsInForeground } from "@/infrastructure/native/notifications";
import { nativeServices } from "@/infrastructure/native/services";

const container = createContainer(nativeServices);

// A background launch mounts no view, so tasks are defined here.
defineBackgroundRefresh(async () => {
  await refreshInBackground(container);
  await refreshGeofences(container);
});
defineGeofenceTask((event) => handleGeofenceEvent(container, event));
showNotificationsInForeground();

// Native dialogs and pickers follow the theme that is chosen in Settings.
container.preferencesStore.subscribe(({ theme }) =>
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
);

registerRootComponent(() => createElement(App, { container }));

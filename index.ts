import { registerRootComponent } from "expo";
import { createElement } from "react";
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

registerRootComponent(() => createElement(App, { container }));

import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createContainer } from "@/composition/container";
import { handleGeofenceEvent } from "@/composition/geofences";
import { PERMISSIONS_KEY } from "@/composition/use-permissions";
import { DevApp } from "./dev-app";
import { FakePushGateway } from "./FakePushGateway";
import { devServices } from "./services";
import { followServerClock } from "./stand-ins/clock";
import { defineFakeGeofenceTask } from "./stand-ins/fake-geofencing";
import { phoneSettings } from "./stand-ins/phone-settings";

const container = createContainer(devServices);

followServerClock();
FakePushGateway.followServerSends();
defineFakeGeofenceTask((event) => handleGeofenceEvent(container, event));
// A real phone's permissions are read again when the user returns from its settings.
phoneSettings.subscribe(
  () => void container.queryClient.invalidateQueries({ queryKey: PERMISSIONS_KEY }),
);
registerRootComponent(() => createElement(DevApp, { container }));

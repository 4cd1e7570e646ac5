import type { Geofence, GeofenceEvent, GeofencingService, LocationAccess } from "@/domain/ports";
import { phoneSettings } from "./phone-settings";

type HandleEvent = (event: GeofenceEvent) => Promise<void>;

let monitoredGeofences: Geofence[] = [];
let runTask: HandleEvent | undefined;

export function defineFakeGeofenceTask(handleEvent: HandleEvent): void {
  runTask = handleEvent;
}

/** Reports the new side for every geofence, even if it has not changed, as a real phone can. */
export async function movePhone(isAtHome: boolean): Promise<void> {
  phoneSettings.setState({ isAtHome });
  await reportSide();
}

async function reportSide(): Promise<void> {
  const side = phoneSettings.getState().isAtHome ? "inside" : "outside";
  // The system only logs an error that a task throws.
  await Promise.allSettled(monitoredGeofences.map(({ id }) => runTask?.({ geofenceId: id, side })));
}

async function getAccess(): Promise<LocationAccess> {
  const settings = phoneSettings.getState();
  if (!settings.hasAskedForLocation) return "notAsked";
  if (!settings.isLocationAllowed) return "denied";
  return settings.isBackgroundLocationAllowed ? "always" : "whileInUse";
}

export const fakeGeofencing: GeofencingService = {
  getAccess,
  requestAccess() {
    phoneSettings.setState({ hasAskedForLocation: true });
    return getAccess();
  },
  async replaceGeofences(geofences) {
    monitoredGeofences = geofences;
    // Both platforms report the current side after a registration.
    void reportSide();
  },
};

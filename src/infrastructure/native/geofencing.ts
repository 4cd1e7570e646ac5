import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import type { GeofenceEvent, GeofencingService, LocationAccess } from "@/domain/ports";

const TASK_NAME = "hotwell.homecoming";

type TaskData = { eventType: Location.GeofencingEventType; region: Location.LocationRegion };

/** Call this from the entry point: the system unregisters a task that it finds undefined. */
export function defineGeofenceTask(handleEvent: (event: GeofenceEvent) => Promise<void>): void {
  TaskManager.defineTask<TaskData | null>(TASK_NAME, async ({ data }) => {
    // `data` is null when the system reports an error.
    if (!data?.region.identifier) return;
    // iOS reports an unknown position as an exit, which would make the next entry a false arrival.
    if (data.region.state === Location.GeofencingRegionState.Unknown) return;
    const isInside = data.eventType === Location.GeofencingEventType.Enter;
    await handleEvent({
      geofenceId: data.region.identifier,
      side: isInside ? "inside" : "outside",
    });
  });
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return "notAsked";
  if (!foreground.granted) return "denied";
  if (foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse") {
    return "approximate";
  }
  return (await Location.getBackgroundPermissionsAsync()).granted ? "always" : "whileInUse";
}

export const geofencing: GeofencingService = {
  getAccess,

  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },

  async replaceGeofences(geofences) {
    if (geofences.length > 0) {
      const regions = geofences.map(({ id, latitude, longitude, radiusM }) => ({
        identifier: id,
        latitude,
        longitude,
        radius: radiusM,
      }));
      await Location.startGeofencingAsync(TASK_NAME, regions);
    } else if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      // On Android, stopGeofencingAsync throws once the permission has been withdrawn.
      await TaskManager.unregisterTaskAsync(TASK_NAME);
    }
  },
};

import type { Heater, HeaterRules, Schemas } from "@/domain/api-types";
import type { Coordinates, Geofence, GeofenceEvent } from "@/domain/ports";

export type GeoSetting = Schemas["GeoSettingResponse"];

export type GeofenceDefinition = Omit<Geofence, "id"> & { userId: string; heaterId: string };

/** `side` is the last one reported, and null until the first report. */
export type TrackedGeofence = GeofenceDefinition & {
  id: string;
  side: GeofenceEvent["side"] | null;
};

const INTERMEDIATE_RADII_M = [500, 750, 1000, 1500, 2000, 3000, 5000, 7500];

export function listRadiusSteps(rules: HeaterRules): number[] {
  const { minHomecomingRadiusM: min, maxHomecomingRadiusM: max } = rules;
  return [min, ...INTERMEDIATE_RADII_M.filter((radiusM) => radiusM > min && radiusM < max), max];
}

export function getHomeCoordinates({ homeLat, homeLon }: Heater): Coordinates | null {
  return homeLat === null || homeLon === null ? null : { latitude: homeLat, longitude: homeLon };
}

export function canUseHomecoming(heater: Heater): boolean {
  return heater.canOperate && getHomeCoordinates(heater) !== null;
}

export function defineGeofence(
  heater: Heater,
  setting: GeoSetting | undefined,
): GeofenceDefinition | null {
  const home = getHomeCoordinates(heater);
  if (home === null || !heater.canOperate || !setting?.enabled) return null;
  return { ...home, radiusM: setting.radiusM, userId: setting.userId, heaterId: heater.id };
}

/** An unchanged geofence keeps its side. A changed one gets a new ID, so late events miss it. */
export function reconcileGeofences(
  tracked: TrackedGeofence[],
  definitions: GeofenceDefinition[],
  createId: () => string,
): TrackedGeofence[] {
  return definitions.map((definition) => {
    const keys = Object.keys(definition) as (keyof GeofenceDefinition)[];
    const unchanged = tracked.find((geofence) =>
      keys.every((key) => geofence[key] === definition[key]),
    );
    return unchanged ?? { ...definition, id: createId(), side: null };
  });
}

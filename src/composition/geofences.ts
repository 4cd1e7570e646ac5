import type { UseQueryOptions } from "@tanstack/react-query";
import type { Container } from "@/composition/container";
import { getHeaterQueryKey, HEATER_LIST_KEY } from "@/composition/query-client";
import { runGeofenceTransaction } from "@/composition/stores/geofence-storage";
import { hasErrorCode } from "@/domain/api-error";
import type { Heater } from "@/domain/api-types";
import {
  canUseHomecoming,
  defineGeofence,
  type GeofenceDefinition,
  type GeoSetting,
  reconcileGeofences,
  type TrackedGeofence,
} from "@/domain/homecoming";
import type { GeofenceEvent } from "@/domain/ports";

// A phone on the move loses requests, and the system never repeats an event.
const ENTRY_RETRY_DELAYS_MS = [1000, 2000];
// All three attempts fit in the 15 s that Android gives a task.
const ENTRY_TIMEOUT_MS = 3500;

export function createGeoSettingQuery(
  { api }: Container,
  heaterId: string,
): UseQueryOptions<GeoSetting> {
  return {
    queryKey: getHeaterQueryKey(heaterId, "geo-setting"),
    queryFn: () => api.get("/heaters/{heater_id}/geo-setting", { path: { heater_id: heaterId } }),
    meta: { isPersisted: true },
  };
}

/** Makes the phone monitor what the session, the cached settings and the permission call for. */
export function registerGeofences(container: Container): Promise<void> {
  const { geofencing, device } = container.services;
  return runGeofenceTransaction(async ({ geofences, save }) => {
    const isAllowed = (await geofencing.getAccess()) === "always";
    const definitions = isAllowed ? listCachedDefinitions(container) : [];
    const reconciled = reconcileGeofences(geofences, definitions, device.createUuid);
    await save(reconciled);
    await geofencing.replaceGeofences(reconciled);
  });
}

/** For the background refresh, so that a moved home or a lost membership needs no app launch. */
export async function refreshGeofences(container: Container): Promise<void> {
  await Promise.all(
    listCachedHeaters(container)
      .filter(canUseHomecoming)
      .map(({ id }) => container.queryClient.prefetchQuery(createGeoSettingQuery(container, id))),
  );
  await registerGeofences(container);
}

function listCachedHeaters({ sessionStore, queryClient }: Container): Heater[] {
  if (sessionStore.getState().user === null) return [];
  return queryClient.getQueryData<Heater[]>(HEATER_LIST_KEY) ?? [];
}

function listCachedDefinitions(container: Container): GeofenceDefinition[] {
  return listCachedHeaters(container).flatMap((heater) => {
    const { queryKey } = createGeoSettingQuery(container, heater.id);
    return defineGeofence(heater, container.queryClient.getQueryData(queryKey)) ?? [];
  });
}

/** Runs without any view. Only a move from outside to inside reaches the server. */
export async function handleGeofenceEvent(
  container: Container,
  event: GeofenceEvent,
): Promise<void> {
  const previous = await recordSide(event);
  if (previous?.side !== "outside" || event.side !== "inside") return;
  await container.session.restore();
  if (container.sessionStore.getState().user?.id !== previous.userId) {
    return removeGeofence(container, previous.id);
  }
  try {
    await reportEntry(container, previous.heaterId, ENTRY_RETRY_DELAYS_MS);
    const { queryKey } = createGeoSettingQuery(container, previous.heaterId);
    void container.queryClient.invalidateQueries({ queryKey });
  } catch (error) {
    if (!hasErrorCode(error, "unauthorized", "forbidden", "notFound")) throw error;
    await removeGeofence(container, previous.id);
  }
}

/** Returns the geofence as it was before `event`. */
function recordSide({ geofenceId, side }: GeofenceEvent): Promise<TrackedGeofence | undefined> {
  return runGeofenceTransaction(async ({ geofences, save }) => {
    await save(
      geofences.map((geofence) => (geofence.id === geofenceId ? { ...geofence, side } : geofence)),
    );
    return geofences.find(({ id }) => id === geofenceId);
  });
}

async function reportEntry(
  container: Container,
  heaterId: string,
  [delayMs, ...laterDelaysMs]: number[],
): Promise<void> {
  try {
    await container.api.post("/heaters/{heater_id}/geofence-entries", {
      path: { heater_id: heaterId },
      timeoutMs: ENTRY_TIMEOUT_MS,
    });
  } catch (error) {
    if (delayMs === undefined || !hasErrorCode(error, "unreachable", "serverError")) throw error;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await reportEntry(container, heaterId, laterDelaysMs);
  }
}

function removeGeofence({ services }: Container, geofenceId: string): Promise<void> {
  return runGeofenceTransaction(async ({ geofences, save }) => {
    const remaining = geofences.filter(({ id }) => id !== geofenceId);
    await save(remaining);
    await services.geofencing.replaceGeofences(remaining);
  });
}

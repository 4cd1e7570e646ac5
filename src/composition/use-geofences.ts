import { type UseQueryResult, useQueries, useQuery } from "@tanstack/react-query";
import { createGeoSettingQuery, registerGeofences } from "@/composition/geofences";
import { useContainer } from "@/composition/use-container";
import { useHeaterList } from "@/composition/use-heater";
import { useLocationAccess } from "@/composition/use-permissions";
import { useSession } from "@/composition/use-stores";
import { canUseHomecoming, defineGeofence } from "@/domain/homecoming";

/**
 * Registers the geofences again when the radius, home, permission, membership or account changes,
 * and on every return to the foreground, because Android drops them without notice.
 */
export function useGeofenceRegistration(): UseQueryResult<null> {
  const container = useContainer();
  const access = useLocationAccess();
  const isSignedIn = useSession((session) => session.token !== null);
  const { data: allHeaters = [] } = useHeaterList();
  const heaters = isSignedIn ? allHeaters.filter(canUseHomecoming) : [];
  const settings = useQueries({
    queries: heaters.map(({ id }) => createGeoSettingQuery(container, id)),
  });
  const definitions = heaters.map((heater, index) => defineGeofence(heater, settings[index]?.data));
  return useQuery({
    queryKey: ["geofence-registration", access, definitions],
    queryFn: () => registerGeofences(container).then(() => null),
    staleTime: 0,
  });
}

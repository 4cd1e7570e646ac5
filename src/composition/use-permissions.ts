import {
  type QueryKey,
  type UseMutationResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useContainer } from "@/composition/use-container";
import type { LocationAccess, PermissionState } from "@/domain/ports";

export const PERMISSIONS_KEY: QueryKey = ["permissions"];
const PUSH_PERMISSION_KEY: QueryKey = [...PERMISSIONS_KEY, "push"];
const LOCATION_ACCESS_KEY: QueryKey = [...PERMISSIONS_KEY, "location"];

// The user can change a permission in the phone's settings whenever the app is in the background.
const ALWAYS_STALE = { staleTime: 0 };

export function usePushPermission(): PermissionState | undefined {
  const { notifications } = useContainer().services;
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: notifications.getPermission,
    ...ALWAYS_STALE,
  }).data;
}

export function useLocationAccess(): LocationAccess | undefined {
  const { geofencing } = useContainer().services;
  return useQuery({ queryKey: LOCATION_ACCESS_KEY, queryFn: geofencing.getAccess, ...ALWAYS_STALE })
    .data;
}

export function usePushPermissionRequest(): UseMutationResult<PermissionState, Error, void> {
  const { services, queryClient } = useContainer();
  return useMutation({
    async mutationFn() {
      const permission = await services.notifications.getPermission();
      return permission === "askable" ? services.notifications.requestPermission() : permission;
    },
    onSuccess: (permission) => queryClient.setQueryData(PUSH_PERMISSION_KEY, permission),
  });
}

export function useLocationAccessRequest(): UseMutationResult<LocationAccess, Error, void> {
  const { services, queryClient } = useContainer();
  return useMutation({
    mutationFn: services.geofencing.requestAccess,
    onSuccess: (access) => queryClient.setQueryData(LOCATION_ACCESS_KEY, access),
  });
}

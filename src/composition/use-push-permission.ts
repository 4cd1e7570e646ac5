import { useCallback } from "react";
import { usePushPermissionRequest } from "@/composition/use-permissions";

/** Call the result when the user starts to rely on a push. The system asks only if it still may. */
export function useRequestPushPermission(): () => void {
  const { mutate } = usePushPermissionRequest();
  return useCallback(() => mutate(), [mutate]);
}

import type { PermissionState } from "@/domain/ports";

type PermissionResponse = { granted: boolean; canAskAgain: boolean };

export function convertToPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return "granted";
  return response.canAskAgain ? "askable" : "blocked";
}

import type { ReactElement } from "react";

export function LocationPermissionRow(): ReactElement | null {
  return null;
}

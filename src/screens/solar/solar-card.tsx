import type { ReactElement } from "react";

export function SolarCard(): ReactElement | null {
  return null;
}

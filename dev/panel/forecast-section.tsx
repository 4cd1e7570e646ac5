import type { ReactElement } from "react";

export function ForecastSection(): ReactElement | null {
  return null;
}

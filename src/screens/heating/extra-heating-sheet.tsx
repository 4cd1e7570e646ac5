import type { ReactElement } from "react";

export function ExtraHeatingSheet(): ReactElement | null {
  return null;
}

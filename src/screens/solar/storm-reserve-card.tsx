import type { ReactElement } from "react";

export function StormReserveCard(): ReactElement | null {
  return null;
}

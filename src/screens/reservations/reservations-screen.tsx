import type { ReactElement } from "react";

export function ReservationsScreen(): ReactElement | null {
  return null;
}

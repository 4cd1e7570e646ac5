import type { ReactElement } from "react";

export function ActivityScreen(): ReactElement | null {
  return null;
}

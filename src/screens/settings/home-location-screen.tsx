import type { ReactElement } from "react";

export function HomeLocationScreen(): ReactElement | null {
  return null;
}

import type { ReactElement } from "react";

export function HomecomingCard(): ReactElement | null {
  return null;
}

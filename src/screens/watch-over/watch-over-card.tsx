import type { ReactElement } from "react";

export function WatchOverCard(): ReactElement | null {
  return null;
}

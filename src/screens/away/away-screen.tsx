import type { ReactElement } from "react";

export function AwayScreen(): ReactElement | null {
  return null;
}

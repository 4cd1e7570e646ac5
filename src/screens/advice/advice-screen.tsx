import type { ReactElement } from "react";

export function AdviceScreen(): ReactElement | null {
  return null;
}

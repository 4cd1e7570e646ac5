import type { ReactElement } from "react";

export function SupportScreen(): ReactElement | null {
  return null;
}

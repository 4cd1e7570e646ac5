import type { ReactElement } from "react";

export function NotificationSettingsRow(): ReactElement | null {
  return null;
}

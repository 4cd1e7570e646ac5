import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

export function AcceptInvitationScreen(
  _props: StaticScreenProps<{ code?: string } | undefined>,
): ReactElement | null {
  return null;
}

import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

export function UsageScreen(
  _props: StaticScreenProps<{ date?: string } | undefined>,
): ReactElement | null {
  return null;
}

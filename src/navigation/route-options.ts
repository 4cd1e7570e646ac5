import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

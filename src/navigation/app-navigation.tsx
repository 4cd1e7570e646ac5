import { createStaticNavigation, DarkTheme, DefaultTheme } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePalette, useThemeName } from "@/design-system/theme";
import { RootStack } from "@/navigation/root-stack";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  return (
    <Navigation
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
      documentTitle={{ formatter: () => t("common.appName") }}
    />
  );
}

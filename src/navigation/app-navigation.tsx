import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type StaticParamList,
  useNavigationContainerRef,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePalette, useThemeName } from "@/design-system/theme";
import { DestinationRouter } from "@/navigation/destination-router";
import { RootStack } from "@/navigation/root-stack";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<StaticParamList<typeof RootStack>>();
  return (
    <>
      <Navigation
        ref={navigation}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
        documentTitle={{ formatter: () => t("common.appName") }}
      />
      <DestinationRouter navigation={navigation} />
    </>
  );
}

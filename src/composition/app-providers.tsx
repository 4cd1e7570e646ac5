import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Container } from "@/composition/container";
import { ErrorBoundary } from "@/composition/error-boundary";
import { ContainerContext, useContainer } from "@/composition/use-container";
import { useLanguage } from "@/composition/use-language";
import { usePreferences } from "@/composition/use-stores";
import { FONT_FILES } from "@/design-system/fonts";
import { HapticsContext } from "@/design-system/haptics";
import { ToastProvider } from "@/design-system/molecules/toast";
import { ThemeContext } from "@/design-system/theme";
import { createI18n } from "@/i18n/create-i18n";

void SplashScreen.preventAutoHideAsync();

type Props = PropsWithChildren<{ container: Container }>;

export function AppProviders({ container, children }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // An unreadable keychain leads to Sign in, and deletes nothing.
    void Promise.allSettled([container.session.restore()]).then(() => setIsRestored(true));
    void container.services.scheduleBackgroundRefresh();
  }, [container]);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ContainerContext value={container}>
      <QueryClientProvider client={container.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppearanceProviders>{children}</AppearanceProviders>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ContainerContext>
  );
}

function AppearanceProviders({ children }: PropsWithChildren): ReactElement {
  const { services, session } = useContainer();
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const preference = usePreferences((preferences) => preferences.theme);
  const theme = preference === "system" ? systemTheme : preference;

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <HapticsContext value={services.device.playHaptic}>
          <StatusBar style={theme === "dark" ? "light" : "dark"} />
          <ErrorBoundary onRestart={session.deleteCachedData}>
            <ToastProvider>{children}</ToastProvider>
          </ErrorBoundary>
        </HapticsContext>
      </ThemeContext>
    </I18nextProvider>
  );
}

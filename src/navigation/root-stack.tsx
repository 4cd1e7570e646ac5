import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useOptionalHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { AppEffects } from "@/navigation/app-effects";
import { HeaterScope } from "@/navigation/heater-scope";
import { MainTabs } from "@/navigation/main-tabs";
import { ADVICE_ROUTES } from "@/navigation/routes/advice-routes";
import { CONTROL_ROUTES } from "@/navigation/routes/control-routes";
import { HOMECOMING_ROUTES } from "@/navigation/routes/homecoming-routes";
import { NOTIFICATION_ROUTES } from "@/navigation/routes/notification-routes";
import {
  ACCOUNT_SETTINGS_ROUTES,
  HEATER_SETTINGS_ROUTES,
} from "@/navigation/routes/settings-routes";
import { SOLAR_ROUTES } from "@/navigation/routes/solar-routes";
import { SUPPORT_ROUTES } from "@/navigation/routes/support-routes";
import { USAGE_ROUTES } from "@/navigation/routes/usage-routes";
import { WATCH_OVER_ROUTES } from "@/navigation/routes/watch-over-routes";
import { ConfirmResetScreen } from "@/screens/account/confirm-reset-screen";
import { RequestResetScreen } from "@/screens/account/request-reset-screen";
import { SignInScreen } from "@/screens/account/sign-in-screen";
import { SignUpScreen } from "@/screens/account/sign-up-screen";
import { LinkHeaterScreen } from "@/screens/link/link-heater-screen";
import { LinkPromptScreen } from "@/screens/link/link-prompt-screen";

const useIsSignedIn = (): boolean => useSession((session) => session.token !== null);
const useIsSignedOut = (): boolean => !useIsSignedIn();
const useHasHeater = (): boolean => useOptionalHeater() !== undefined;

function useLacksHeater(): boolean {
  const hasHeater = useHasHeater();
  return useIsSignedIn() && !hasHeater;
}

// The first screen of the first available group is where the app starts.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      <AppEffects />
      {children}
    </>
  ),
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: SignInScreen,
        SignUp: SignUpScreen,
        RequestReset: RequestResetScreen,
        ConfirmReset: ConfirmResetScreen,
      },
    },
    WithoutHeater: { if: useLacksHeater, screens: { LinkPrompt: LinkPromptScreen } },
    WithHeater: {
      if: useHasHeater,
      screenLayout: ({ children }) => <HeaterScope>{children}</HeaterScope>,
      screens: {
        Main: MainTabs,
        ...CONTROL_ROUTES,
        ...HEATER_SETTINGS_ROUTES,
        ...HOMECOMING_ROUTES,
        ...USAGE_ROUTES,
        ...WATCH_OVER_ROUTES,
        ...ADVICE_ROUTES,
        ...SOLAR_ROUTES,
        ...SUPPORT_ROUTES,
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: { LinkHeater: LinkHeaterScreen, ...ACCOUNT_SETTINGS_ROUTES, ...NOTIFICATION_ROUTES },
    },
  },
});

type RootStackParams = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useOptionalHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { AppEffects } from "@/navigation/app-effects";
import { HeaterScope } from "@/navigation/heater-scope";
import { MainTabs } from "@/navigation/main-tabs";
import { SHEET_OPTIONS } from "@/navigation/route-options";
import { ConfirmResetScreen } from "@/screens/account/confirm-reset-screen";
import { RequestResetScreen } from "@/screens/account/request-reset-screen";
import { SignInScreen } from "@/screens/account/sign-in-screen";
import { SignUpScreen } from "@/screens/account/sign-up-screen";
import { FillBathSheet } from "@/screens/bath/fill-bath-sheet";
import { LinkHeaterScreen } from "@/screens/link/link-heater-screen";
import { LinkPromptScreen } from "@/screens/link/link-prompt-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";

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
        FillBath: { screen: FillBathSheet, options: SHEET_OPTIONS },
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: { LinkHeater: LinkHeaterScreen, Settings: SettingsScreen },
    },
  },
});

type RootStackParams = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

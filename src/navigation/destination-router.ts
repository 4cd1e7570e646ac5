import {
  CommonActions,
  type NavigationContainerRefWithCurrent,
  type StaticParamList,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useHeaterList, useOptionalHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { useToast } from "@/design-system/molecules/toast";
import { type Destination, parseLink, parseRoute } from "@/domain/destination";
import type { RootStack } from "@/navigation/root-stack";

type Navigation = NavigationContainerRefWithCurrent<StaticParamList<typeof RootStack>>;

/** Follows notification taps and links. It holds one until the user is signed in and it can open. */
export function DestinationRouter({ navigation }: { navigation: Navigation }): null {
  const { t } = useTranslation();
  const { services, sessionStore } = useContainer();
  const showToast = useToast();
  const [destination, setDestination] = useState<Destination | null>(null);
  const isSignedIn = useSession((session) => session.token !== null);
  const { data: heaters, isPending, isFetching } = useHeaterList();
  const selectedId = useOptionalHeater()?.id;
  const firstRouteName = useFirstRouteName(navigation);
  const isReady =
    isSignedIn && !isPending && firstRouteName === (selectedId ? "Main" : "LinkPrompt");

  useEffect(
    () => services.notifications.subscribeToTaps((route) => setDestination(parseRoute(route))),
    [services],
  );
  useEffect(
    () => services.subscribeToLinks((url) => setDestination((held) => parseLink(url) ?? held)),
    [services],
  );

  useEffect(() => {
    if (destination === null || isSignedIn) return;
    const isInvitation = "screen" in destination && destination.screen === "AcceptInvitation";
    if (isInvitation) showToast(t("notifications.signInToJoin"));
  }, [destination, isSignedIn, showToast, t]);

  useEffect(() => {
    if (destination === null || !isReady) return;
    if ("tab" in destination) {
      const heaterId = destination.heaterId ?? selectedId;
      if (!heaters?.some(({ id }) => id === heaterId)) {
        if (isFetching) return;
        showToast(t("notifications.heaterUnavailable"), "error");
        return setDestination(null);
      }
      // The selection remounts the heater's screens, and this effect then runs again.
      if (heaterId !== selectedId)
        return void sessionStore.setState({ selectedHeaterId: heaterId });
    }
    openDestination(navigation, destination);
    setDestination(null);
  }, [
    destination,
    isReady,
    isFetching,
    heaters,
    selectedId,
    navigation,
    sessionStore,
    showToast,
    t,
  ]);

  return null;
}

/** The navigator changes its screens one render after the session or the heater list changes. */
function useFirstRouteName(navigation: Navigation): string | undefined {
  const [name, setName] = useState<string>();
  useEffect(() => {
    const updateName = (): void =>
      setName(navigation.isReady() ? navigation.getRootState()?.routeNames[0] : undefined);
    updateName();
    return navigation.addListener("state", updateName);
  }, [navigation]);
  return name;
}

function openDestination(navigation: Navigation, destination: Destination): void {
  if ("tab" in destination) {
    const { tab, date, overlay } = destination;
    const params = tab === "Usage" ? { screen: tab, params: { date } } : { screen: tab };
    const state = navigation.getRootState();
    if (state === undefined) return;
    const mainRoute = state.routes.find(({ name }) => name === "Main");
    const overlayRoutes = overlay ? [{ name: overlay }] : [];
    // One action, so that a form with unsaved changes blocks or resumes the tab and overlay together.
    navigation.dispatch(
      CommonActions.reset({
        ...state,
        index: overlayRoutes.length,
        routes: [{ ...mainRoute, name: "Main", params }, ...overlayRoutes],
      }),
    );
  } else if (destination.screen === "AcceptInvitation") {
    navigation.navigate(destination.screen, { code: destination.code }, { pop: true });
  } else {
    navigation.navigate(destination.screen, undefined, { pop: true });
  }
}

import { CommonActions, useNavigation, useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";

type RootRouteName = "Main" | "LinkPrompt";

/** The navigator can render later than its screens after the heater list changes. */
export function useIsRouteAvailable(name: RootRouteName): boolean {
  return useNavigationState(({ routeNames }) => routeNames.includes(name));
}

/** True when the stack should start with the route `name`, but starts with another. */
export function useIsMissingFromRoot(name: RootRouteName): boolean {
  const isAtRoot = useNavigationState(({ routes }) => routes[0]?.name === name);
  return useIsRouteAvailable(name) && !isAtRoot;
}

/**
 * The Link prompt leaves the stack when the first heater arrives. This puts the tabs in its
 * position, so that a screen opened from the prompt, such as Settings, still has a way back.
 */
export function useMainRouteAtRoot(): void {
  const navigation = useNavigation();
  const isMainMissing = useIsMissingFromRoot("Main");
  const routes = useNavigationState((state) => state.routes);

  useEffect(() => {
    if (!isMainMissing) return;
    const openRoutes = routes.map(({ key, name, params }) => ({ key, name, params }));
    navigation.dispatch(
      CommonActions.reset({ index: routes.length, routes: [{ name: "Main" }, ...openRoutes] }),
    );
  }, [navigation, isMainMissing, routes]);
}

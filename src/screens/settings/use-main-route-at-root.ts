import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useOptionalHeater } from "@/composition/use-heater";

/**
 * The Link prompt leaves the stack when the first heater arrives. This puts the tabs in its
 * position, so that a screen opened from the prompt, such as Settings, still has a way back.
 */
export function useMainRouteAtRoot(): void {
  const navigation = useNavigation();
  const hasHeater = useOptionalHeater() !== undefined;

  useEffect(() => {
    const routes = navigation.getState()?.routes.filter(({ name }) => name !== "LinkPrompt") ?? [];
    if (!hasHeater || routes.length === 0 || routes[0]?.name === "Main") return;
    const openRoutes = routes.map(({ key, name, params }) => ({ key, name, params }));
    navigation.dispatch(
      CommonActions.reset({ index: routes.length, routes: [{ name: "Main" }, ...openRoutes] }),
    );
  }, [navigation, hasHeater]);
}

import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useHeaterList, useOptionalHeater } from "@/composition/use-heater";
import { useIsMissingFromRoot } from "@/screens/settings/use-root-route";

/**
 * Returns to the first screen when the user loses the selected heater. Otherwise an open sheet
 * would go on to act on the next heater, or Settings would remain with no screen behind it.
 */
export function useResetOnHeaterLoss(): void {
  const navigation = useNavigation();
  const heaters = useHeaterList().data;
  const selectedId = useOptionalHeater()?.id;
  const previousId = useRef(selectedId);
  const hasLostLastHeater = useIsMissingFromRoot("LinkPrompt");

  useEffect(() => {
    const heaterId = previousId.current;
    previousId.current = selectedId;
    const isLost = heaterId !== undefined && !heaters?.some(({ id }) => id === heaterId);
    if (isLost && selectedId !== undefined) navigation.reset({ routes: [{ name: "Main" }] });
  }, [navigation, heaters, selectedId]);

  useEffect(() => {
    if (hasLostLastHeater) navigation.reset({ routes: [{ name: "LinkPrompt" }] });
  }, [navigation, hasLostLastHeater]);
}

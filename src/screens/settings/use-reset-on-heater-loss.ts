import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useHeaterList, useOptionalHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";

/**
 * Returns to the first screen when the user loses the selected heater. Otherwise an open sheet
 * would go on to act on the next heater, or Settings would remain with no screen behind it.
 */
export function useResetOnHeaterLoss(): void {
  const navigation = useNavigation();
  const isSignedIn = useSession((session) => session.token !== null);
  const heaters = useHeaterList().data;
  const selectedId = useOptionalHeater()?.id;
  const previousId = useRef(selectedId);

  useEffect(() => {
    const heaterId = previousId.current;
    previousId.current = selectedId;
    if (!isSignedIn || heaterId === undefined || heaters?.some(({ id }) => id === heaterId)) return;
    navigation.reset({ routes: [{ name: selectedId === undefined ? "LinkPrompt" : "Main" }] });
  }, [navigation, isSignedIn, heaters, selectedId]);
}

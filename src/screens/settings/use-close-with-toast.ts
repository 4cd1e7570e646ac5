import { useNavigation } from "@react-navigation/native";
import { useToast } from "@/design-system/molecules/toast";

/** Reports a finished write, and closes the screen unless the user has already left it. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return (message) => {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}

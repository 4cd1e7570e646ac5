import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";

export const FONT_FILES = {
  Archivo_400Regular,
  Archivo_700Bold,
  Archivo_800ExtraBold,
  SpaceMono_400Regular,
  ...MaterialIcons.font,
};

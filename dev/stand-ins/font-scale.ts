import { Dimensions } from "react-native";

function setDevFontScale(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
}

// The screenshot run calls this to lay screens out as for large text.
Object.assign(globalThis, { setDevFontScale });

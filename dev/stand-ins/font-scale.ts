import { Dimensions } from "react-native";

let currentFontScale = 1;

// Registered before any component's listener, so that they all read the changed value.
Dimensions.addEventListener("change", ({ window }) => {
  if (globalThis.hotwellTest) window.fontScale = currentFontScale;
});

function setDevFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  visualViewport?.dispatchEvent(new Event("resize"));
}

// The screenshot run calls this to lay screens out as for large text.
Object.assign(globalThis, { setDevFontScale });

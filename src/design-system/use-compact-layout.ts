import { useWindowDimensions } from "react-native";

const COMPACT_WIDTH = 350;
const LARGE_FONT_SCALE = 1.4;

/** True on a narrow phone, where the largest type steps down a size. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH;
}

/** True when text is so large that side-by-side items must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

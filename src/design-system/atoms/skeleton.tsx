import type { ReactElement } from "react";
import { View } from "react-native";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

/** Stands where a card of the same height will appear. */
export function Skeleton({ height }: { height: number }): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={{ height, borderRadius: RADII.card, backgroundColor: palette.control }}
    />
  );
}

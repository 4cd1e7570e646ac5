import { type ReactElement, useEffect } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Hatch } from "@/design-system/atoms/hatch";
import { useSurfaceColor } from "@/design-system/surface";
import { usePalette } from "@/design-system/theme";
import { type Accent, LEVEL_ANIMATION_MS, RADII, SPACING } from "@/design-system/tokens";

type Props = ViewProps & {
  /** From 0 to 1; null is unknown, and is drawn hatched with no fill. */
  ratio: number | null;
  accent: Accent;
  /** A reading that is no longer live: grey, on hatching. */
  isStale?: boolean;
};

/** A card that a quantity fills from the bottom. */
export function Level({
  ratio,
  accent,
  isStale = false,
  style,
  children,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const surfaceColor = useSurfaceColor();
  const targetPct = Math.min(1, Math.max(0, ratio ?? 0)) * 100;
  const heightPct = useSharedValue(targetPct);
  // withTiming follows the system's reduced-motion setting.
  useEffect(() => {
    heightPct.set(withTiming(targetPct, { duration: LEVEL_ANIMATION_MS }));
  }, [heightPct, targetPct]);
  const heightStyle = useAnimatedStyle(() => ({ height: `${heightPct.get()}%` }));
  const hasEdge = !isStale && targetPct > 0 && targetPct < 100;

  return (
    <View style={[styles.level, { backgroundColor: surfaceColor }, style]} {...props}>
      {(isStale || ratio === null) && <Hatch />}
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: isStale ? palette.control : palette.fill[accent] },
          hasEdge && { borderTopWidth: 2, borderTopColor: palette.edge[accent] },
          heightStyle,
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  level: {
    padding: SPACING.gutter,
    borderRadius: RADII.level,
    overflow: "hidden",
    justifyContent: "space-between",
  },
  fill: { position: "absolute", left: 0, right: 0, bottom: 0 },
});

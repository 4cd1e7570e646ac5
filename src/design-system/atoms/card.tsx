import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSurfaceColor } from "@/design-system/surface";
import { usePalette } from "@/design-system/theme";
import { type Accent, RADII, SPACING } from "@/design-system/tokens";

export function Card({ accent, style, ...props }: ViewProps & { accent?: Accent }): ReactElement {
  const palette = usePalette();
  const surfaceColor = useSurfaceColor();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: accent ? palette.fill[accent] : surfaceColor },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, gap: SPACING.gap, borderRadius: RADII.card },
});

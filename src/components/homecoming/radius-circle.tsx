import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { usePalette } from "@/design-system/theme";

const DIAMETER_AT_ONE_KM = 84;
const GROWTH_PER_DOUBLING = 13;

/** The home and its radius without map tiles. The scale is logarithmic, so that every radius fits. */
export function RadiusCircle({ radiusM }: { radiusM: number }): ReactElement {
  const palette = usePalette();
  const size = DIAMETER_AT_ONE_KM + GROWTH_PER_DOUBLING * Math.log2(radiusM / 1000);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, borderColor: palette.edge.bath },
      ]}
    >
      <View style={[styles.fill, { backgroundColor: palette.fill.bath }]} />
      <Icon name="home" size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderWidth: 2, overflow: "hidden", alignItems: "center", justifyContent: "center" },
  fill: { ...StyleSheet.absoluteFill, opacity: 0.6 },
});

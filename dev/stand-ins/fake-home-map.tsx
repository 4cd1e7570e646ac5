import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Svg, { G, Line } from "react-native-svg";
import { RadiusCircle } from "@/components/homecoming/radius-circle";
import { Icon } from "@/design-system/atoms/icon";
import { usePalette } from "@/design-system/theme";
import type { Coordinates, HomeMapProps } from "@/domain/ports";

export const SAMPLE_POSITION: Coordinates = { latitude: 35.6467, longitude: 139.6533 };

const STREET_OFFSETS = Array.from({ length: 24 }, (_, index) => index * 52 - 400);

export function FakeHomeMap({ pin, radiusM, color, onPick }: HomeMapProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={onPick ? "button" : "img"}
      aria-label="Simulated map"
      onPress={() => onPick?.(SAMPLE_POSITION)}
      style={[styles.map, { backgroundColor: palette.control }]}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G transform="rotate(18)" stroke={palette.divider} strokeWidth={3}>
          {STREET_OFFSETS.map((offset) => (
            <G key={offset}>
              <Line x1={offset} x2={offset} y1={-400} y2={900} />
              <Line y1={offset} y2={offset} x1={-400} x2={900} />
            </G>
          ))}
        </G>
      </Svg>
      {pin &&
        (radiusM ? (
          <RadiusCircle radiusM={radiusM} />
        ) : (
          <Icon name="location-pin" size={44} color={color} />
        ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});

import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Line, Pattern, Rect } from "react-native-svg";
import { usePalette } from "@/design-system/theme";

/** Covers its parent with the stripes that mean "no live reading". */
export function Hatch({ spacing = 16 }: { spacing?: number }): ReactElement {
  const palette = usePalette();
  const id = `hatch${useId().replace(/\W/g, "")}`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            width={spacing}
            height={spacing}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Line y2={spacing} stroke={palette.divider} strokeOpacity={0.5} strokeWidth={spacing} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

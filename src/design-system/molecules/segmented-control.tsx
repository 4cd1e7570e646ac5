import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TileRow } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>(props: Props<Value>): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  return (
    <TileRow
      role="radiogroup"
      aria-label={props.label}
      gap={0}
      style={[styles.track, { backgroundColor: palette.control }]}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            style={[styles.segment, isSelected && { backgroundColor: palette.inverse }]}
            onPress={() => {
              playHaptic("selection");
              props.onChange(value);
            }}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? "onInverse" : "textSubtle"}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  track: { padding: 4, borderRadius: RADII.control },
  segment: {
    flex: 1,
    minHeight: 38,
    paddingHorizontal: 6,
    borderRadius: RADII.control - 4,
    justifyContent: "center",
  },
});

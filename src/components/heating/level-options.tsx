import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Level } from "@/design-system/atoms/level";
import { Column, TileRow } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";
import { useHasLargeText, useIsNarrow } from "@/design-system/use-compact-layout";

// The fill's edge stays between the option's amount and its name.
const LOWEST_RATIO = 0.38;
const HIGHEST_RATIO = 0.76;

export type LevelOption<Value> = {
  value: Value;
  name: string;
  amount: string;
  caption?: string;
  /** From 0 to 1, relative to the largest option. */
  share: number;
};

type Props<Value> = {
  label: string;
  options: LevelOption<Value>[];
  value: Value | null;
  isDisabled: boolean;
  onChange(value: NoInfer<Value>): void;
};

/** A choice between amounts of hot water, each drawn as a tank. */
export function LevelOptions<Value extends string>(props: Props<Value>): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const isDense = props.options.length > 3;
  return (
    <TileRow role="radiogroup" aria-label={props.label} gap={isDense ? 6 : 10}>
      {props.options.map(({ value, name, amount, caption, share }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={[name, amount, caption].filter(Boolean).join(", ")}
          aria-checked={value === props.value}
          disabled={props.isDisabled}
          style={[styles.option, hasLargeText && styles.tallOption]}
          onPress={() => {
            playHaptic("selection");
            props.onChange(value);
          }}
        >
          <Level
            accent="tank"
            ratio={LOWEST_RATIO + share * (HIGHEST_RATIO - LOWEST_RATIO)}
            style={[styles.level, isNarrow && styles.narrowLevel, isDense && styles.denseLevel]}
          >
            <Text variant={isDense ? "captionStrong" : "label"}>{name}</Text>
            <Column gap={2} style={isDense && styles.denseText}>
              <Text variant={isNarrow ? "strong" : "heading"}>{amount}</Text>
              {caption !== undefined && <Text variant="reading">{caption}</Text>}
            </Column>
          </Level>
          {value === props.value && (
            <View style={[styles.outline, { borderColor: palette.textPrimary }]} />
          )}
        </Touchable>
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, minHeight: 188 },
  tallOption: { minHeight: 236 },
  level: { flex: 1, paddingHorizontal: 12, paddingVertical: 14, borderRadius: RADII.card },
  narrowLevel: { paddingHorizontal: 9 },
  denseLevel: { paddingHorizontal: 2, alignItems: "center" },
  denseText: { alignItems: "center" },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2.5,
    borderRadius: RADII.card,
    pointerEvents: "none",
  },
});

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createAdjustableProps } from "@/design-system/adjustable";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import type { Accent } from "@/design-system/tokens";

const MIN_BAR_HEIGHT = 30;
const MAX_BAR_HEIGHT = 84;

type Props = {
  label: string;
  valueText: string;
  value: number;
  max: number;
  accent: Accent;
  onChange(value: number): void;
};

/** Rising bars from 1 to `max`, set by a tap or a drag. */
export function StepBars({ label, valueText, value, max, accent, onChange }: Props): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(1);
  const steps = Array.from({ length: max }, (_, index) => index + 1);

  function selectStepAt({ x }: { x: number }): void {
    const step = Math.min(max, Math.max(1, Math.ceil((x / width) * max)));
    if (step === value) return;
    playHaptic("selection");
    onChange(step);
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(selectStepAt),
    Gesture.Tap().runOnJS(true).onEnd(selectStepAt),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.bars}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        {...createAdjustableProps(label, valueText, { value, min: 1, max }, onChange)}
      >
        {steps.map((step) => (
          <View
            key={step}
            style={[
              styles.bar,
              {
                height:
                  MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * (step - 1)) / (max - 1),
                backgroundColor: step <= value ? palette.fill[accent] : palette.control,
              },
              step === value && { borderWidth: 2, borderColor: palette.edge[accent] },
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 5 },
  bar: { flex: 1, borderRadius: 9 },
});

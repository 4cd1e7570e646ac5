import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createAdjustableProps, type IntegerRange } from "@/design-system/adjustable";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import { type Accent, MIN_TOUCH_SIZE } from "@/design-system/tokens";

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
// A drag must move this far sideways, so that a vertical one still scrolls the page.
const DRAG_THRESHOLD = 6;

type Props = IntegerRange & {
  label: string;
  valueText: string;
  accent: Accent;
  isDisabled?: boolean;
  /** Called during a drag. */
  onPreview(value: number): void;
  /** Called when a drag ends, on a tap, and on a screen reader's adjustment. */
  onCommit(value: number): void;
};

export function Slider(props: Props): ReactElement {
  const {
    value,
    min,
    max,
    label,
    valueText,
    accent,
    isDisabled = false,
    onPreview,
    onCommit,
  } = props;
  const palette = usePalette();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(0);
  const offset = `${((value - min) / (max - min)) * 100}%` as const;

  function convertToValue(x: number): number {
    const ratio = (x - THUMB_SIZE / 2) / Math.max(1, width - THUMB_SIZE);
    return min + Math.round(Math.min(1, Math.max(0, ratio)) * (max - min));
  }

  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      if (convertToValue(x) === value) return;
      playHaptic("selection");
      onPreview(convertToValue(x));
    })
    .onEnd(({ x }) => onCommit(convertToValue(x)));
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, isSuccess) => isSuccess && onCommit(convertToValue(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...createAdjustableProps(label, valueText, props, (next) => isDisabled || onCommit(next))}
        aria-disabled={isDisabled}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.target, isDisabled && styles.disabled]}
      >
        <View style={[styles.track, { backgroundColor: palette.divider }]}>
          <View style={[styles.track, { width: offset, backgroundColor: palette.edge[accent] }]} />
          <View
            style={[
              styles.thumb,
              { left: offset, backgroundColor: palette.thumb, borderColor: palette.edge[accent] },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, paddingHorizontal: THUMB_SIZE / 2, justifyContent: "center" },
  disabled: { opacity: 0.4 },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    marginLeft: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});

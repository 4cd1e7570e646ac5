import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Touchable } from "@/design-system/atoms/touchable";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE } from "@/design-system/tokens";

const THUMB_TRAVEL = 20;

type Props = {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
};

/** Moves only when `isOn` does, so it never shows a setting that was not saved. */
export function Toggle({ label, isOn, onChange, isDisabled }: Props): ReactElement {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      style={styles.target}
      onPress={() => {
        playHaptic("selection");
        onChange(!isOn);
      }}
    >
      <View style={[styles.track, { backgroundColor: isOn ? palette.switchOn : palette.divider }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: palette.thumb }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});

import type { ViewProps } from "react-native";

export type IntegerRange = { value: number; min: number; max: number };

/** Lets a screen reader's user change a value by swiping up and down. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  { value, min, max }: IntegerRange,
  onChange: (value: number) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS gives its adjustable trait for this prop, but not for role="slider".
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuemin": min,
    "aria-valuemax": max,
    "aria-valuenow": value,
    "aria-valuetext": valueText,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction({ nativeEvent }) {
      const step = nativeEvent.actionName === "increment" ? 1 : -1;
      onChange(Math.min(max, Math.max(min, value + step)));
    },
  };
}

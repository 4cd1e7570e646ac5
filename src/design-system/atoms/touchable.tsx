import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [disabled && { opacity: 0.4 }, pressed && { opacity: 0.65 }, style]}
      {...props}
    />
  );
}

import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { SPACING } from "@/design-system/tokens";
import { useHasLargeText } from "@/design-system/use-compact-layout";

type Props = ViewProps & { gap?: number };

export function Column({ gap = SPACING.gap, style, ...props }: Props): ReactElement {
  return <View style={[{ gap }, style]} {...props} />;
}

export function Row({
  gap = SPACING.gap,
  isSpread = false,
  style,
  ...props
}: Props & { isSpread?: boolean }): ReactElement {
  const justifyContent = isSpread ? "space-between" : undefined;
  return (
    <View
      style={[{ gap, flexDirection: "row", alignItems: "center", justifyContent }, style]}
      {...props}
    />
  );
}

/** Items of equal height side by side, which stack when text is large. */
export function TileRow({ gap = SPACING.gap, style, ...props }: Props): ReactElement {
  const flexDirection = useHasLargeText() ? "column" : "row";
  return <View style={[{ gap, flexDirection }, style]} {...props} />;
}

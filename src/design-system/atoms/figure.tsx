import type { ReactElement } from "react";
import { Text } from "@/design-system/atoms/text";
import type { TextColor } from "@/design-system/tokens";

type Props = { value: string; unit?: string; size?: "display" | "figure"; color?: TextColor };

/** A large number with a smaller unit on the same baseline. */
export function Figure({ value, unit, size = "display", color }: Props): ReactElement {
  return (
    <Text variant={size} color={color}>
      {value}
      {unit !== undefined && (
        <Text variant={size === "display" ? "title" : "strong"} color={color} style={INHERIT_LINE}>
          {`\u200A${unit}`}
        </Text>
      )}
    </Text>
  );
}

// On Android a nested line height would replace the number's and clip it.
const INHERIT_LINE = { lineHeight: undefined };

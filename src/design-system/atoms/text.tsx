import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { usePalette } from "@/design-system/theme";
import { TEXT_STYLES, type TextColor, type TextVariant } from "@/design-system/tokens";

// Large type is already legible, and would not fit at twice its size.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  figure: 1.3,
  title: 1.5,
};

type Props = TextProps & { variant?: TextVariant; color?: TextColor; isCentered?: boolean };

export function Text({
  variant = "body",
  color = "textPrimary",
  isCentered = false,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}

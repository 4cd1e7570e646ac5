import type { ReactElement } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "@/design-system/theme";
import { FONTS, TEXT_STYLES, type TextColor, type TextVariant } from "@/design-system/tokens";

// Large type is already legible, and would not fit at twice its size.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  figure: 1.3,
  title: 1.5,
};

// Archivo has no Japanese glyphs, and a fallback font would not take its weight.
const JAPANESE_CHARACTER = /[\u3040-\u30ff\u4e00-\u9fff]/;

function getJapaneseStyle(variant: TextVariant): TextStyle | undefined {
  const { fontFamily } = TEXT_STYLES[variant];
  if (fontFamily === FONTS.regular || fontFamily === FONTS.mono) return undefined;
  return { fontFamily: "System", fontWeight: "700", letterSpacing: 0 };
}

type Props = TextProps & { variant?: TextVariant; color?: TextColor; isCentered?: boolean };

export function Text({
  variant = "body",
  color = "textPrimary",
  isCentered = false,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const hasJapanese = typeof props.children === "string" && JAPANESE_CHARACTER.test(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_STYLES[variant],
        hasJapanese && getJapaneseStyle(variant),
        { color: palette[color], flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}

import type { TextStyle } from "react-native";

export type ThemeName = "light" | "dark";
export type Accent = "tank" | "bath" | "solar" | "saving";

export type TextColor = "textPrimary" | "textSubtle" | "onInverse" | "error";

export type Palette = Record<TextColor, string> & {
  background: string;
  card: string;
  control: string;
  divider: string;
  inverse: string;
  errorBackground: string;
  scrim: string;
  switchOn: string;
  thumb: string;
  /** Text that a fill can reach uses `textPrimary`; `textSubtle` lacks contrast there. */
  fill: Record<Accent, string>;
  edge: Record<Accent, string>;
};

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    background: "#F4F2ED",
    card: "#FFFFFF",
    control: "#E9E6DF",
    divider: "#D8D4CB",
    textPrimary: "#14181C",
    textSubtle: "#565F67",
    inverse: "#14181C",
    onInverse: "#F7F8F9",
    error: "#B3261A",
    errorBackground: "#FAE3E0",
    scrim: "rgba(10, 12, 14, 0.45)",
    switchOn: "#1E8A55",
    thumb: "#FFFFFF",
    fill: { tank: "#F8C8A2", bath: "#A9E0EC", solar: "#F7E39A", saving: "#B0E5C8" },
    edge: { tank: "#93400F", bath: "#0B6478", solar: "#735A00", saving: "#12683F" },
  },
  dark: {
    background: "#0F1317",
    card: "#1A2026",
    control: "#262E36",
    divider: "#333C45",
    textPrimary: "#F7F8F9",
    textSubtle: "#A3ADB6",
    inverse: "#F7F8F9",
    onInverse: "#14181C",
    error: "#FF8478",
    errorBackground: "#3A1D1B",
    scrim: "rgba(0, 0, 0, 0.62)",
    switchOn: "#2A9D63",
    thumb: "#FFFFFF",
    fill: { tank: "#9A4217", bath: "#146C80", solar: "#6F5A0E", saving: "#1C6B48" },
    edge: { tank: "#FFB585", bath: "#6FDCF2", solar: "#FFD95C", saving: "#66DFA4" },
  },
};

export const SPACING = { gutter: 16, gap: 10 } as const;
export const RADII = { level: 28, card: 22, button: 20, control: 15 } as const;
export const MIN_TOUCH_SIZE = 44;
export const LEVEL_ANIMATION_MS = 500;

export const FONTS = {
  regular: "Archivo_400Regular",
  bold: "Archivo_700Bold",
  heavy: "Archivo_800ExtraBold",
  mono: "SpaceMono_400Regular",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heavy, fontSize: 64, lineHeight: 70, letterSpacing: -2.5 },
  figure: { fontFamily: FONTS.heavy, fontSize: 36, lineHeight: 41, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 33, letterSpacing: -0.8 },
  heading: { fontFamily: FONTS.heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: "uppercase",
  },
  reading: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

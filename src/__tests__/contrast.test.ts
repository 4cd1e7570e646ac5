import { PALETTES } from "@/design-system/tokens";

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2 relative luminance.
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = Number.parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const [darker, lighter] = [first, second].map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s theme", (_name, palette) => {
  const surfaces = [palette.background, palette.card, palette.control, palette.errorBackground];
  test.each([
    ["textPrimary", [...surfaces, ...Object.values(palette.fill)]],
    ["textSubtle", surfaces],
    ["error", surfaces],
    ["onInverse", [palette.inverse]],
  ])("%s is legible on its surfaces", (token, backgrounds) => {
    const contrasts = backgrounds.map((background) =>
      calculateContrast(palette[token], background),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

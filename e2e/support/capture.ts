import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { enlargeText, restoreText, setFontScale } from "./large-text";

const PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 640 };
const VARIANTS = [
  { name: "dark", theme: "dark", language: "en", viewport: PHONE, isAudited: true },
  { name: "narrow", theme: "light", language: "en", viewport: NARROW_PHONE, isAudited: false },
  { name: "japanese", theme: "dark", language: "ja", viewport: PHONE, isAudited: false },
  { name: "large-text", theme: "dark", language: "en", viewport: PHONE, isAudited: false },
  { name: "light", theme: "light", language: "en", viewport: PHONE, isAudited: true },
];
// Longer than the level and sheet animations.
const SETTLE_MS = 550;

/** Saves the current screen in every variant as screenshots/<name>.<variant>.png, and audits it. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  for (const { name: variant, theme, language, viewport, isAudited } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: theme });
    await setFontScale(page, variant === "large-text" ? 2 : 1);
    await page.evaluate(
      (preferences) => globalThis.hotwellDev.container.preferencesStore.setState(preferences),
      { theme, language },
    );
    await page.waitForTimeout(200);
    if (variant === "large-text") await enlargeText(page);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png`, animations: "disabled" });
    await restoreText(page);
    if (isAudited) expect.soft(await findViolations(page), `${name}, ${variant}`).toEqual([]);
  }
}

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 220)}`));
}

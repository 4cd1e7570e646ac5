import type { Page } from "@playwright/test";

// A browser has no system text size, so these functions imitate it.

/** Reports `fontScale` to the layout. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((value) => globalThis.setDevFontScale(value), fontScale);
}

/** Doubles each text, up to the limit that its variant sets. */
export async function enlargeText(page: Page) {
  await page.evaluate(() => {
    const scalesByFontSize = { 11: 1, 28: 1.5, 36: 1.3, 56: 1.15, 64: 1.15 };
    const texts = [...document.querySelectorAll("[dir=auto], input, textarea")]
      .filter(
        (element) =>
          !element.closest("[aria-hidden=true]") || element.matches("[aria-hidden=true]"),
      )
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !/material/i.test(style.fontFamily))
      .map(({ element, style }) => ({
        element,
        fontSize: Number.parseFloat(style.fontSize),
        lineHeight: Number.parseFloat(style.lineHeight),
      }));
    const sheet = Object.assign(document.createElement("style"), { id: "large-text" });
    texts.forEach(({ element, fontSize, lineHeight }, index) => {
      const scale = scalesByFontSize[fontSize] ?? 2;
      element.setAttribute("data-large-text", String(index));
      sheet.textContent += `[data-large-text="${index}"]{font-size:${fontSize * scale}px!important;line-height:${lineHeight * scale}px!important}`;
    });
    document.head.append(sheet);
  });
}

export async function restoreText(page: Page) {
  await page.evaluate(() => {
    document.getElementById("large-text")?.remove();
    for (const element of document.querySelectorAll("[data-large-text]")) {
      element.removeAttribute("data-large-text");
    }
  });
}

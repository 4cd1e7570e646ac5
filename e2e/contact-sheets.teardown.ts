import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { test } from "@playwright/test";

const SHEET_DIRECTORY = "screenshots/sheets";
const IMAGES_PER_SHEET = 12;

test("write contact sheets", async ({ page }) => {
  mkdirSync(SHEET_DIRECTORY, { recursive: true });
  const fileNames = readdirSync("screenshots").filter((name) => name.endsWith(".png"));
  await page.setViewportSize({ width: 2412, height: 880 });
  for (const variant of new Set(fileNames.map((name) => name.split(".")[1]))) {
    const figures = fileNames
      .filter((name) => name.split(".")[1] === variant)
      .map(
        (name) =>
          `<figure style="margin:6px;width:390px"><img src="../${name}"><br>${name}</figure>`,
      );
    for (let start = 0; start < figures.length; start += IMAGES_PER_SHEET) {
      const path = resolve(SHEET_DIRECTORY, `${variant}-${start / IMAGES_PER_SHEET + 1}`);
      const body = figures.slice(start, start + IMAGES_PER_SHEET).join("");
      writeFileSync(
        `${path}.html`,
        `<body style="margin:0;display:flex;flex-wrap:wrap;background:#999;font:16px sans-serif">${body}`,
      );
      await page.goto(pathToFileURL(`${path}.html`).href);
      await page.screenshot({ path: `${path}.png`, fullPage: true });
    }
  }
});

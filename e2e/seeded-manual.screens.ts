import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";

test.use({ isSeeded: true });

test("the maker's PDF manual", async ({ phone, page, server }) => {
  const credentials = { email: "owner@example.com", password: "hotwell-dev" };
  await phone.openSignedIn(await server.request("POST", "/auth/login", credentials));
  await phone.openTab("Support");
  await phone.tap("Manual");
  await page.getByTitle("Maker's manual").waitFor();
  // Chromium's PDF viewer has no event for its first paint.
  await page.waitForTimeout(3000);
  await captureScreen(page, "support-manual-pdf");
});

import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { signInToSeededHousehold } from "./support/seeded-household";

test.use({ isSeeded: true });

test("the maker's PDF manual", async ({ phone, page, server }) => {
  await phone.openSignedIn(await signInToSeededHousehold(server));
  await phone.openTab("Support");
  await phone.tap("Manual");
  await page.getByTitle("Maker's manual").waitFor();
  // Chromium's PDF viewer has no event for its first paint.
  await page.waitForTimeout(3000);
  await captureScreen(page, "support-manual-pdf");
});

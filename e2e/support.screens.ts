import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";

test.beforeEach(({ phone, household }) => phone.openSignedIn(household.session));

test("questions and guide", async ({ phone, page, household }) => {
  await household.changeAdapter({ errorCode: "U22" });
  await phone.tap("What to do");
  await captureScreen(page, "support-fault");
  await page.getByRole("button", { name: "Close" }).click({ position: { x: 10, y: 10 } });
  await phone.openTab("Support");
  await phone.tap("Why is my heater offline?");
  await captureScreen(page, "support-faq");
  await phone.getField("Search questions or error codes").fill("u51");
  await captureScreen(page, "support-search");
  await phone.getField("Search questions or error codes").fill("warranty");
  await captureScreen(page, "support-no-match");
  await phone.tap("Clear search");
  await page.route("**/manuals/guide*", (route) => route.abort());
  await phone.tap("Manual");
  await captureScreen(page, "support-manual-error");
  await page.unroute("**/manuals/guide*");
  await phone.tap("Try again");
  await captureScreen(page, "support-guide");
});

test("contact", async ({ phone, page, context }) => {
  await phone.openTab("Support");
  await phone.tap("Contact us");
  await phone.tap("Send message");
  await captureScreen(page, "support-contact-invalid");
  await phone.getField("Message").fill("The bath stops filling halfway.");
  await phone.tap("Send message");
  await phone.getText(/^Sent$/).waitFor();
  await captureScreen(page, "support-contact-sent");
  await page.route("**/support/tickets", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('"sent"', '"failed"') });
  });
  await page.evaluate(() => globalThis.hotwellDev.container.queryClient.invalidateQueries());
  await phone.getButton("Send again").scrollIntoViewIfNeeded();
  await captureScreen(page, "support-contact-failed");
  await context.setOffline(true);
  await phone.getText("You're offline").scrollIntoViewIfNeeded();
  await captureScreen(page, "support-contact-offline");
});

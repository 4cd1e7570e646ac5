import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.openTab("Support");
});

test("a message is mailed with the heater's model and shown as sent", async ({ phone, server }) => {
  await phone.tap("Contact us");
  await phone.getField("Message").fill("The tank is leaking");
  await phone.tap("Send message");
  await expect(phone.getText(/^Sent$/)).toBeVisible();
  const { items } = await server.request("GET", "/dev/mail");
  expect(items.find((mail) => mail.text.includes("The tank is leaking")).text).toContain(
    "Model: HW-460",
  );
});

test("the FAQ and an opened guide are readable offline after a restart", async ({
  phone,
  page,
}) => {
  const guideHeading = page.frameLocator("iframe").getByRole("heading", { name: "Hotwell guide" });
  await phone.tap("Manual");
  await guideHeading.waitFor();
  await page.waitForFunction(() => localStorage.getItem("hotwell.queries")?.includes("checksum"));
  await phone.restartOffline();
  await phone.openTab("Support");
  await expect(phone.getText("Why is my heater offline?")).toBeVisible();
  await phone.tap("Manual");
  await expect(guideHeading).toBeVisible();
});

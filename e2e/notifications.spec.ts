import { expect, test } from "./support/fixtures";
import {
  listNotifications,
  openLink,
  tapNotification,
  waitForPushRegistration,
} from "./support/notifications";

test.beforeEach(async ({ phone, household }) => {
  await Promise.all([waitForPushRegistration(phone), phone.openSignedIn(household.session)]);
});

test("bath ready arrives and leads to Home", async ({ phone, page, server }) => {
  await phone.tap("Fill bath");
  await phone.tap("Fill at 41 °C");
  await phone.getText("Your bath is filling").waitFor();
  await openLink(phone, "hotwell://automation");
  await expect(page.getByRole("tab", { name: "Automation", selected: true })).toBeVisible();
  await server.advanceClock(16 * 60);
  await tapNotification(phone, "Your bath is ready");
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("hot water running low opens Extra heating and sends no command", async ({
  phone,
  page,
  household,
}) => {
  await phone.openTab("Automation");
  await household.changeAdapter({ tankRemainingL: 50 });
  await tapNotification(phone, "Hot water is running low");
  await expect(page.getByRole("heading", { name: "Extra heating" })).toBeVisible();
  expect((await household.request("GET", "commands")).items).toEqual([]);
});

test("a route opens its sheet only after unsaved changes are discarded", async ({
  phone,
  page,
}) => {
  const sheetTitle = page.getByRole("heading", { name: "Fill bath" });
  await openLink(phone, "hotwell://reservations");
  await phone.tap(/^Add /);
  await page.getByRole("switch", { name: /^Repeat/ }).click();
  await openLink(phone, "hotwell://home?fillBath=1");
  await phone.getButton("Discard").waitFor();
  await expect(sheetTitle).toHaveCount(0);
  await phone.tap("Discard");
  await expect(sheetTitle).toBeVisible();
});

test("a tap opens the heater that the notification is about", async ({
  phone,
  page,
  server,
  household,
}) => {
  const adapterId = await server.createAdapter();
  const body = { adapterId, name: "Lake House", timezone: "Asia/Tokyo" };
  await server.request("POST", "/heaters", body, household.session.token);
  await server.request("PATCH", `/dev/adapters/${adapterId}`, { errorCode: "U22" });
  await phone.openTab("Automation");
  await tapNotification(phone, "The heater has a fault");
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  await expect(phone.getText(/^Lake House$/)).toBeVisible();
});

test("a kind that is turned off is not sent, and the test notification is", async ({
  phone,
  page,
  server,
  household,
}) => {
  await openLink(phone, "hotwell://notifications");
  await page.getByRole("switch", { name: "Heater fault" }).click();
  await expect(page.getByRole("switch", { name: "Heater fault" })).not.toBeChecked();
  await household.changeAdapter({ errorCode: "U22" });
  await phone.tap("Send a test notification");
  await tapNotification(phone, "Test notification");
  expect(await listNotifications(server, household.session.user.id)).toMatchObject([
    { title: "Test notification" },
  ]);
});

test("notifications follow the app's language", async ({ page, server, household }) => {
  const saved = page.waitForResponse((response) => response.request().method() === "PATCH");
  await page.evaluate(() =>
    globalThis.hotwellDev.container.preferencesStore.setState({ language: "ja" }),
  );
  await saved;
  await household.changeAdapter({ errorCode: "U22" });
  await expect
    .poll(() => listNotifications(server, household.session.user.id))
    .toMatchObject([{ title: "給湯機に異常があります" }]);
});

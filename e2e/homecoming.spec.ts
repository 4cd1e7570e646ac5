import type { DevServer, Household } from "./support/dev-server";
import { expect, test } from "./support/fixtures";
import { enableHomecoming, movePhone, openHomecoming, waitForGeofence } from "./support/homecoming";
import { listNotifications, tapNotification } from "./support/notifications";

let household: Household;

test.beforeEach(async ({ phone, server }) => {
  household = await openHomecoming(phone, server);
  await enableHomecoming(phone);
});

async function countAlerts(server: DevServer) {
  // Moving the clock runs the delivery job.
  await server.advanceClock(30);
  const notifications = await listNotifications(server, household.session.user.id);
  return notifications.filter(({ title }) => title === "Nearly home").length;
}

test("acceptance check 9: two entries within an hour give one notification, which opens Fill bath", async ({
  phone,
  page,
  server,
}) => {
  await expect(phone.getText("Alert me 1 km from home")).toBeVisible();
  await movePhone(phone, "away", "home");
  await expect.poll(() => countAlerts(server)).toBe(1);
  await server.advanceClock(30 * 60);
  await movePhone(phone, "away", "home");
  expect(await countAlerts(server)).toBe(1);
  await tapNotification(phone, "Nearly home");
  await expect(page.getByRole("dialog", { name: "Fill bath" })).toBeVisible();
});

test("five entries in 20 minutes, and one 7 hours later with no exit, give one notification", async ({
  phone,
  server,
}) => {
  await movePhone(phone, "away", "home");
  await expect.poll(() => countAlerts(server)).toBe(1);
  for (const minutes of [4, 4, 4, 4, 7 * 60]) {
    await server.advanceClock(minutes * 60);
    await movePhone(phone, "home");
  }
  expect(await countAlerts(server)).toBe(1);
});

test("opening the app at home gives no notification and does not consume the limit", async ({
  phone,
  page,
  server,
}) => {
  await page.reload();
  await phone.getText("Updated just now").waitFor();
  await waitForGeofence(phone);
  await movePhone(phone, "home");
  expect(await countAlerts(server)).toBe(0);
  await movePhone(phone, "away", "home");
  await expect.poll(() => countAlerts(server)).toBe(1);
});

test("the dev panel simulates leaving and arriving", async ({ phone, server }) => {
  await phone.changeSettings({ isPanelOpen: true });
  await phone.tap("Leave home");
  await phone.tap("Arrive home");
  await expect.poll(() => countAlerts(server)).toBe(1);
});

test("dragging the slider to its end saves 10 km, and a tap at its start 300 m", async ({
  phone,
  page,
}) => {
  const slider = page.getByRole("slider", { name: "Distance from home" });
  const getRadiusM = async () => (await household.request("GET", "geo-setting")).radiusM;
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect.poll(getRadiusM).toBe(10_000);
  await slider.click({ position: { x: 5, y: height / 2 } });
  await expect.poll(getRadiusM).toBe(300);
  await expect(phone.getText("Alert me 300 m from home")).toBeVisible();
});

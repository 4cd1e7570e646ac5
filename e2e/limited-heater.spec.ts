import { addReservation } from "./support/control";
import { expect } from "./support/fixtures";
import { test } from "./support/limited-heater";
import { recordUsageDays } from "./support/usage-days";

test.beforeEach(({ phone, household }) => phone.openSignedIn(household.session));

test("Home shows a percentage only after the owner enters the tank size", async ({ phone }) => {
  await expect(phone.getText("Tank size not set")).toBeVisible();
  await expect(phone.getText("Set to 41 °C")).toBeVisible();
  await expect(phone.getText(/%|Tank at/)).toBeHidden();
  await phone.tap("Set the tank size");
  await phone.getField("Litres").fill("460");
  await phone.tap("Save");
  await expect(phone.getText(/of 460 L/)).toBeVisible();
});

test("the bath fills and stops with the wall panel's settings", async ({ phone, household }) => {
  await phone.tap("Fill bath");
  await expect(phone.getText("wall panel to change the temperature and water level")).toBeVisible();
  await phone.tap("Fill at 41 °C");
  await expect(phone.getText("Your bath is filling")).toBeVisible();
  const { items } = await household.request("GET", "commands");
  expect(items[0].params).toEqual({ tempC: null, level: null });
  await phone.tap("Stop filling");
  await expect.poll(async () => (await household.request("GET", "status")).bathState).toBe("off");
});

test("the heating mode points to the wall panel", async ({ phone }) => {
  await phone.tap(/^Heating, /);
  await expect(phone.getText("wall panel to change how much is heated")).toBeVisible();
});

test("a reservation offers no temperature or level", async ({ phone, household }) => {
  await addReservation(household);
  await phone.tap("Reserve");
  await phone.tap(/^21:00/);
  await expect(phone.getText("Wall panel setting")).toBeVisible();
  await expect(phone.getButton("Warmer")).toBeHidden();
});

test("litres are an estimate, and advice has no mode to apply", async ({
  phone,
  server,
  household,
}) => {
  await recordUsageDays(server, household, [120, 135, 110, 142, 128, 155, 149]);
  await phone.openTab("Usage");
  await expect(phone.getText("Hot water used, estimate")).toBeVisible();
  await phone.openTab("Advice");
  await expect(phone.getText("Bath salts")).toBeVisible();
  await expect(phone.getButton("Apply")).toBeHidden();
});

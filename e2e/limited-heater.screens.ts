import { captureScreen } from "./support/capture";
import { addReservation } from "./support/control";
import { test } from "./support/limited-heater";

test.beforeEach(async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.getText("Tank size not set").waitFor();
});

test("home and bath", async ({ phone, page, server }) => {
  await captureScreen(page, "limited-home");
  await phone.tap("Fill bath");
  await captureScreen(page, "limited-bath-form");
  await phone.tap("Fill at 41 °C");
  await phone.getText("Your bath is filling").waitFor();
  await captureScreen(page, "limited-bath-filling");
  await page.reload();
  await phone.getText("Updated just now").waitFor();
  await captureScreen(page, "limited-home-filling");
  await server.advanceClock(20 * 60);
  await captureScreen(page, "limited-home-keeping-warm");
  await phone.tap("Activity");
  await captureScreen(page, "limited-activity");
});

test("heating", async ({ phone, page }) => {
  await phone.tap("Extra heating");
  await captureScreen(page, "limited-extra-heating");
  await page.reload();
  await phone.tap(/^Heating, /);
  await captureScreen(page, "limited-heating-mode");
  await page.reload();
  await phone.tap("Away stop");
  await captureScreen(page, "limited-away");
});

test("reservations", async ({ phone, page, household }) => {
  await addReservation(household);
  await phone.tap("Reserve");
  await captureScreen(page, "limited-reservations");
  await phone.tap(/^21:00/);
  await captureScreen(page, "limited-reservation-form");
});

test("settings and support", async ({ phone, page }) => {
  await phone.tap("Settings");
  await phone.getButton(/^Tank size/).scrollIntoViewIfNeeded();
  await captureScreen(page, "limited-settings");
  await phone.tap("Back");
  await phone.openTab("Support");
  await phone.tap("Contact us");
  await captureScreen(page, "limited-contact");
});

test("usage and automation", async ({ phone, page, server, household }) => {
  const path = `/heaters/${household.heater.id}`;
  const settings = { hasSolar: true, solarKw: 4.2, isStormReserveEnabled: true };
  await server.request("PATCH", path, settings, household.session.token);
  await server.request("POST", `/dev/adapters/${household.heater.adapterId}/draws`, {
    volumeL: 42,
  });
  await server.moveClockTo("18:00");
  await phone.openTab("Usage");
  await phone.getText("about 42 L").waitFor();
  await captureScreen(page, "limited-usage");
  await phone.openTab("Automation");
  await phone.getText("Confirmed by the heater").waitFor();
  await captureScreen(page, "limited-automation");
  await phone.getText("no storm is forecast").scrollIntoViewIfNeeded();
  await captureScreen(page, "limited-storm-reserve");
  await server.moveClockTo("12:00");
  await phone.openTab("Usage");
  await phone.tap(/^Heating record/);
  await phone.getText("Night heating").waitFor();
  await captureScreen(page, "limited-heating-record");
});

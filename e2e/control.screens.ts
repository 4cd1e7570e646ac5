import { captureScreen } from "./support/capture";
import { addReservation, getLocalDate, saveAwayPeriod } from "./support/control";
import { pickDate, pickTime, togglePicker } from "./support/date-time-field";
import { test } from "./support/fixtures";

test.beforeEach(async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.getText("Updated just now").waitFor();
});

test("reservation states", async ({ phone, page, context, server, household }) => {
  await phone.tap("Reserve");
  await captureScreen(page, "reservations-empty");
  await phone.tap("Add a reservation");
  await captureScreen(page, "reservation-form");
  await pickTime(phone, "Ready at", "12:30");
  await togglePicker(phone, "Ready at");
  await captureScreen(page, "reservation-picker");
  await phone.tap("Back");
  await captureScreen(page, "reservation-discard");
  await phone.tap("Discard");
  await addReservation(household);
  await addReservation(household, { readyAt: "06:45", repeatDaily: false, enabled: false });
  await captureScreen(page, "reservations-list");
  await addReservation(household, { readyAt: "13:00", tempC: 45 });
  await household.changeAdapter({ tankRemainingL: 40 });
  await server.moveClockTo("12:45");
  await captureScreen(page, "reservations-full");
  await phone.tap(/^13:00/);
  await phone.tap("Save reservation");
  await captureScreen(page, "reservation-scald");
  await phone.tap("Go back");
  await phone.tap("Back");
  await context.setOffline(true);
  await captureScreen(page, "reservations-phone-offline");
});

test("away form states", async ({ phone, page, server }) => {
  await phone.tap("Away stop");
  await captureScreen(page, "away-form");
  await pickDate(phone, "Returning", await getLocalDate(server, 20));
  await togglePicker(phone, "Returning");
  await captureScreen(page, "away-too-long");
  await togglePicker(phone, "Returning");
  await pickDate(phone, "Returning", await getLocalDate(server, 8));
  await phone.tap("Save away stop");
  await captureScreen(page, "away-scheduled");
});

test("away period states", async ({ phone, page, server, household }) => {
  await addReservation(household);
  await household.changeAdapter({ isConnected: false });
  await saveAwayPeriod(server, household, 0, 7);
  await phone.tap("Away stop");
  await captureScreen(page, "away-waiting");
  await household.changeAdapter({ isConnected: true, refusalCode: "heaterFault" });
  await phone.getText("Couldn't stop heating").waitFor();
  await captureScreen(page, "away-failed");
  await household.changeAdapter({ refusalCode: null });
  await phone.tap("Try again");
  await phone.getText("Heating is stopped").waitFor();
  await server.advanceClock(2 * 86_400);
  await captureScreen(page, "away-active");
  await phone.tap("Back");
  await captureScreen(page, "home-away");
});

test("heating and activity states", async ({ phone, page, server, household }) => {
  await phone.tap("Activity");
  await captureScreen(page, "activity-empty");
  await phone.tap("Back");
  await phone.tap(/^Heating, /);
  await page.getByRole("radio", { name: /^High/ }).click();
  await captureScreen(page, "heating-mode");
  await phone.tap("Change to High");
  await phone.getButton("Heating, High · idle").waitFor();
  await phone.tap("Extra heating");
  await captureScreen(page, "extra-heating");
  await household.changeAdapter({ refusalCode: "heaterFault" });
  await phone.tap("Heat 100 L now");
  await phone.getText("it has a fault").waitFor();
  await household.changeAdapter({ tankRemainingL: 460, isAcknowledging: false });
  await captureScreen(page, "extra-heating-full");
  await phone.tap("OK");
  await addReservation(household);
  await server.moveClockTo("20:45");
  await server.moveClockTo("08:00");
  await phone.tap("Fill bath");
  await phone.tap("Reheat bath");
  await captureScreen(page, "bath-reheat");
  await phone.tap("Reheat now");
  await phone.tap("Close");
  await phone.tap("Activity");
  await captureScreen(page, "activity");
});

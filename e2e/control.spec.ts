import { addReservation, getLocalDate, saveAwayPeriod } from "./support/control";
import { pickDate, pickTime } from "./support/date-time-field";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.getText("Updated just now").waitFor();
});

test("acceptance check 6: a fourth reservation is blocked with a limit message", async ({
  phone,
  household,
}) => {
  for (const readyAt of ["06:45", "19:00"]) await addReservation(household, { readyAt });
  await phone.tap("Reserve");
  await phone.tap("Add a reservation");
  // Another phone adds the third while this form is open.
  await addReservation(household, { readyAt: "22:00" });
  await phone.tap("Save reservation");
  await expect(phone.page.getByRole("alert")).toContainText("You can have up to 3 reservations");
  await phone.tap("Back");
  await expect(phone.getText("You can have up to 3 reservations")).toBeVisible();
  await expect(phone.getButton("Add a reservation")).toBeDisabled();
  expect((await household.request("GET", "reservations")).items).toHaveLength(3);
});

test("acceptance check 7: an away stop from the 1st to the 20th exceeds 14 days", async ({
  phone,
  server,
  household,
}) => {
  const month = (await getLocalDate(server, 32)).slice(0, 7);
  const dates = { start: `${month}-01`, end: `${month}-20` };
  await phone.tap("Away stop");
  await pickDate(phone, "Leaving", dates.start);
  await pickDate(phone, "Returning", dates.end);
  await phone.tap("Save away stop");
  await expect(phone.getText("can't be longer than 14 days")).toBeVisible();
  await expect(household.request("PUT", "away-period", dates)).rejects.toThrow("awayTooLong");
  expect((await household.request("GET", "away-period")).period).toBeNull();
});

test("a reservation made in the app fills the bath by its time", async ({ phone, server }) => {
  await phone.tap("Reserve");
  await phone.tap("Add a reservation");
  await pickTime(phone, "Ready at", "13:30");
  await phone.tap("Save reservation");
  await phone.getText("Next: 13:30 today").waitFor();
  await phone.tap("Back");
  await expect(phone.getButton("Next bath, Today 13:30")).toBeVisible();
  await server.moveClockTo("13:15");
  await phone.getButton("Stop filling").waitFor();
  await server.moveClockTo("13:31");
  await expect(phone.getText("Keeping warm")).toBeVisible();
  await phone.tap("Activity");
  await expect(phone.getText("13:15 · Reservation")).toBeVisible();
});

test("an away stop pauses heating and reservations until it is cancelled", async ({
  phone,
  server,
  household,
}) => {
  await addReservation(household);
  await phone.tap("Away stop");
  await pickDate(phone, "Leaving", await getLocalDate(server));
  await phone.tap("Save away stop");
  await phone.getText("Heating is stopped").waitFor();
  await phone.tap("Back");
  await expect(phone.getButton("Next bath, Paused")).toBeVisible();
  await phone.tap(/^Heating is stopped/);
  await phone.tap("Cancel away stop");
  await phone.tap("End away stop");
  await phone.getButton("Save away stop").waitFor();
  await phone.tap("Back");
  await expect(phone.getButton("Next bath, Today 21:00")).toBeVisible();
  await expect(phone.getButton("Heating, Medium · idle")).toBeVisible();
});

test("an acknowledged away stop that keeps heating is shown as failed", async ({
  phone,
  page,
  server,
  household,
}) => {
  await household.changeAdapter({ isApplyingCommands: false });
  await saveAwayPeriod(server, household, 0, 3);
  await expect
    .poll(async () => (await household.request("GET", "commands")).items[0].state)
    .toBe("accepted");
  await server.advanceClock(61);
  await expect(phone.getText("Couldn't stop heating")).toBeVisible();
  await expect(page.getByText("Heating is stopped")).toHaveCount(0);
});

test("extra heating and a new mode reach the heater", async ({ phone, page }) => {
  await phone.tap(/^Heating, /);
  await page.getByRole("radio", { name: /^High/ }).click();
  await phone.tap("Change to High");
  await expect(phone.getButton("Heating, High · idle")).toBeVisible();
  await phone.tap("Extra heating");
  await phone.tap("Heat 100 L now");
  await expect(phone.getButton("Heating, Extra heating")).toBeVisible();
});

test("a reheated bath returns to keeping warm", async ({ phone, server, household }) => {
  await household.changeAdapter({ bathState: "keepingWarm" });
  await phone.tap("Bath controls");
  await phone.tap("Reheat bath");
  await phone.tap("Reheat now");
  await phone.getText("Your bath is reheating").waitFor();
  await server.advanceClock(11 * 60);
  await expect(phone.getText("Your bath is ready")).toBeVisible();
});

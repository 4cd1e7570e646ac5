import { screen } from "@testing-library/react-native";
import { createAwayPeriod, VIEW_ONLY_HEATER } from "@/__tests__/support/control-fixtures";
import { pickValue, TestDateTimePicker } from "@/__tests__/support/date-time-field";
import { createCommand, createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";

const PATH = `${HEATER_PATH}/away-period`;
const STOPPED = { heatingState: "stoppedAway" };

async function openAway(period, status = {}, options = {}) {
  const app = await renderApp({
    services: { DateTimePicker: TestDateTimePicker },
    status: createStatus(status),
    replies: {
      [`GET ${PATH}`]: { period },
      [`PUT ${PATH}`]: { period },
      [`DELETE ${PATH}`]: { period },
      [`POST ${PATH}/retry`]: { period },
    },
    ...options,
  });
  await pressButton(period ? /Away Sat 9 Jan/ : "Away stop");
  return app;
}

test.each([
  ["2027-01-10", "2027-01-12", "That day has passed. Choose today or later."],
  ["2027-01-13", "2027-01-12", "Your return can't be before you leave."],
  ["2027-01-12", "2027-01-27", "An away stop can't be longer than 14 days."],
])("%s to %s is refused before any request", async (start, end, expectedMessage) => {
  const { server } = await openAway(null);
  await pickValue("Leaving", start);
  await pickValue("Returning", end);
  await pressButton("Save away stop");
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.listBodies(`PUT ${PATH}`)).toEqual([]);
});

test("a start after the return moves the return", async () => {
  const { server } = await openAway(null);
  await pickValue("Leaving", "2027-02-01");
  await pressButton("Save away stop");
  await screen.findByText("Away stop saved");
  expect(server.listBodies(`PUT ${PATH}`)).toEqual([{ start: "2027-02-01", end: "2027-02-01" }]);
});

test("an active period counts the days until the return", async () => {
  await openAway(createAwayPeriod(), STOPPED);
  expect(screen.getByText(/^5\s+days left$/)).toBeOnTheScreen();
  expect(screen.getByText("Heating is stopped")).toBeOnTheScreen();
});

test("the screen stops saying that heating is stopped when the status does", async () => {
  const { emitStatus } = await openAway(createAwayPeriod(), STOPPED);
  await emitStatus({ heatingState: "heating" });
  expect(screen.queryByText("Heating is stopped")).toBeNull();
  expect(screen.getByText("Heating may be on")).toBeOnTheScreen();
});

test("a stop that the heater ignored shows the failure and can be sent again", async () => {
  const command = createCommand({ type: "awayStop", state: "failed", failReason: "notConfirmed" });
  const { server } = await openAway(createAwayPeriod({ state: "stopFailed", command }));
  expect(screen.getByText(/hasn't shown the change/)).toBeOnTheScreen();
  await pressButton("Try again");
  expect(server.listBodies(`POST ${PATH}/retry`)).toHaveLength(1);
});

test.each([
  ["stopping", /told to stop as soon as it reconnects/],
  ["resuming", /told to restart as soon as it reconnects/],
])("%s with an offline heater says that it waits", async (state, expectedMessage) => {
  await openAway(createAwayPeriod({ state }), { online: false });
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("cancelling takes a confirmation", async () => {
  const { server } = await openAway(createAwayPeriod(), STOPPED);
  await pressButton("Cancel away stop");
  expect(server.listBodies(`DELETE ${PATH}`)).toEqual([]);
  await pressButton("End away stop");
  expect(await screen.findByText("Away stop cancelled")).toBeOnTheScreen();
});

test("a watcher who cannot operate has only the back button", async () => {
  await openAway(createAwayPeriod(), STOPPED, { heater: VIEW_ONLY_HEATER });
  expect(screen.getByRole("button")).toHaveAccessibleName("Back");
});

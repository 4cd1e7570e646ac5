import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createReservation,
  LIMITED_HEATER,
  VIEW_ONLY_HEATER,
} from "@/__tests__/support/control-fixtures";
import { pickValue, TestDateTimePicker } from "@/__tests__/support/date-time-field";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";

const ADD_ROUTE = `POST ${HEATER_PATH}/reservations`;
const UPDATE_ROUTE = `PUT ${HEATER_PATH}/reservations/reservation-1`;
const DELETE_ROUTE = `DELETE ${HEATER_PATH}/reservations/reservation-1`;

async function openList(initialItems = [], { replies = {}, ...options } = {}) {
  let items = initialItems;
  function storeReservation({ body }) {
    items = [createReservation(body)];
    return items[0];
  }
  const app = await renderApp({
    services: { DateTimePicker: TestDateTimePicker },
    replies: {
      [`GET ${HEATER_PATH}/reservations`]: () => ({ items }),
      [ADD_ROUTE]: storeReservation,
      [UPDATE_ROUTE]: storeReservation,
      [DELETE_ROUTE]: () => {
        items = [];
      },
      ...replies,
    },
    ...options,
  });
  await pressButton(/^Next bath/);
  return app;
}

async function openNewForm(options) {
  const app = await openList([], options);
  await pressButton("Add a reservation");
  return app;
}

async function pressSwitch() {
  const toggle = await screen.findByRole("switch", { name: "21:00 reservation" });
  await act(async () => fireEvent.press(toggle));
}

test("a saved reservation appears in the list", async () => {
  await openNewForm();
  await pickValue("Ready at", "19:45");
  await pressButton("Save reservation");
  expect(await screen.findByRole("switch", { name: "19:45 reservation" })).toBeChecked();
});

test("an off-step time is refused before any request", async () => {
  const { server } = await openNewForm();
  await pickValue("Ready at", "21:10");
  await pressButton("Save reservation");
  expect(await screen.findByText(/15-minute steps/)).toBeOnTheScreen();
  expect(server.listBodies(ADD_ROUTE)).toEqual([]);
});

test.each([
  ["12:30", 1],
  ["12:45", 0],
  ["11:45", 0],
])("at noon, %s shows %d late warnings", async (time, expectedCount) => {
  await openNewForm();
  await pickValue("Ready at", time);
  expect(screen.queryAllByText(/the bath may be late/)).toHaveLength(expectedCount);
});

test("editing a reservation whose fill was just sent previews tomorrow's bath", async () => {
  await openList([
    createReservation({ readyAt: "12:15", lastSentReadyAt: "2027-01-11T03:15:00Z" }),
  ]);
  await pressButton(/^12:15/);
  expect(await screen.findByText(/^Ready at 12:15 tomorrow/)).toBeOnTheScreen();
});

test("44 °C is saved only after the scald confirmation", async () => {
  const { server } = await openNewForm();
  for (let count = 0; count < 3; count++) await pressButton("Warmer");
  await pressButton("Save reservation");
  expect(server.listBodies(ADD_ROUTE)).toEqual([]);
  await pressButton("Reserve anyway");
  expect(server.listBodies(ADD_ROUTE)).toMatchObject([{ tempC: 44 }]);
});

test("turning on a scalding reservation asks first", async () => {
  const { server } = await openList([createReservation({ tempC: 45, enabled: false })]);
  await pressSwitch();
  expect(screen.getByText("45 °C can scald")).toBeOnTheScreen();
  expect(server.listBodies(UPDATE_ROUTE)).toEqual([]);
});

test("a refusal by the server keeps the chosen time", async () => {
  await openNewForm({ replies: { [ADD_ROUTE]: new ApiError("reservationLimitReached", "3") } });
  await pickValue("Ready at", "19:45");
  await pressButton("Save reservation");
  expect(await screen.findByText(/up to 3 reservations/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Ready at, 19:45" })).toBeOnTheScreen();
});

test("going back with changes asks before discarding them", async () => {
  await openNewForm();
  await pickValue("Ready at", "19:45");
  await pressButton("Back");
  await pressButton("Discard");
  expect(screen.queryByText("New reservation")).toBeNull();
});

test("a switch stays on when saving fails", async () => {
  const replies = { [UPDATE_ROUTE]: new ApiError("serverError", "500") };
  await openList([createReservation()], { replies });
  await pressSwitch();
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole("switch")).toBeChecked();
});

test("a confirmed deletion returns to the empty list", async () => {
  await openList([createReservation()]);
  await pressButton(/^21:00/);
  await pressButton("Delete reservation");
  await pressButton("Delete");
  expect(await screen.findByText("No reservations yet")).toBeOnTheScreen();
});

test("a recent skip shows its reason", async () => {
  const lastSkip = { readyAt: "2027-01-10T12:00:00Z", reason: "notEnoughHotWater" };
  await openList([createReservation({ lastSkip })]);
  expect(
    await screen.findByText("Yesterday 21:00: skipped, not enough hot water"),
  ).toBeOnTheScreen();
});

test("a limited heater's reservation names no temperature or level", async () => {
  await openList([createReservation()], { heater: LIMITED_HEATER });
  expect(await screen.findByText("Every day")).toBeOnTheScreen();
});

test("a watcher who cannot operate has only the back button", async () => {
  await openList([createReservation()], { heater: VIEW_ONLY_HEATER });
  await screen.findByText("On");
  expect(screen.getByRole(/button|switch/)).toHaveAccessibleName("Back");
});

import { act, screen } from "@testing-library/react-native";
import { createReservation, VIEW_ONLY_HEATER } from "@/__tests__/support/control-fixtures";
import { createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, renderApp } from "@/__tests__/support/render-app";

async function renderHome(options) {
  const app = await renderApp(options);
  await screen.findByText("Updated just now");
  return app;
}

test("a status event updates the gauge", async () => {
  const { emitStatus } = await renderHome();
  await emitStatus({ tankRemainingL: 230 });
  expect(screen.getByLabelText(/^Hot water: 50%/)).toBeOnTheScreen();
});

test("an older status does not replace a newer one", async () => {
  const { server, emitStatus } = await renderHome();
  await emitStatus({ tankRemainingL: 230 });
  await act(async () => server.socketHandlers.onStatus(createStatus()));
  expect(screen.getByText("230 of 460 L")).toBeOnTheScreen();
});

test("a missing tank reading shows Unknown", async () => {
  await renderHome({ status: createStatus({ tankRemainingL: null }) });
  expect(screen.getByLabelText(/^Hot water: Unknown/)).toBeOnTheScreen();
});

test("a fault shows its code", async () => {
  await renderHome({ status: createStatus({ errorCode: "U22" }) });
  expect(screen.getByText("Heater fault U22")).toBeOnTheScreen();
});

test("an offline heater disables Fill bath", async () => {
  const { emitStatus } = await renderHome();
  await emitStatus({ online: false });
  expect(screen.getByRole("button", { name: "Fill bath" })).toBeDisabled();
});

test.each([
  ["None set", []],
  ["Paused", [{ isPaused: true }]],
  ["Today 21:00", [{ nextReadyAt: "2027-01-11T21:45:00Z" }, {}, { nextReadyAt: null }]],
])("the next bath is %s for reservations %j", async (expectedText, overrides) => {
  const items = overrides.map((item) => createReservation(item));
  await renderHome({ replies: { [`GET ${HEATER_PATH}/reservations`]: { items } } });
  expect(await screen.findByLabelText(`Next bath, ${expectedText}`)).toBeOnTheScreen();
});

test("an offline heater can still be reserved", async () => {
  const { emitStatus } = await renderHome();
  await emitStatus({ online: false });
  expect(screen.getByRole("button", { name: "Reserve" })).toBeEnabled();
});

test("a watcher who cannot operate sees no control", async () => {
  await renderHome({ heater: VIEW_ONLY_HEATER });
  const name = /Fill bath|Reserve|Extra heating|Away stop|^Heating/;
  expect(screen.queryAllByRole("button", { name })).toEqual([]);
});

test("the bath count is an estimate without a tank temperature", async () => {
  await renderHome({ status: createStatus({ tankTempC: null }) });
  expect(screen.getByText("Hot water for about 2 baths")).toBeOnTheScreen();
});

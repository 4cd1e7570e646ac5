import { act, fireEvent, screen } from "@testing-library/react-native";
import { createHeater, createStatus } from "@/__tests__/support/fixtures";
import {
  HEATER_PATH,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from "@/__tests__/support/render-app";

const PATCH_ROUTE = `PATCH ${HEATER_PATH}`;
const SOLAR_ON = { hasSolar: true, solarKw: 4.2 };
const STORM_ON = { isStormReserveEnabled: true };
const CHECK_STATE = {
  isForecastConfigured: true,
  isPausedForAway: false,
  nextCheckAt: "2027-01-11T09:00:00Z",
  date: "2027-01-12",
};
const SHIFTED_PLAN = {
  ...CHECK_STATE,
  outcome: "shifted",
  forecastSolarWm2: 650,
  cloudPct: 20,
  hourlySolarWm2: Array.from({ length: 24 }, (_, hour) => (hour === 12 ? 800 : 600)),
  plannedShiftMinutes: 65,
  startTime: "11:00",
  appliedAt: "2027-01-11T03:00:00Z",
  isDeliveryPending: false,
  isAwaitingForecast: false,
};
const NO_SHIFT = { plannedShiftMinutes: 0, startTime: null, appliedAt: null };
const CALM_RESERVE = {
  ...CHECK_STATE,
  maxGustKmh: 24,
  precipitationMm: 0,
  isStormForecast: false,
  phase: null,
  previousMode: null,
  endsAt: null,
  stormGustKmh: 90,
  stormPrecipitationMm: 100,
};
const STORM = { isStormForecast: true, previousMode: "medium", endsAt: "2027-01-11T22:00:00Z" };

async function renderAutomation({ heater = {}, status = {}, plan = {}, reserve = {} }) {
  const app = await renderApp({
    heater: createHeater(heater),
    status: createStatus(status),
    replies: {
      [`GET ${HEATER_PATH}/solar-plan`]: { ...SHIFTED_PLAN, ...plan },
      [`GET ${HEATER_PATH}/storm-reserve`]: { ...CALM_RESERVE, ...reserve },
      [PATCH_ROUTE]: ({ body }) => createHeater({ ...heater, ...body }),
    },
  });
  await openTab("Automation");
  return app;
}

async function pressSwitch(name) {
  const toggle = await screen.findByRole("switch", { name });
  await act(async () => fireEvent.press(toggle));
}

test.each([
  ["applied", {}, "Tomorrow, heating moves to 11:00 – 12:05"],
  ["before 18:00", { date: null, outcome: null }, "Next forecast check: 18:00 today"],
  ["cloudy", { ...NO_SHIFT, outcome: "cloudy", cloudPct: 85 }, "Too cloudy · 85% cloud"],
  ["weak", { ...NO_SHIFT, outcome: "weakSun", forecastSolarWm2: 399.6 }, "Sun too weak · 399 W/m²"],
  ["unavailable", { outcome: "forecastUnavailable" }, "The previous schedule is kept."],
  ["being retried", { isAwaitingForecast: true }, "Forecast unavailable"],
  ["paused", { isPausedForAway: true }, "Paused while you're away"],
  ["not configured", { isForecastConfigured: false }, "No forecast service"],
  ["being sent", { appliedAt: null, isDeliveryPending: true }, "Not yet applied"],
  ["never confirmed", { appliedAt: null }, /didn't confirm this plan/],
])("a solar plan that is %s says so", async (_state, plan, expectedText) => {
  await renderAutomation({ heater: SOLAR_ON, plan });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["calm", {}, "Tomorrow, no storm is forecast"],
  ["without a forecast", { maxGustKmh: null, precipitationMm: null }, "Forecast unavailable"],
  ["pending", { ...STORM, phase: "pending" }, /^Waiting for the heater to confirm a full tank/],
  ["filling", { ...STORM, phase: "filling" }, /by 07:00 tomorrow. It then returns to Medium/],
])("a storm reserve that is %s says so", async (_state, reserve, expectedText) => {
  await renderAutomation({ heater: STORM_ON, status: { heatingMode: "max" }, reserve });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["calm", {}, "Solar heating"],
  ["filling", { ...STORM, phase: "filling" }, "Storm reserve"],
])("the first card depends on a storm reserve that is %s", async (_state, reserve, expected) => {
  await renderAutomation({ heater: STORM_ON, reserve });
  await screen.findByText(/storm is forecast$/);
  const [firstTitle] = screen.getAllByRole("heading", { name: /^(Solar heating|Storm reserve)$/ });
  expect(firstTitle).toHaveTextContent(expected);
});

test("a storm reserve does not promise a full tank after someone lowers the mode", async () => {
  await renderAutomation({ heater: STORM_ON, reserve: { ...STORM, phase: "filling" } });
  expect(await screen.findByText(/^Someone changed heating to Medium/)).toBeOnTheScreen();
});

test("a storm reserve that is off still shows a mode that is not restored yet", async () => {
  await renderAutomation({ reserve: { ...STORM, phase: "restoring" } });
  expect(await screen.findByText(/^Heating returns to Medium/)).toBeOnTheScreen();
});

test("a heater without modes shows only the start of its shift", async () => {
  await renderAutomation({ heater: { ...SOLAR_ON, capabilities: ["shiftHeating"] } });
  expect(await screen.findByText("Tomorrow, daytime heating starts at 11:00")).toBeOnTheScreen();
});

test("solar that is off says when the heater still holds a shift", async () => {
  const solarShift = { date: "2027-01-12", startTime: "11:00", plannedShiftMinutes: 60 };
  await renderAutomation({ status: { solarShift } });
  expect(await screen.findByText(/daytime heating is cancelled/)).toBeOnTheScreen();
});

test("a member without a home location is told to ask the owner", async () => {
  const permissions = ["view", "operate", "configure"];
  await renderAutomation({ heater: { ...SOLAR_ON, hasHomeLocation: false, permissions } });
  expect(await screen.findByText("Home location needed")).toBeOnTheScreen();
  expect(screen.getByText("Ask the heater's owner to set the home location.")).toBeOnTheScreen();
});

test("a watcher sees the plan without its switches", async () => {
  await renderAutomation({ heater: { ...SOLAR_ON, permissions: ["view"] } });
  await screen.findByText("Confirmed by the heater");
  expect(screen.queryByRole("switch", { name: /Solar heating|Storm reserve/ })).toBeNull();
});

test("turning solar on asks for the panel size and accepts a decimal comma", async () => {
  const { server } = await renderAutomation({});
  await pressSwitch("Solar heating");
  await typeText("Total capacity in kilowatts", "４,２");
  await pressButton("Turn on solar heating");
  expect(server.listBodies(PATCH_ROUTE)).toEqual([SOLAR_ON]);
});

test("a panel size out of range is refused beside its field", async () => {
  const { server } = await renderAutomation({ heater: SOLAR_ON });
  await pressButton("Change panel size");
  await typeText("Total capacity in kilowatts", "4200");
  await pressButton("Save");
  expect(await screen.findByText("Enter a size from 0.5 to 50 kW.")).toBeOnTheScreen();
  expect(server.listBodies(PATCH_ROUTE)).toEqual([]);
});

test("a switch whose save fails stays off and says why", async () => {
  const { server } = await renderAutomation({});
  delete server.replies[PATCH_ROUTE];
  await pressSwitch("Storm reserve");
  expect(await screen.findAllByText(/^Couldn't reach Hotwell/)).not.toEqual([]);
  expect(screen.getByRole("switch", { name: "Storm reserve" })).not.toBeChecked();
});

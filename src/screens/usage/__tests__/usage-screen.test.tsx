import { act, fireEvent, screen } from "@testing-library/react-native";
import { createHeater } from "@/__tests__/support/fixtures";
import { HEATER_PATH, openTab, pressButton, renderApp } from "@/__tests__/support/render-app";
import { createHeatingRun, createUsage, GAP_DAY } from "@/__tests__/support/usage-fixtures";

const USAGE_ROUTE = `GET ${HEATER_PATH}/usage`;
const SPECIAL_DAYS = { "2027-01-05": GAP_DAY, "2027-01-06": { isAway: true, hotWaterL: 0 } };

async function renderUsage({ replies = {}, ...options } = {}) {
  const replyWithUsage = ({ query }) => createUsage(query, SPECIAL_DAYS);
  const app = await renderApp({
    replies: { [USAGE_ROUTE]: replyWithUsage, ...replies },
    ...options,
  });
  await openTab("Usage");
  return app;
}

async function pressRadio(name) {
  const radio = await screen.findByRole("radio", { name });
  await act(async () => fireEvent.press(radio));
}

test("opens on this week, compared with the usual", async () => {
  await renderUsage();
  expect(await screen.findByText("20% less than usual")).toBeOnTheScreen();
  expect(screen.getByText("11 – 17 January")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
  expect(screen.getByRole("radio", { name: /^Tuesday 12 January/ })).toBeDisabled();
});

test("a gap has no data, and an away day has 0 L", async () => {
  await renderUsage();
  await pressButton("Previous week");
  await pressRadio("Tuesday 5 January: No data");
  expect(screen.getByText(/its use is unknown/)).toBeOnTheScreen();
  await pressRadio(/^Wednesday 6 January: 0 L.*Away$/);
  expect(screen.getByText(/^An away day/)).toBeOnTheScreen();
});

test("the day chart shows the selected day by hour", async () => {
  await renderUsage();
  await pressButton("Previous week");
  await pressRadio(/^Saturday 9 January/);
  await pressRadio("Day");
  await pressRadio(/^20:00 – 21:00/);
  expect(screen.getByText("Saturday 9 January")).toBeOnTheScreen();
  expect(screen.getByText("74 L · 0 min")).toBeOnTheScreen();
});

test("there is no period before the history", async () => {
  await renderUsage();
  await pressRadio("Month");
  await screen.findByRole("radio", { name: /^Sunday 31 January/ });
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("litres are an estimate when the heater has no meter", async () => {
  await renderUsage({ heater: createHeater({ capabilities: ["fillBath"] }) });
  expect(await screen.findByText("Hot water used, estimate")).toBeOnTheScreen();
  expect(screen.getByText("about 200 L · 1 h 50 min")).toBeOnTheScreen();
});

test("a new heater shows the empty state", async () => {
  const replyWithoutHistory = ({ query }) => ({ ...createUsage(query), hasHistory: false });
  await renderUsage({ replies: { [USAGE_ROUTE]: replyWithoutHistory } });
  expect(await screen.findByText("History appears after the first day.")).toBeOnTheScreen();
});

test("the export has a row a day, empty cells for a gap and no formula", async () => {
  const shareFile = jest.fn();
  await renderUsage({ heater: createHeater({ name: "=Home" }), services: { shareFile } });
  await pressButton("Export usage");
  await pressButton("Share the file");
  const [{ name, content }] = shareFile.mock.calls[0];
  const rows = content.trim().split("\r\n");
  expect(name).toBe("hotwell-usage-2027-01-01-to-2027-01-11.csv");
  expect(rows).toHaveLength(11);
  expect(rows[1]).toBe("2027-01-02,'=Home,200,1,110,05:00,06:50,0,");
  expect(rows[4]).toBe("2027-01-05,'=Home,,,,,,24,");
});

test("a failed export says so", async () => {
  await renderUsage({ services: { shareFile: jest.fn().mockRejectedValue(new Error("ENOSPC")) } });
  await pressButton("Export usage");
  await pressButton("Share the file");
  expect(await screen.findByText(/^Couldn't share the file/)).toBeOnTheScreen();
});

test("the heating record shows an unfinished run without a duration", async () => {
  const run = createHeatingRun("2027-01-10", { kind: "extra", endTime: null, minutes: null });
  const page = { items: [run], nextCursor: null };
  await renderUsage({ replies: { [`GET ${HEATER_PATH}/heating-runs`]: page } });
  await pressButton(/^Heating record/);
  expect(await screen.findByText("Extra heating · no end reported yet")).toBeOnTheScreen();
});

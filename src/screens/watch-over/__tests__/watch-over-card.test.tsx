import { act, fireEvent, screen } from "@testing-library/react-native";
import { createHeater, USER } from "@/__tests__/support/fixtures";
import { HEATER_PATH, openTab, pressButton, renderApp } from "@/__tests__/support/render-app";
import { createUsage } from "@/__tests__/support/usage-fixtures";
import { ApiError } from "@/domain/api-error";

const PATH = `${HEATER_PATH}/watch-setting`;
const MEMBERS = [
  { userId: USER.id, displayName: "Aiko", channel: "push" },
  { userId: "user-2", displayName: "Ren", channel: "email" },
];
const CHECK = {
  scheduledAt: "2027-01-10T11:00:00Z",
  date: "2027-01-10",
  result: "notUsed",
  lastUseAt: "2027-01-09T10:30:00Z",
  isAway: false,
  isLate: true,
};
const ENABLED = {
  enabled: true,
  time: "20:00",
  recipients: ["user-2"],
  nextCheckAt: "2027-01-11T11:00:00Z",
  members: MEMBERS,
  checks: [CHECK],
};
const DISABLED = { ...ENABLED, enabled: false, recipients: [], nextCheckAt: null, checks: [] };

async function renderCard(setting, { replies = {}, ...options } = {}) {
  const app = await renderApp({ replies: { [`GET ${PATH}`]: setting, ...replies }, ...options });
  await openTab("Automation");
  await screen.findByText("Watch-over");
  return app;
}

async function pressSwitch(name) {
  const toggle = await screen.findByRole("switch", { name });
  await act(async () => fireEvent.press(toggle));
}

test("shows the latest result and how each recipient is reached", async () => {
  await renderCard(ENABLED);
  expect(screen.getByText("20:00 · 1 recipient")).toBeOnTheScreen();
  expect(
    screen.getByText("Yesterday 20:00 · sent late Last used at 19:30 on Sat 9 Jan"),
  ).toBeOnTheScreen();
  expect(screen.getByText("By e-mail")).toBeOnTheScreen();
});

test("a result opens Usage for its day", async () => {
  const replies = { [`GET ${HEATER_PATH}/usage`]: ({ query }) => createUsage(query) };
  await renderCard(ENABLED, { replies });
  await pressButton(/^No hot water used/);
  expect(await screen.findByText("Sunday 10 January")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Day" })).toBeChecked();
});

test("turning it on requires a recipient", async () => {
  const { server } = await renderCard(DISABLED, { replies: { [`PUT ${PATH}`]: ENABLED } });
  await pressSwitch("Watch-over");
  await pressButton("Turn on watch-over");
  expect(await screen.findByText(/^Choose at least one person/)).toBeOnTheScreen();
  await pressSwitch("Ren");
  await pressButton("Turn on watch-over");
  expect(server.listBodies(`PUT ${PATH}`)).toEqual([
    { enabled: true, time: "20:00", recipients: ["user-2"] },
  ]);
});

test("a failed save leaves the toggle on and says why", async () => {
  await renderCard(ENABLED, { replies: { [`PUT ${PATH}`]: new ApiError("forbidden", "", {}) } });
  await pressSwitch("Watch-over");
  expect(await screen.findByText(/^You don't have permission/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Watch-over" })).toBeChecked();
});

test("warns when nobody gets the report", async () => {
  await renderCard({ ...ENABLED, recipients: [] });
  expect(screen.getByText(/^Nobody gets the report now/)).toBeOnTheScreen();
});

test("a watcher can only add themselves", async () => {
  await renderCard(ENABLED, {
    heater: createHeater({ role: "watcher", canOperate: false, permissions: ["view"] }),
    replies: { [`PUT ${PATH}/recipients/me`]: { ...ENABLED, recipients: [USER.id, "user-2"] } },
  });
  expect(screen.queryByRole("switch", { name: "Watch-over" })).toBeNull();
  await pressSwitch("Send me the report");
  expect(await screen.findByText("Aiko (you)")).toBeOnTheScreen();
});

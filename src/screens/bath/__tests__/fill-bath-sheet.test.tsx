import { act, fireEvent, screen } from "@testing-library/react-native";
import { createCommand, createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";

const COMMAND_ROUTE = `POST ${HEATER_PATH}/commands`;

async function openSheet(statusOverrides = {}, buttonName = "Fill bath") {
  const app = await renderApp({
    status: createStatus(statusOverrides),
    replies: { [COMMAND_ROUTE]: ({ body }) => createCommand(body) },
  });
  await pressButton(buttonName);
  return { ...app, listSentCommands: () => app.server.listBodies(COMMAND_ROUTE) };
}

test("the bath is not shown as filling until a status says so", async () => {
  const { emitCommand, listSentCommands } = await openSheet();
  await pressButton("Fill at 41 °C");
  await emitCommand(createCommand({ ...listSentCommands()[0], state: "accepted" }));
  expect(await screen.findByRole("button", { name: "Accepted. Confirming…" })).toBeOnTheScreen();
  expect(screen.queryByText("Your bath is filling")).toBeNull();
});

test("a refusal by the heater shows its reason", async () => {
  const { emitCommand, listSentCommands } = await openSheet();
  await pressButton("Fill at 41 °C");
  await emitCommand(
    createCommand({ ...listSentCommands()[0], state: "failed", failReason: "valueRejected" }),
  );
  expect(await screen.findByText(/didn't accept that setting/)).toBeOnTheScreen();
});

test("44 °C sends nothing before the scald confirmation", async () => {
  const { listSentCommands } = await openSheet();
  for (let count = 0; count < 3; count++) await pressButton("Warmer");
  await pressButton("Fill at 44 °C");
  expect(screen.getByText("44 °C can scald")).toBeOnTheScreen();
  expect(listSentCommands()).toEqual([]);
});

test("the scald confirmation does not offer reheating", async () => {
  await openSheet();
  expect(screen.getByRole("button", { name: "Reheat bath" })).toBeOnTheScreen();
  for (let count = 0; count < 3; count++) await pressButton("Warmer");
  await pressButton("Fill at 44 °C");
  expect(screen.queryByRole("button", { name: "Reheat bath" })).toBeNull();
});

test("filling a full bath asks for confirmation", async () => {
  await openSheet({ bathState: "keepingWarm" }, "Bath controls");
  await pressButton("Fill again");
  await pressButton("Fill at 41 °C");
  expect(screen.getByText("The bath is already full")).toBeOnTheScreen();
});

test("a bath that needs more than remains shows a warning", async () => {
  await openSheet({ tankRemainingL: 65 });
  expect(screen.getByText(/needs more than the 65 L/)).toBeOnTheScreen();
});

test("the last temperature is remembered", async () => {
  const { container } = await openSheet();
  await pressButton("Cooler");
  await pressButton("Fill at 40 °C");
  expect(container.preferencesStore.getState().lastBath).toEqual({ tempC: 40, level: 6 });
});

test.each([40, 65, null])("tankRemainingL=%p offers extra heating", async (tankRemainingL) => {
  await openSheet({ tankRemainingL });
  await pressButton("Add extra heating");
  expect(screen.getByRole("button", { name: "Heat 100 L now" })).toBeOnTheScreen();
});

test("a fill that runs although it failed shows the reason with its progress", async () => {
  const { emitCommand, emitStatus, listSentCommands } = await openSheet();
  await pressButton("Fill at 41 °C");
  await emitStatus({ bathState: "filling" });
  await emitCommand(
    createCommand({ ...listSentCommands()[0], state: "failed", failReason: "valueRejected" }),
  );
  expect(await screen.findByText(/didn't accept that setting/)).toBeOnTheScreen();
  expect(screen.getByText("Your bath is filling")).toBeOnTheScreen();
});

test("losing the connection ends the wait for the heater", async () => {
  const { container } = await openSheet();
  await pressButton("Fill at 41 °C");
  await screen.findByRole("button", { name: "Waiting for the heater…" });
  await act(async () => container.liveStore.setState({ isPhoneOnline: false }));
  expect(await screen.findByText(/No answer from Hotwell/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { busy: true })).toBeNull();
});

test("a double tap on the scald confirmation sends one command", async () => {
  const { listSentCommands } = await openSheet();
  for (let count = 0; count < 3; count++) await pressButton("Warmer");
  await pressButton("Fill at 44 °C");
  const button = screen.getByRole("button", { name: "Fill anyway" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(listSentCommands()).toHaveLength(1);
});

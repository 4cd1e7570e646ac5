import { act, fireEvent, screen } from "@testing-library/react-native";
import { LIMITED_HEATER } from "@/__tests__/support/control-fixtures";
import { createCommand, createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";

import { ApiError } from "@/domain/api-error";

const COMMAND_ROUTE = `POST ${HEATER_PATH}/commands`;

async function openSheet(buttonName, status = {}, options = {}) {
  const app = await renderApp({
    status: createStatus(status),
    replies: { [COMMAND_ROUTE]: ({ body }) => createCommand(body) },
    ...options,
  });
  await pressButton(buttonName);
  return { ...app, listSentCommands: () => app.server.listBodies(COMMAND_ROUTE) };
}

async function chooseOption(name) {
  await act(async () => fireEvent.press(screen.getByRole("radio", { name })));
}

test("extra heating sends the chosen amount", async () => {
  const { listSentCommands } = await openSheet("Extra heating");
  await chooseOption("Large, +200 L, ~150 min");
  await pressButton("Heat 200 L now");
  expect(listSentCommands()).toMatchObject([{ type: "extraHeat", params: { amount: "large" } }]);
});

test("an amount is capped at the room in the tank", async () => {
  await openSheet("Extra heating", { tankRemainingL: 400 });
  expect(screen.getByRole("radio", { name: "Medium, +60 L, ~45 min" })).toBeChecked();
});

test("an unknown capacity caps nothing", async () => {
  await openSheet("Extra heating", { tankRemainingL: 460 }, { heater: LIMITED_HEATER });
  expect(screen.getByRole("button", { name: "Heat 100 L now" })).toBeEnabled();
});

test.each([
  [{ tankRemainingL: 460 }, /tank is already full/],
  [{ heatingState: "stoppedAway" }, /Cancel the away stop first/],
])("%j offers no amount and says why", async (status, expectedMessage) => {
  await openSheet("Extra heating", status);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

test("a clamped mode fails, and the sheet shows the heater's real mode", async () => {
  const { emitCommand, emitStatus, listSentCommands } = await openSheet(/^Heating, /);
  await chooseOption("Max, 100%, 460 L");
  await pressButton("Change to Max");
  await emitStatus({ heatingMode: "high" });
  await emitCommand(
    createCommand({ ...listSentCommands()[0], state: "failed", failReason: "valueRejected" }),
  );
  expect(await screen.findByText(/didn't accept that setting/)).toBeOnTheScreen();
  expect(screen.getByText("The heater is set to High")).toBeOnTheScreen();
});

test("a heater without modes points to the wall panel", async () => {
  await openSheet(/^Heating, /, { heatingMode: null }, { heater: LIMITED_HEATER });
  expect(screen.getByText(/Use the wall panel to change how much/)).toBeOnTheScreen();
});

test.each([
  ["unreachable", 1],
  ["tankFull", 2],
])("two tries that end with %s use %d command IDs", async (code, expectedCount) => {
  const replies = { [COMMAND_ROUTE]: new ApiError(code, "refused") };
  const { listSentCommands } = await openSheet("Extra heating", {}, { replies });
  for (let count = 0; count < 2; count++) {
    await pressButton("Heat 100 L now");
    await screen.findByText(/No answer from Hotwell|already full/);
  }
  const ids = listSentCommands().map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([2, expectedCount]);
});

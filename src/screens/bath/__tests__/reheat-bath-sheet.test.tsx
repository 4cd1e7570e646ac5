import { screen } from "@testing-library/react-native";
import { LIMITED_HEATER } from "@/__tests__/support/control-fixtures";
import { createCommand, createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";

const COMMAND_ROUTE = `POST ${HEATER_PATH}/commands`;

async function openSheet() {
  const app = await renderApp({ replies: { [COMMAND_ROUTE]: ({ body }) => createCommand(body) } });
  await pressButton("Fill bath");
  await pressButton("Reheat bath");
  return app;
}

test("a confirmed reheat shows its progress", async () => {
  const { server, emitStatus, emitCommand } = await openSheet();
  await pressButton("Reheat now");
  await emitStatus({ bathState: "reheating" });
  await emitCommand(createCommand({ ...server.listBodies(COMMAND_ROUTE)[0], state: "done" }));
  expect(await screen.findByText("Your bath is reheating")).toBeOnTheScreen();
});

test.each([
  [{ bathState: "filling" }, "The bath is already filling."],
  [{ bathState: "reheating" }, "The bath is already reheating."],
  [{ bathState: "error" }, /The heater has a fault/],
  [{ online: false }, /The heater is offline/],
])("%j refuses a reheat", async (status, expectedMessage) => {
  const { emitStatus } = await openSheet();
  await emitStatus(status);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Reheat now" })).toBeDisabled();
});

test("a heater that cannot reheat points to the wall panel", async () => {
  await renderApp({ heater: LIMITED_HEATER, status: createStatus({ bathState: "keepingWarm" }) });
  await pressButton("Bath controls");
  expect(screen.getByText("Use the wall panel to reheat the bath.")).toBeOnTheScreen();
});

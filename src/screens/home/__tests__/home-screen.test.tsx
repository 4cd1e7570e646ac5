import { act, screen } from "@testing-library/react-native";
import { createStatus } from "@/__tests__/support/fixtures";
import { renderApp } from "@/__tests__/support/render-app";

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

import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, waitFor } from "@testing-library/react-native";
import { FakeServer } from "@/__tests__/support/fake-server";
import { createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";
import { App } from "@/app";
import { createContainer } from "@/composition/container";
import { refreshInBackground } from "@/composition/heater-refresh";

/** Uses the app once and closes it, leaving its token and caches on the phone. */
async function runFirstLaunch() {
  const app = await renderApp();
  await screen.findByText("Updated just now");
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("hotwell.queries")).toContain("Maple Street"),
  );
  screen.unmount();
  return app;
}

function launchWithSilentNetwork(services) {
  const transport = new FakeServer({});
  transport.httpAdapter = () => new Promise(() => undefined);
  render(<App container={createContainer(services, transport)} />);
}

test("a warm start shows cached Home without waiting for the network", async () => {
  launchWithSilentNetwork((await runFirstLaunch()).container.services);
  expect(await screen.findByText("200 of 460 L")).toBeOnTheScreen();
});

test("cached readings do not enable commands", async () => {
  launchWithSilentNetwork((await runFirstLaunch()).container.services);
  expect(await screen.findByRole("button", { name: "Fill bath" })).toBeDisabled();
});

test("a background launch refreshes the cached status", async () => {
  const { container, server } = await runFirstLaunch();
  server.replies[`GET ${HEATER_PATH}/status`] = createStatus({ tankRemainingL: 230, version: 2 });
  await refreshInBackground(createContainer(container.services, server));
  launchWithSilentNetwork(container.services);
  expect(await screen.findByText("230 of 460 L")).toBeOnTheScreen();
});

test("a rendering error shows a page from which the app restarts", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { emitStatus } = await renderApp();
  await screen.findByText("Updated just now");
  await emitStatus({ online: false, reportedAt: "not a date" });
  await pressButton("Restart");
  expect(await screen.findByText("Updated just now")).toBeOnTheScreen();
  consoleError.mockRestore();
});

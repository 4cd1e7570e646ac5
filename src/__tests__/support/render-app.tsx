import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { FakeServer } from "@/__tests__/support/fake-server";
import { createHeater, createStatus, USER } from "@/__tests__/support/fixtures";
import { createTestServices } from "@/__tests__/support/test-services";
import { App } from "@/app";
import { createContainer } from "@/composition/container";

export const SESSION = { token: "token-1", user: USER };
export const HEATER_PATH = "/heaters/heater-1";

/** Renders the whole app against a FakeServer. `heater: null` gives a user without one. */
export async function renderApp({
  isSignedIn = true,
  heater = createHeater(),
  status = createStatus(),
  replies = {},
  services = {},
} = {}) {
  const server = new FakeServer({
    "POST /auth/refresh": SESSION,
    "GET /heaters": { items: heater ? [heater] : [] },
    [`GET ${HEATER_PATH}/status`]: status,
    [`GET ${HEATER_PATH}/commands`]: { items: [] },
    ...replies,
  });
  const container = createContainer(createTestServices(services), server);
  await container.session.restore();
  if (isSignedIn) await container.session.start(SESSION);
  render(<App container={container} />);
  await screen.findAllByRole("button");

  let version = status.version;
  return {
    server,
    container,
    emitStatus: (changes) =>
      act(async () =>
        server.socketHandlers.onStatus({ ...status, ...changes, version: ++version }),
      ),
    emitCommand: (command) => act(async () => server.socketHandlers.onCommand(command)),
  };
}

/** Waits until the button is present and enabled, then presses it. */
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

// The tab navigator sets state on a timer after each change of tab.
function waitForTabTransition() {
  const delayMs = 50;
  return act(async () => {
    if ("clock" in setTimeout) jest.advanceTimersByTime(delayMs);
    else await new Promise((resolve) => setTimeout(resolve, delayMs));
  });
}

export async function openTab(name) {
  const tab = await screen.findByRole("tab", { name });
  await act(async () => fireEvent.press(tab));
  await waitForTabTransition();
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

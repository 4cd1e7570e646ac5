import { act, screen } from "@testing-library/react-native";
import { createHeater } from "@/__tests__/support/fixtures";
import { openTab, renderApp, SESSION } from "@/__tests__/support/render-app";
import { createTestNotifications } from "@/__tests__/support/test-services";

const findFillBathSheet = () => screen.findByRole("heading", { name: "Fill bath" });

/** Subscribes as the phone does when `value` has started the app. */
const reportAtLaunch = (value) => (listener) => {
  listener(value);
  return () => undefined;
};

async function renderWithTaps(options = {}) {
  const notifications = createTestNotifications("granted");
  const app = await renderApp({ ...options, services: { notifications } });
  const tapNotification = (route) =>
    act(async () => notifications.subscribeToTaps.mock.lastCall[0](route));
  return { ...app, tapNotification };
}

test("a tap opens Fill bath from another tab", async () => {
  const { tapNotification } = await renderWithTaps();
  await openTab("Automation");
  await tapNotification("Home?fillBath=1&heaterId=heater-1");
  expect(await findFillBathSheet()).toBeOnTheScreen();
});

test("a tap that starts the app opens once the heaters have loaded", async () => {
  const notifications = {
    ...createTestNotifications("granted"),
    subscribeToTaps: reportAtLaunch("Home?fillBath=1"),
  };
  await renderApp({ services: { notifications } });
  expect(await findFillBathSheet()).toBeOnTheScreen();
});

test("a tap selects the route's heater", async () => {
  const items = [createHeater(), createHeater({ id: "heater-2", name: "Mum's house" })];
  const { container, tapNotification } = await renderWithTaps({
    replies: { "GET /heaters": { items } },
  });
  await tapNotification("Automation?heaterId=heater-2");
  expect(await screen.findByRole("tab", { name: "Automation", selected: true })).toBeOnTheScreen();
  expect(container.sessionStore.getState().selectedHeaterId).toBe("heater-2");
});

test("a tap for a heater that the user has lost opens nothing on another heater", async () => {
  const { tapNotification } = await renderWithTaps();
  await tapNotification("Home?fillBath=1&heaterId=heater-9");
  expect(await screen.findByText("That heater isn't on your account")).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Fill bath" })).toBeNull();
});

test("a link is held until the user has signed in", async () => {
  const subscribeToLinks = reportAtLaunch("hotwell://home?fillBath=1");
  const { container } = await renderApp({ isSignedIn: false, services: { subscribeToLinks } });
  await act(() => container.session.start(SESSION));
  expect(await findFillBathSheet()).toBeOnTheScreen();
});

test("an invitation link asks a signed-out user to sign in", async () => {
  const subscribeToLinks = reportAtLaunch("hotwell://invitation?code=ABCD");
  await renderApp({ isSignedIn: false, services: { subscribeToLinks } });
  expect(await screen.findByText(/to join the household/)).toBeOnTheScreen();
});

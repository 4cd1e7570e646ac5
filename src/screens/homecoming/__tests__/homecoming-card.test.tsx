import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createHeater } from "@/__tests__/support/fixtures";
import { createGeoSetting, PREFERENCES } from "@/__tests__/support/push-fixtures";
import { HEATER_PATH, openTab, pressButton, renderApp } from "@/__tests__/support/render-app";
import { createTestGeofencing } from "@/__tests__/support/test-services";
import { ApiError } from "@/domain/api-error";

const SAVE = `PUT ${HEATER_PATH}/geo-setting`;
const WITHOUT_HOME = { homeLat: null, homeLon: null, hasHomeLocation: false };

async function openCard({
  geofencing = createTestGeofencing("always"),
  enabled = true,
  heater = createHeater(),
  replies = {},
} = {}) {
  const app = await renderApp({
    heater,
    services: { geofencing },
    replies: {
      [`GET ${HEATER_PATH}/geo-setting`]: createGeoSetting({ enabled }),
      [SAVE]: ({ body }) => createGeoSetting(body),
      ...replies,
    },
  });
  await openTab("Automation");
  await screen.findByRole("heading", { name: "Homecoming" });
  const expectGeofences = (expected) =>
    waitFor(() => expect(geofencing.replaceGeofences.mock.lastCall[0]).toMatchObject(expected));
  return { ...app, expectGeofences };
}

const getSwitch = () => screen.getByRole("switch", { name: "Homecoming" });
const getSlider = () => screen.getByRole("adjustable", { name: "Distance from home" });
const incrementRadius = () =>
  act(async () =>
    fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName: "increment" } }),
  );

test("turning it on registers a geofence around the home", async () => {
  const { expectGeofences } = await openCard({ enabled: false });
  await act(async () => fireEvent.press(getSwitch()));
  await expectGeofences([{ latitude: 35.6, longitude: 139.7, radiusM: 1000 }]);
});

test("turning it off removes the geofence", async () => {
  const { expectGeofences } = await openCard();
  await expectGeofences([{ radiusM: 1000 }]);
  await act(async () => fireEvent.press(getSwitch()));
  await expectGeofences([]);
});

test("signing out removes the geofence", async () => {
  const { container, expectGeofences } = await openCard();
  await expectGeofences([{ radiusM: 1000 }]);
  await act(() => container.session.signOut());
  await expectGeofences([]);
});

test("a screen reader's adjustment changes the radius and the geofence", async () => {
  const { expectGeofences } = await openCard();
  await incrementRadius();
  await expectGeofences([{ radiusM: 1500 }]);
  expect(getSlider()).toHaveAccessibilityValue({ text: "1.5 km" });
});

test("a failed save is shown, and the slider returns to the saved radius", async () => {
  await openCard({ replies: { [SAVE]: new ApiError("rateLimited", "Refused") } });
  await incrementRadius();
  await screen.findByText(/Too many tries/);
  expect(getSlider()).toHaveAccessibilityValue({ text: "1 km" });
});

test("without a map the radius is still drawn", async () => {
  await openCard();
  expect(screen.getByRole("img", { name: "A circle reaching 1 km from home" })).toBeOnTheScreen();
});

test("the toggle is disabled until location is always allowed", async () => {
  await openCard({ enabled: false, geofencing: createTestGeofencing("notAsked") });
  expect(getSwitch()).toBeDisabled();
  await pressButton("Allow location");
  await pressButton("Continue");
  expect(
    await screen.findByRole("switch", { name: "Homecoming", disabled: false }),
  ).toBeOnTheScreen();
});

test("a refused permission leads to the phone's settings", async () => {
  const { container } = await openCard({
    enabled: false,
    geofencing: createTestGeofencing("notAsked", "whileInUse"),
  });
  await pressButton("Allow location");
  await pressButton("Continue");
  await pressButton("Open the phone's settings");
  expect(container.services.device.openSettings).toHaveBeenCalled();
});

test("a withdrawn permission pauses it", async () => {
  const { expectGeofences } = await openCard({ geofencing: createTestGeofencing("whileInUse") });
  expect(screen.getByText(/only while the app is open/)).toBeOnTheScreen();
  await expectGeofences([]);
});

test("without a home location a member is told to ask the owner", async () => {
  const heater = createHeater({
    ...WITHOUT_HOME,
    role: "member",
    permissions: ["view", "operate"],
  });
  await openCard({ enabled: false, heater });
  expect(getSwitch()).toBeDisabled();
  expect(screen.getByText(/owner to set the home location first/)).toBeOnTheScreen();
});

test("a watcher who cannot operate has no toggle", async () => {
  await openCard({
    heater: createHeater({ role: "watcher", canOperate: false, permissions: ["view"] }),
  });
  expect(screen.queryByRole("switch", { name: "Homecoming" })).toBeNull();
});

test("a muted alert is pointed out", async () => {
  await openCard({
    replies: { "GET /me/notification-preferences": { ...PREFERENCES, homecoming: false } },
  });
  expect(await screen.findByText(/this alert can't reach you/)).toBeOnTheScreen();
});

test("a geofence that the phone refuses is shown", async () => {
  const geofencing = createTestGeofencing("always");
  geofencing.replaceGeofences.mockRejectedValue(new Error("Refused"));
  await openCard({ geofencing });
  expect(await screen.findByText(/couldn't start watching/)).toBeOnTheScreen();
});

import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { defineGeofenceTask, geofencing } from "@/infrastructure/native/geofencing";

jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true };
const DENIED = { status: "denied", granted: false };
const UNDETERMINED = { status: "undetermined", granted: false };

function setPermissions(foreground, background, areServicesEnabled = true) {
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

async function runTask(body) {
  const handleEvent = jest.fn();
  defineGeofenceTask(handleEvent);
  await TaskManager.defineTask.mock.lastCall[1](body);
  return handleEvent.mock.calls.flat();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["always", GRANTED, GRANTED, true],
  ["whileInUse", GRANTED, UNDETERMINED, true],
  ["approximate", { ...GRANTED, ios: { accuracy: "reduced" } }, GRANTED, true],
  ["approximate", { ...GRANTED, android: { accuracy: "coarse" } }, GRANTED, true],
  ["notAsked", UNDETERMINED, UNDETERMINED, true],
  ["denied", DENIED, DENIED, true],
  ["servicesOff", GRANTED, GRANTED, false],
])(
  "access is %s for foreground permission %j",
  async (expected, foreground, background, areServicesEnabled) => {
    setPermissions(foreground, background, areServicesEnabled);
    expect(await geofencing.getAccess()).toBe(expected);
  },
);

test.each([
  [GRANTED, 1],
  [DENIED, 0],
])(
  "after foreground permission %j, background is requested %i times",
  async (foreground, count) => {
    setPermissions(foreground, DENIED);
    await geofencing.requestAccess();
    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(count);
  },
);

test("geofences are registered for the defined task, with both events left on", async () => {
  defineGeofenceTask(jest.fn());
  await geofencing.replaceGeofences([{ id: "a", latitude: 35, longitude: 139, radiusM: 500 }]);
  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.lastCall[0],
    [{ identifier: "a", latitude: 35, longitude: 139, radius: 500 }],
  );
});

test.each([true, false])(
  "an empty list unregisters only a registered task (%p)",
  async (isRegistered) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
    await geofencing.replaceGeofences([]);
    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(Number(isRegistered));
  },
);

test.each([
  [Location.GeofencingEventType.Enter, "inside"],
  [Location.GeofencingEventType.Exit, "outside"],
])("event type %i means %s", async (eventType, side) => {
  const events = await runTask({ data: { eventType, region: { identifier: "a" } }, error: null });
  expect(events).toEqual([{ geofenceId: "a", side }]);
});

test("the exit that iOS reports for an unknown position is not an event", async () => {
  const region = { identifier: "a", state: Location.GeofencingRegionState.Unknown };
  const data = { eventType: Location.GeofencingEventType.Exit, region };
  expect(await runTask({ data, error: null })).toEqual([]);
});

test("a task error is not an event", async () => {
  expect(await runTask({ data: null, error: { message: "Unavailable" } })).toEqual([]);
});

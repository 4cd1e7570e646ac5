import * as Notifications from "expo-notifications";
import {
  notifications,
  showNotificationsInForeground,
} from "@/infrastructure/native/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "android", data: "fcm:token" })),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const createResponse = (data, date = 1) => ({
  notification: { date, request: { identifier: "tag", content: { data } } },
});

function subscribeToTaps(launchResponse = null) {
  const routes = [];
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  notifications.subscribeToTaps((route) => routes.push(route));
  return {
    routes,
    emitResponse: Notifications.addNotificationResponseReceivedListener.mock.lastCall[0],
  };
}

beforeEach(() => jest.clearAllMocks());

test("a notification is shown while the app is open", async () => {
  showNotificationsInForeground();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("the channel exists before permission is requested", async () => {
  expect(await notifications.requestPermission()).toBe("blocked");
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  ["granted", "no channel exists", "granted", null],
  ["granted", "the channel is on", "granted", { importance: 6 }],
  ["blocked", "the channel is off", "granted", { importance: 2 }],
  ["blocked", "Android has disabled the app's notifications", "denied", null],
])("a granted permission is %s if %s", async (expected, _condition, status, channel) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true, status });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await notifications.getPermission()).toBe(expected);
});

test("the token is the platform's own", async () => {
  expect(await notifications.getToken()).toEqual({ token: "fcm:token", platform: "android" });
});

test("a rotated token is reported without another request for it", () => {
  const listener = jest.fn();
  notifications.subscribeToToken(listener);
  Notifications.addPushTokenListener.mock.lastCall[0]({ type: "ios", data: "ab12" });
  expect(listener).toHaveBeenCalledWith({ token: "ab12", platform: "ios" });
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test("deleting the token also removes the notifications on display", async () => {
  await notifications.deleteToken();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("taps while the app runs are reported, also with a repeated identifier", () => {
  const { routes, emitResponse } = subscribeToTaps();
  emitResponse(createResponse({ route: "Home" }, 1));
  emitResponse(createResponse({ route: "Usage" }, 2));
  expect(routes).toEqual(["Home", "Usage"]);
});

test("the tap that started the app is reported once and cleared", () => {
  const response = createResponse({ route: "Home?fillBath=1" });
  const { routes, emitResponse } = subscribeToTaps(response);
  emitResponse(response);
  expect(routes).toEqual(["Home?fillBath=1"]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([undefined, {}, { route: 7 }])("a tap with data %j is ignored", (data) => {
  expect(subscribeToTaps(createResponse(data)).routes).toEqual([]);
});

import * as Notifications from "expo-notifications";
import type { NotificationService, PermissionState, PushToken } from "@/domain/ports";
import { convertToPermissionState } from "@/infrastructure/native/permission-state";

// The server names this channel in every Android push.
const CHANNEL_ID = "alerts";

/** Without a handler, a notification that arrives while the app is open is not shown. */
export function showNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Android 13 asks for permission only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Hotwell",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports `granted` even if the user has turned off the app's notifications or channel. */
async function resolvePermissionState(
  response: Notifications.NotificationPermissionsStatus,
): Promise<PermissionState> {
  if (!response.granted) return convertToPermissionState(response);
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
  return response.status === "denied" || isChannelOff ? "blocked" : "granted";
}

function convertToPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: type === "ios" ? "ios" : "android" };
}

export const notifications: NotificationService = {
  getPermission: async () => resolvePermissionState(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return resolvePermissionState(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createChannel();
    return convertToPushToken(await Notifications.getDevicePushTokenAsync());
  },

  async deleteToken() {
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  subscribeToToken(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToPushToken(token)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    let lastTapKey: string | undefined;
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response === null) return;
      const { request, date } = response.notification;
      // The tap that starts the app can arrive both as the last response and as an event.
      const tapKey = `${request.identifier} ${date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      Notifications.clearLastNotificationResponse();
      const route = request.content.data?.route;
      if (typeof route === "string") listener(route);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

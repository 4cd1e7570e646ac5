import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { createPersistedStore } from "@/composition/stores/persistence";
import type { NotificationService, PermissionState } from "@/domain/ports";
import { phoneSettings } from "./phone-settings";

export type PushSend = {
  id: string;
  token: string;
  userId: string;
  title: string;
  body: string;
  route: string;
};

type Tray = {
  token: string;
  /** Every send to `token`, oldest first. */
  sends: PushSend[];
  /** Sends whose banner has been tapped, closed or timed out. */
  dismissedIds: string[];
};

const createEmptyTray = (): Tray => ({ token: `dev-${randomUUID()}`, sends: [], dismissedIds: [] });

export const notificationTray = createPersistedStore("dev-tray", createEmptyTray(), [
  "token",
  "dismissedIds",
]);
const trayLoaded = notificationTray.persist.rehydrate();
const lastTap = createStore(() => ({ route: "" }));

export function dismissNotification(id: string): void {
  notificationTray.setState(({ dismissedIds }) => ({ dismissedIds: [...dismissedIds, id] }));
}

export function tapNotification({ id, route }: PushSend): void {
  dismissNotification(id);
  phoneSettings.setState({ isPanelOpen: false });
  lastTap.setState({ route });
}

async function getPermission(): Promise<PermissionState> {
  const settings = phoneSettings.getState();
  if (!settings.hasAskedForNotifications) return "askable";
  return settings.areNotificationsAllowed ? "granted" : "blocked";
}

export const fakeNotifications: NotificationService = {
  getPermission,
  requestPermission() {
    phoneSettings.setState({ hasAskedForNotifications: true });
    return getPermission();
  },
  async getToken() {
    await trayLoaded;
    return { token: notificationTray.getState().token, platform: "ios" };
  },
  deleteToken: async () => void notificationTray.setState(createEmptyTray()),
  subscribeToToken: () => () => undefined,
  subscribeToTaps: (listener) => lastTap.subscribe(({ route }) => listener(route)),
};

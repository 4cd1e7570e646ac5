import AsyncStorage from "@react-native-async-storage/async-storage";
import { connectivity } from "@/infrastructure/connectivity";
import { device } from "@/infrastructure/device";
import type { Services } from "@/infrastructure/services";
import { DEV_SERVER_URL } from "./dev-server";
import { FakePushGateway } from "./FakePushGateway";
import { getServerNow } from "./stand-ins/clock";
import { FakeDateTimePicker } from "./stand-ins/fake-date-time-picker";
import { fakeDocuments } from "./stand-ins/fake-documents";
import { fakeGeofencing } from "./stand-ins/fake-geofencing";
import { FakeHomeMap, SAMPLE_POSITION } from "./stand-ins/fake-home-map";
import { subscribeToFakeLinks } from "./stand-ins/fake-links";
import { fakeNotifications } from "./stand-ins/fake-notifications";
import { FakeQrScanner } from "./stand-ins/fake-qr-scanner";
import { downloadFile } from "./stand-ins/file-download";
import { phoneSettings } from "./stand-ins/phone-settings";

const TOKEN_KEY = "hotwell-dev.token";

export const devServices: Services = {
  apiUrl: DEV_SERVER_URL,
  device: {
    ...device,
    getNow: getServerNow,
    playHaptic: () => undefined,
    openSettings: async () => phoneSettings.setState({ isPanelOpen: true }),
  },
  connectivity,
  tokenStore: {
    readToken: () => AsyncStorage.getItem(TOKEN_KEY),
    writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
  },
  location: {
    getCurrentPosition: async () =>
      phoneSettings.getState().isLocationAllowed ? SAMPLE_POSITION : null,
  },
  geofencing: fakeGeofencing,
  notifications: fakeNotifications,
  createPushGateway: (api) => new FakePushGateway(api),
  subscribeToLinks: subscribeToFakeLinks,
  camera: {
    requestPermission: async () =>
      phoneSettings.getState().isCameraAllowed ? "granted" : "blocked",
  },
  scheduleBackgroundRefresh: async () => undefined,
  shareFile: downloadFile,
  documents: fakeDocuments,
  DateTimePicker: FakeDateTimePicker,
  QrScanner: FakeQrScanner,
  HomeMap: FakeHomeMap,
};

import { resolveApiUrl } from "@/domain/api-address";
import { connectivity } from "@/infrastructure/connectivity";
import { device } from "@/infrastructure/device";
import { subscribeToLinks } from "@/infrastructure/links";
import { scheduleBackgroundRefresh } from "@/infrastructure/native/background-refresh";
import { camera, QrScanner } from "@/infrastructure/native/camera";
import { DateTimePicker } from "@/infrastructure/native/date-time-picker";
import { documents } from "@/infrastructure/native/documents";
import { shareFile } from "@/infrastructure/native/file-sharing";
import { geofencing } from "@/infrastructure/native/geofencing";
import { HomeMap, MAPBOX_TOKEN } from "@/infrastructure/native/home-map";
import { location } from "@/infrastructure/native/location";
import { notifications } from "@/infrastructure/native/notifications";
import { tokenStore } from "@/infrastructure/native/token-store";
import { createPushGateway } from "@/infrastructure/push-gateway";
import type { Services } from "@/infrastructure/services";

export const nativeServices: Services = {
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
  device,
  tokenStore,
  connectivity,
  location,
  geofencing,
  notifications,
  createPushGateway,
  subscribeToLinks,
  camera,
  scheduleBackgroundRefresh,
  shareFile,
  documents,
  DateTimePicker,
  QrScanner,
  HomeMap: MAPBOX_TOKEN ? HomeMap : null,
};

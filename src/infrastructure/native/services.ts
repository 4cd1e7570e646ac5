import { resolveApiUrl } from "@/domain/api-address";
import { connectivity } from "@/infrastructure/connectivity";
import { device } from "@/infrastructure/device";
import { scheduleBackgroundRefresh } from "@/infrastructure/native/background-refresh";
import { camera, QrScanner } from "@/infrastructure/native/camera";
import { DateTimePicker } from "@/infrastructure/native/date-time-picker";
import { documents } from "@/infrastructure/native/documents";
import { shareFile } from "@/infrastructure/native/file-sharing";
import { HomeMap, MAPBOX_TOKEN } from "@/infrastructure/native/home-map";
import { location } from "@/infrastructure/native/location";
import { tokenStore } from "@/infrastructure/native/token-store";
import type { Services } from "@/infrastructure/services";

export const nativeServices: Services = {
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
  device,
  tokenStore,
  connectivity,
  location,
  camera,
  scheduleBackgroundRefresh,
  shareFile,
  documents,
  DateTimePicker,
  QrScanner,
  HomeMap: MAPBOX_TOKEN ? HomeMap : null,
};

import type { ComponentType } from "react";
import type {
  CameraService,
  Connectivity,
  Device,
  HomeMapProps,
  LocationService,
  QrScannerProps,
  TokenStore,
} from "@/domain/ports";

/** Everything that needs a phone. The entry point supplies it. */
export type Services = {
  apiUrl: string;
  device: Device;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  location: LocationService;
  camera: CameraService;
  scheduleBackgroundRefresh(): Promise<void>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Null when the build has no Mapbox token. */
  HomeMap: ComponentType<HomeMapProps> | null;
};

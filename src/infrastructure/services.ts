import type { ComponentType } from "react";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";
import type { ShareFile } from "@/domain/file-sharing-port";
import type {
  CameraService,
  Connectivity,
  Device,
  GeofencingService,
  HomeMapProps,
  LocationService,
  NotificationService,
  PushGateway,
  QrScannerProps,
  SubscribeToLinks,
  TokenStore,
} from "@/domain/ports";
import type { ApiClient } from "@/infrastructure/api/client";
import type { DocumentServices } from "@/infrastructure/document-services";

/** Everything that needs a phone. The entry point supplies it. */
export type Services = {
  apiUrl: string;
  device: Device;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  location: LocationService;
  geofencing: GeofencingService;
  notifications: NotificationService;
  createPushGateway(api: ApiClient): PushGateway;
  subscribeToLinks: SubscribeToLinks;
  camera: CameraService;
  scheduleBackgroundRefresh(): Promise<void>;
  shareFile: ShareFile;
  documents: DocumentServices;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Null when the build has no Mapbox token. */
  HomeMap: ComponentType<HomeMapProps> | null;
};

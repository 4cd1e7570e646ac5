export type Coordinates = { latitude: number; longitude: number };

export type Unsubscribe = () => void;

/** `blocked` means that the system will not ask again; only the phone's settings can grant it. */
export type PermissionState = "granted" | "askable" | "blocked";

export type TokenStore = {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type Connectivity = {
  /** Calls `listener` with the current state, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LocationService = {
  /** Asks for permission if necessary; returns null if it is denied. */
  getCurrentPosition(): Promise<Coordinates | null>;
};

/** Only `always`, which includes precise location, lets a geofence work. */
export type LocationAccess =
  "always" | "whileInUse" | "approximate" | "notAsked" | "denied" | "servicesOff";

export type Geofence = Coordinates & { id: string; radiusM: number };

/** The system also reports the current side after every registration and process start. */
export type GeofenceEvent = { geofenceId: string; side: "inside" | "outside" };

export type GeofencingService = {
  getAccess(): Promise<LocationAccess>;
  /** Asks for foreground permission, and then for background permission. */
  requestAccess(): Promise<LocationAccess>;
  /** An empty list stops monitoring. */
  replaceGeofences(geofences: Geofence[]): Promise<void>;
};

export type PushToken = { token: string; platform: "ios" | "android" };

/** The app's access to push delivery. The server is the sender. */
export type PushGateway = {
  register(token: PushToken): Promise<void>;
  /** The server accepts only the signed-in user's own `userId`. */
  send(userId: string, title: string, body: string, route: string): Promise<void>;
};

export type NotificationService = {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  getToken(): Promise<PushToken>;
  /** Invalidates the token with the platform, and removes the notifications on display. */
  deleteToken(): Promise<void>;
  subscribeToToken(listener: (token: PushToken) => void): Unsubscribe;
  /** Also reports the tap that started the app. */
  subscribeToTaps(listener: (route: string) => void): Unsubscribe;
};

/** Also reports the link that started the app. */
export type SubscribeToLinks = (listener: (url: string) => void) => Unsubscribe;

export type CameraService = {
  requestPermission(): Promise<PermissionState>;
};

export type HapticFeedback = "selection" | "success" | "error";

export type Device = {
  getNow(): Date;
  getTimezone(): string;
  getLanguageTags(): string[];
  createUuid(): string;
  playHaptic(feedback: HapticFeedback): void;
  openSettings(): Promise<void>;
};

export type QrScannerProps = { onScan(text: string): void };

export type HomeMapProps = {
  pin: Coordinates | null;
  radiusM?: number;
  color: string;
  isDark: boolean;
  /** Makes the map interactive. */
  onPick?(coordinates: Coordinates): void;
};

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

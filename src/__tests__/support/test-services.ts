import { randomUUID } from "node:crypto";
import { NOW } from "@/__tests__/support/fixtures";
import { createPushGateway } from "@/infrastructure/push-gateway";
import type { Services } from "@/infrastructure/services";

export function createTestGeofencing(initialAccess, requestedAccess = "always") {
  let access = initialAccess;
  return {
    getAccess: async () => access,
    async requestAccess() {
      access = requestedAccess;
      return access;
    },
    replaceGeofences: jest.fn(async (_geofences) => undefined),
  };
}

export function createTestNotifications(initialPermission, requestedPermission = "granted") {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = requestedPermission;
      return permission;
    }),
    getToken: async () => ({ token: "push-token-1", platform: "ios" }),
    deleteToken: jest.fn(async () => undefined),
    subscribeToToken: jest.fn((_listener) => () => undefined),
    subscribeToTaps: jest.fn((_listener) => () => undefined),
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  let token: string | null = null;
  return {
    apiUrl: "https://api.test",
    device: {
      getNow: () => NOW,
      getTimezone: () => "Asia/Tokyo",
      getLanguageTags: () => ["en-GB"],
      createUuid: randomUUID,
      playHaptic: jest.fn(),
      openSettings: jest.fn(),
    },
    tokenStore: {
      readToken: async () => token,
      writeToken: async (value) => {
        token = value;
      },
      deleteToken: async () => {
        token = null;
      },
    },
    connectivity: { subscribe: () => () => undefined },
    location: { getCurrentPosition: async () => ({ latitude: 35.6, longitude: 139.7 }) },
    geofencing: createTestGeofencing("notAsked"),
    notifications: createTestNotifications("granted"),
    createPushGateway,
    subscribeToLinks: () => () => undefined,
    camera: { requestPermission: async () => "granted" },
    scheduleBackgroundRefresh: async () => undefined,
    shareFile: jest.fn(),
    documents: {},
    DateTimePicker: () => null,
    QrScanner: () => null,
    HomeMap: null,
    ...overrides,
  };
}

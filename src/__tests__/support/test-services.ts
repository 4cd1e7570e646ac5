import { randomUUID } from "node:crypto";
import { NOW } from "@/__tests__/support/fixtures";
import type { Services } from "@/infrastructure/services";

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

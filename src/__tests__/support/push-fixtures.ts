import { USER } from "@/__tests__/support/fixtures";

export const PREFERENCES = {
  bathReady: true,
  reservationSkipped: true,
  heaterFault: true,
  heaterOffline: true,
  tankLow: true,
  homecoming: true,
  watchOver: true,
  stormReserve: true,
  household: true,
};

export function createGeoSetting(overrides = {}) {
  return {
    userId: USER.id,
    heaterId: "heater-1",
    enabled: true,
    radiusM: 1000,
    lastTriggeredAt: null,
    ...overrides,
  };
}

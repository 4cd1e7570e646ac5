import type { Command, Heater, HeaterStatus, User } from "@/domain/api-types";

/** Noon in Asia/Tokyo, the zone of the test heater. */
export const NOW = new Date("2027-01-11T03:00:00Z");

export const USER: User = {
  id: "user-1",
  email: "aiko@example.com",
  displayName: "Aiko",
  language: "en",
  createdAt: NOW.toISOString(),
};

export function createHeater(overrides: Partial<Heater> = {}): Heater {
  return {
    id: "heater-1",
    adapterId: "A4C138F02B7E",
    ownerId: USER.id,
    name: "Maple Street",
    timezone: "Asia/Tokyo",
    model: "HW-460",
    serial: "SN-1",
    tankCapacityL: 460,
    isCapacityReported: true,
    capabilities: [
      "fillBath",
      "setBathTemperature",
      "setBathLevel",
      "reheatBath",
      "extraHeat",
      "awayStop",
      "setHeatingMode",
      "shiftHeating",
      "measureTankTemperature",
      "measureBathTemperature",
      "measureUsage",
    ],
    homeLat: 35.6,
    homeLon: 139.7,
    hasHomeLocation: true,
    linkedAt: "2026-01-01T00:00:00Z",
    hasSolar: false,
    solarKw: null,
    isStormReserveEnabled: false,
    isAutoExtraHeatEnabled: false,
    role: "owner",
    canOperate: true,
    permissions: ["view", "operate", "viewHomeLocation", "configure", "administer"],
    rules: {
      minTankLForBath: 60,
      scaldTempC: 44,
      minBathTempC: 35,
      maxBathTempC: 48,
      bathVolumesL: [80, 100, 120, 140, 160, 180, 200, 220, 240, 260],
      bathFillLPerMinute: 12,
      keepWarmMinutes: 240,
      mainsTempC: 15,
      referenceTankTempC: 78,
      heatingLPerHour: 80,
      extraHeatL: { small: 50, medium: 100, large: 200 },
      modeCapacityPct: { low: 40, medium: 60, high: 80, max: 100 },
      maxReservationCount: 3,
      reservationStepMinutes: 15,
      lateReservationWarningMinutes: 30,
      maxAwayDays: 14,
      minTankCapacityL: 50,
      maxTankCapacityL: 2000,
      minSolarKw: 0.5,
      maxSolarKw: 50,
      minHomecomingRadiusM: 300,
      maxHomecomingRadiusM: 10000,
    },
    ...overrides,
  };
}

export function createStatus(overrides: Partial<HeaterStatus> = {}): HeaterStatus {
  return {
    heaterId: "heater-1",
    version: 1,
    online: true,
    reportedAt: NOW.toISOString(),
    tankRemainingL: 200,
    tankTempC: 78,
    heatingState: "idle",
    heatingMode: "medium",
    solarShift: null,
    bathState: "off",
    bathStateSince: NOW.toISOString(),
    bathTempC: 19,
    bathLevel: 6,
    bathFillPct: 0,
    errorCode: null,
    ...overrides,
  };
}

export function createCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: "command-1",
    sequence: 1,
    heaterId: "heater-1",
    userId: USER.id,
    userDisplayName: USER.displayName,
    origin: "user",
    type: "fillBath",
    params: { tempC: 41, level: 6 },
    state: "sent",
    failReason: null,
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

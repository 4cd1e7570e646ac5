import { createHeater } from "@/__tests__/support/fixtures";
import type { AwayPeriod } from "@/domain/away";
import type { Reservation } from "@/domain/reservations";

export const VIEW_ONLY_HEATER = createHeater({
  role: "watcher",
  canOperate: false,
  permissions: ["view"],
});

export const LIMITED_HEATER = createHeater({
  tankCapacityL: null,
  capabilities: ["fillBath", "extraHeat", "awayStop", "shiftHeating"],
});

export function createReservation(overrides: Partial<Reservation> = {}): Reservation {
  return {
    id: "reservation-1",
    heaterId: "heater-1",
    readyAt: "21:00",
    repeatDaily: true,
    tempC: 41,
    level: 6,
    enabled: true,
    nextReadyAt: "2027-01-11T12:00:00Z",
    isPaused: false,
    lastSentReadyAt: null,
    lastSkip: null,
    ...overrides,
  };
}

export function createAwayPeriod(overrides: Partial<AwayPeriod> = {}): AwayPeriod {
  return {
    id: "period-1",
    heaterId: "heater-1",
    start: "2027-01-09",
    end: "2027-01-16",
    active: true,
    state: "stopped",
    isCancelled: false,
    stopsAt: "2027-01-08T22:00:00Z",
    resumesAt: "2027-01-15T15:00:00Z",
    command: null,
    ...overrides,
  };
}

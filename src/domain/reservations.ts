import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import type { HeaterRules, Schemas } from "@/domain/api-types";
import { getBathVolumeL } from "@/domain/bath";
import { addLocalDays, getLocalDate } from "@/domain/local-date";

export type Reservation = Schemas["ReservationResponse"];
export type ReservationValues = Required<Schemas["ReservationRequest"]>;

const MINUTE_MS = 60_000;

export function extractValues(reservation: Reservation): ReservationValues {
  const { readyAt, repeatDaily, tempC, level, enabled } = reservation;
  return { readyAt, repeatDaily, tempC, level, enabled };
}

export function isOnStep(rules: HeaterRules, time: string): boolean {
  return Number(time.slice(3)) % rules.reservationStepMinutes === 0;
}

/** The form's preview of the next run. The server sends no second fill for `lastSentReadyAt`. */
export function predictReadyAt(
  time: string,
  timezone: string,
  now: Date,
  lastSentReadyAt: string | null,
): Date {
  const readyAt = findNextOccurrence(time, timezone, now);
  const isSent = lastSentReadyAt !== null && Date.parse(lastSentReadyAt) === readyAt.getTime();
  return isSent ? findNextOccurrence(time, timezone, readyAt) : readyAt;
}

/** The first instant after `now` at which the heater's clock shows `time`. */
function findNextOccurrence(time: string, timezone: string, now: Date): Date {
  const parseOn = (date: string): Date => parseISO(`${date}T${time}`, { in: tz(timezone) });
  const today = getLocalDate(now, timezone);
  return parseOn(today) > now ? parseOn(today) : parseOn(addLocalDays(today, 1));
}

export function calculateFillStart(rules: HeaterRules, readyAt: Date, level: number): Date {
  const fillMinutes = (getBathVolumeL(rules, level) ?? 0) / rules.bathFillLPerMinute;
  return new Date(readyAt.getTime() - fillMinutes * MINUTE_MS);
}

export function mayBeLate(rules: HeaterRules, readyAt: Date, now: Date): boolean {
  return readyAt.getTime() - now.getTime() <= rules.lateReservationWarningMinutes * MINUTE_MS;
}

/** The ISO instant of the earliest reserved bath. */
export function findNextBath(reservations: Reservation[]): string | undefined {
  return reservations
    .flatMap(({ nextReadyAt }) => nextReadyAt ?? [])
    .sort((first, second) => Date.parse(first) - Date.parse(second))[0];
}

import type { HeaterRules, HeaterStatus, Schemas } from "@/domain/api-types";
import { countDaysBetween, type LocalDate } from "@/domain/local-date";

export type AwayPeriod = Schemas["AwayPeriodResponse"];
export type AwayDates = Schemas["AwayPeriodRequest"];

/** The server's state of a period, corrected by what the heater reports. */
export type AwayPhase = AwayPeriod["state"] | "stopWaiting" | "resumeWaiting" | "notStopped";

type DateProblems = { start?: "awayStartInPast"; end?: "awayEndBeforeStart" | "awayTooLong" };

export function findDateProblems(
  rules: HeaterRules,
  today: LocalDate,
  { start, end }: AwayDates,
): DateProblems {
  if (start < today) return { start: "awayStartInPast" };
  if (end < start) return { end: "awayEndBeforeStart" };
  return countDaysBetween(start, end) > rules.maxAwayDays ? { end: "awayTooLong" } : {};
}

/** `stopped` comes only from a status that says so. */
export function getAwayPhase({ state }: AwayPeriod, status: HeaterStatus | undefined): AwayPhase {
  const isOffline = status?.online === false;
  if (state === "resuming") return isOffline ? "resumeWaiting" : state;
  if (state === "scheduled" || state === "resumeFailed" || state === "resumed") return state;
  if (status?.heatingState === "stoppedAway") return "stopped";
  if (state === "stopping") return isOffline ? "stopWaiting" : state;
  return state === "stopped" ? "notStopped" : state;
}

export function hasAwayFailed(phase: AwayPhase): boolean {
  return phase === "stopFailed" || phase === "resumeFailed" || phase === "notStopped";
}

export function coversDate(period: AwayPeriod, date: LocalDate): boolean {
  return !period.isCancelled && period.start <= date && date <= period.end;
}

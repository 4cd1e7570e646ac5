import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

export const PERIOD_KINDS = ["day", "week", "month"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Inclusive "YYYY-MM-DD" dates in the heater's time zone. Such dates compare as text. */
export type DateRange = { from: string; to: string };

const ISO_DATE_PATTERN = "yyyy-MM-dd";
const formatIsoDate = (date: Date): string => format(date, ISO_DATE_PATTERN);

export function getLocalDate(instant: Date, timezone: string): string {
  return format(instant, ISO_DATE_PATTERN, { in: tz(timezone) });
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function clampDate(date: string, { from, to }: DateRange): string {
  if (date > to) return to;
  return date < from ? from : date;
}

export function getPeriod(kind: PeriodKind, date: string): DateRange {
  if (kind === "day") return { from: date, to: date };
  const [getStart, getEnd] =
    kind === "week" ? [startOfISOWeek, endOfISOWeek] : [startOfMonth, endOfMonth];
  const day = parseISO(date);
  return { from: formatIsoDate(getStart(day)), to: formatIsoDate(getEnd(day)) };
}

export function shiftDate(date: string, kind: PeriodKind, count: number): string {
  const add = { day: addDays, week: addWeeks, month: addMonths }[kind];
  return formatIsoDate(add(parseISO(date), count));
}

export function getLastTwelveMonths(today: string): DateRange {
  return { from: shiftDate(shiftDate(today, "month", -12), "day", 1), to: today };
}

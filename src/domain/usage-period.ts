import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { LOCAL_DATE_PATTERN, type LocalDate } from "@/domain/local-date";

export const PERIOD_KINDS = ["day", "week", "month"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Inclusive, in the heater's time zone. */
export type DateRange = { from: LocalDate; to: LocalDate };

const formatIsoDate = (date: Date): LocalDate => format(date, LOCAL_DATE_PATTERN);

export function clampDate(date: LocalDate, { from, to }: DateRange): LocalDate {
  if (date > to) return to;
  return date < from ? from : date;
}

export function getPeriod(kind: PeriodKind, date: LocalDate): DateRange {
  if (kind === "day") return { from: date, to: date };
  const [getStart, getEnd] =
    kind === "week" ? [startOfISOWeek, endOfISOWeek] : [startOfMonth, endOfMonth];
  const day = parseISO(date);
  return { from: formatIsoDate(getStart(day)), to: formatIsoDate(getEnd(day)) };
}

export function shiftDate(date: LocalDate, kind: PeriodKind, count: number): LocalDate {
  const add = { day: addDays, week: addWeeks, month: addMonths }[kind];
  return formatIsoDate(add(parseISO(date), count));
}

export function getLastTwelveMonths(today: LocalDate): DateRange {
  return { from: shiftDate(shiftDate(today, "month", -12), "day", 1), to: today };
}

import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** A calendar date as "YYYY-MM-DD". Such dates compare correctly as text. */
export type LocalDate = string;

export const LOCAL_DATE_PATTERN = "yyyy-MM-dd";

export function getLocalDate(instant: Date, timezone: string): LocalDate {
  return format(instant, LOCAL_DATE_PATTERN, { in: tz(timezone) });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), LOCAL_DATE_PATTERN);
}

export function countDaysBetween(first: LocalDate, last: LocalDate): number {
  return differenceInCalendarDays(parseISO(last), parseISO(first));
}

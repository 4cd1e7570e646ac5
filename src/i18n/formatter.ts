import { TZDate, tz } from "@date-fns/tz";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { ja } from "date-fns/locale/ja";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import type { Language } from "@/i18n/language";

const DATE_LOCALES = { en: enGB, ja };

/** A `Date`, an ISO instant, or an ISO date, which is read in the formatter's time zone. */
type DateInput = Date | string;

export type Formatter = {
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "1 h 05 min" */
  formatDuration(minutes: number): string;
  /** "21:00" */
  formatTime(date: DateInput): string;
  /** A date-fns `pattern` from the dictionary; "Fri 15 Jan" by default. */
  formatDate(date: DateInput, pattern?: string): string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay(date: DateInput, now: Date): string;
  /** "Today 21:00" */
  formatDayAndTime(date: DateInput, now: Date): string;
  /** "17:58 today", for the middle of a sentence. */
  formatMoment(date: DateInput, now: Date): string;
};

export function createFormatter(t: TFunction, language: Language, timezone: string): Formatter {
  const inZone = { in: tz(timezone) };

  const convertToZone = (date: DateInput): Date =>
    typeof date === "string" ? parseISO(date, inZone) : new TZDate(date, timezone);

  const formatDate = (date: DateInput, pattern: string = t("common.datePattern")): string =>
    format(convertToZone(date), pattern, { locale: DATE_LOCALES[language] });

  const formatTime = (date: DateInput): string => formatDate(date, "HH:mm");

  function findRelativeDay(date: DateInput, now: Date): "yesterday" | "today" | "tomorrow" | null {
    const dayOffset = differenceInCalendarDays(convertToZone(date), now, inZone);
    return (["yesterday", "today", "tomorrow"] as const)[dayOffset + 1] ?? null;
  }

  function formatDay(date: DateInput, now: Date): string {
    const relativeDay = findRelativeDay(date, now);
    return relativeDay ? t(`common.day.${relativeDay}`) : formatDate(date);
  }

  return {
    formatDate,
    formatTime,
    formatDay,
    formatDayAndTime: (date, now) => `${formatDay(date, now)} ${formatTime(date)}`,
    formatMoment: (date, now) =>
      t(`common.moment.${findRelativeDay(date, now) ?? "dated"}`, {
        time: formatTime(date),
        date: formatDate(date),
      }),
    formatNumber: (value, maximumFractionDigits = 0) =>
      new Intl.NumberFormat(language, { maximumFractionDigits }).format(value),
    formatDuration(totalMinutes) {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) return t("common.duration.minutes", { minutes });
      if (minutes === 0) return t("common.duration.hours", { hours });
      return t("common.duration.both", { hours, minutes: String(minutes).padStart(2, "0") });
    },
  };
}

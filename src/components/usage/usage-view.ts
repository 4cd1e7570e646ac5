import type { TFunction } from "i18next";
import type { Schemas } from "@/domain/api-types";
import type { DateRange, PeriodKind } from "@/domain/usage-period";
import type { Formatter } from "@/i18n/formatter";

export type Usage = Schemas["UsageResponse"];
export type UsageDay = Schemas["UsageDayResponse"];

export type ChartColumn = {
  /** A date, or an hour as "HH". */
  key: string;
  /** `outside` is before the history or still to come. */
  state: "measured" | "gap" | "outside";
  isAway: boolean;
  litres: number;
  heatingMinutes: number;
  title: string;
  axisLabel: string | null;
};

export type Comparison = { text: string; isLower: boolean };

const HOUR_LABEL_INTERVAL = 6;
const DAY_LABEL_INTERVAL = 7;
const MAX_USUAL_DIFFERENCE_PCT = 2;

const padHour = (hour: number): string => String(hour).padStart(2, "0");

export function listDayColumns(
  t: TFunction,
  { formatDate }: Formatter,
  usage: Usage,
  today: string,
): ChartColumn[] {
  const isWeek = usage.days.length <= DAY_LABEL_INTERVAL;
  return usage.days.map((day, index) => {
    const isOutside = day.date < usage.firstDate || day.date > today;
    const hasAxisLabel = isWeek || index % DAY_LABEL_INTERVAL === 0;
    return {
      key: day.date,
      state: getColumnState(day.hotWaterL === null, isOutside),
      isAway: day.isAway,
      litres: day.hotWaterL ?? 0,
      heatingMinutes: day.heatingMinutes ?? 0,
      title: formatDate(day.date, t("usage.pattern.day")),
      axisLabel: hasAxisLabel ? formatDate(day.date, isWeek ? "EEEEE" : "d") : null,
    };
  });
}

/** `currentHour` is null unless `day` is today. */
export function listHourColumns(day: UsageDay, currentHour: number | null): ChartColumn[] {
  return day.hourlyLitres.map((litres, hour) => ({
    key: padHour(hour),
    // The current hour may have begun after the response, which then lists it as missing.
    state: getColumnState(day.missingHours.includes(hour), hour >= (currentHour ?? Infinity)),
    isAway: false,
    litres,
    heatingMinutes: day.hourlyHeatingMinutes[hour] ?? 0,
    title: `${padHour(hour)}:00 – ${padHour(hour + 1)}:00`,
    axisLabel: hour % HOUR_LABEL_INTERVAL === 0 ? padHour(hour) : null,
  }));
}

function getColumnState(lacksData: boolean, isOutside: boolean): ChartColumn["state"] {
  if (!lacksData) return "measured";
  return isOutside ? "outside" : "gap";
}

export function describeLitres(
  t: TFunction,
  formatter: Formatter,
  litres: number,
  isEstimated: boolean,
): string {
  const value = formatter.formatNumber(litres);
  return isEstimated ? t("usage.estimatedLitres", { value }) : t("common.litres", { value });
}

export function describeColumn(
  t: TFunction,
  formatter: Formatter,
  column: ChartColumn,
  isEstimated: boolean,
): string {
  const reading =
    column.state === "measured"
      ? t("usage.reading", {
          litres: describeLitres(t, formatter, column.litres, isEstimated),
          duration: formatter.formatDuration(column.heatingMinutes),
        })
      : t("usage.noData");
  return column.isAway ? `${reading} · ${t("usage.away")}` : reading;
}

export function compareWithUsual(t: TFunction, usage: Usage): Comparison | null {
  const { averageHotWaterL: average, usualHotWaterL: usual } = usage;
  if (!usual) return null;
  if (average === null) return { text: t("usage.usually", { value: usual }), isLower: false };
  const pct = Math.round((Math.abs(average - usual) / usual) * 100);
  if (pct <= MAX_USUAL_DIFFERENCE_PCT) return { text: t("usage.sameAsUsual"), isLower: false };
  const isLower = average < usual;
  return { text: t(isLower ? "usage.lessThanUsual" : "usage.moreThanUsual", { pct }), isLower };
}

export function describePeriod(
  t: TFunction,
  { formatDate }: Formatter,
  kind: PeriodKind,
  { from, to }: DateRange,
  today: string,
): string {
  if (kind === "month") return formatDate(from, t("usage.pattern.month"));
  const isThisYear = to.slice(0, 4) === today.slice(0, 4);
  const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
  const patterns = isOneMonth ? "weekInMonth" : "weekAcrossMonths";
  const start = formatDate(from, t(`usage.pattern.${patterns}.start`));
  const end = formatDate(to, t(`usage.pattern.${patterns}.end`));
  const text = kind === "day" ? formatDate(from, t("usage.pattern.day")) : `${start} – ${end}`;
  return isThisYear ? text : t("usage.withYear", { text, year: to.slice(0, 4) });
}

import { addLocalDays, countDaysBetween } from "@/domain/local-date";

const fillHours = (values) => Array.from({ length: 24 }, (_, hour) => values[hour] ?? 0);

export const GAP_DAY = {
  hotWaterL: null,
  heatingMinutes: null,
  heatingStart: null,
  heatingEnd: null,
  bathL: 0,
  bathCount: 0,
  hourlyLitres: fillHours({}),
  hourlyHeatingMinutes: fillHours({}),
  missingHours: Array.from({ length: 24 }, (_, hour) => hour),
  heatingRuns: [],
};

export function createHeatingRun(date, overrides = {}) {
  const times = { startTime: "05:00", endTime: "06:50", minutes: 110 };
  return { id: `run-${date}`, kind: "night", date, ...times, ...overrides };
}

/** 200 L and 110 minutes on each day up to today, except where `overridesByDate` differs. */
export function createUsage({ from, to }, overridesByDate = {}) {
  const days = Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => {
    const date = addLocalDays(from, index);
    return {
      date,
      hotWaterL: 200,
      heatingMinutes: 110,
      heatingStart: "05:00",
      heatingEnd: "06:50",
      bathL: 74,
      bathCount: 1,
      isAway: false,
      hourlyLitres: fillHours({ 7: 126, 20: 74 }),
      hourlyHeatingMinutes: fillHours({ 5: 60, 6: 50 }),
      missingHours: [],
      heatingRuns: [createHeatingRun(date)],
      ...(date > "2027-01-11" && GAP_DAY),
      ...overridesByDate[date],
    };
  });
  const history = { firstDate: "2027-01-02", hasHistory: true };
  return { days, ...history, averageHotWaterL: 200, usualHotWaterL: 250 };
}

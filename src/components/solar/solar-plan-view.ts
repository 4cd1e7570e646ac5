import {
  createUnavailableNotice,
  describeNextCheck,
  type ForecastNotice,
  type ForecastView,
  type SolarPlan,
  type ViewContext,
} from "@/components/solar/forecast-view";
import type { Heater } from "@/domain/api-types";
import { hasCapability } from "@/domain/heater";

const MINUTES_PER_HOUR = 60;

export function describeSolarPlan(context: ViewContext, plan: SolarPlan): ForecastView {
  const { t } = context;
  const footnote = describeNextCheck(context, plan.nextCheckAt);
  if (plan.date === null || plan.outcome === "off") {
    return { headline: t("solar.plan.waiting"), notices: [], footnote };
  }
  if (plan.isAwaitingForecast) {
    return { notices: [createUnavailableNotice(t, t("solar.plan.retrying"))], footnote };
  }
  const isConfirmed = plan.startTime !== null && plan.appliedAt !== null;
  return {
    headline: describeSchedule(context, plan, plan.date),
    detail: describeWeather(context, plan),
    confirmation: isConfirmed ? t("solar.plan.applied") : undefined,
    notices: listNotices(context, plan),
    footnote,
  };
}

/** A heater without modes takes only a start hour, and decides itself how long it heats. */
function hasPlannedDuration(heater: Heater): boolean {
  return hasCapability(heater, "setHeatingMode");
}

/** The local hours in which the plan heats. A shift starts on the hour. */
export function listShiftHours(heater: Heater, plan: SolarPlan): number[] {
  if (plan.startTime === null) return [];
  const startHour = Number.parseInt(plan.startTime, 10);
  const hourCount = Math.ceil(plan.plannedShiftMinutes / MINUTES_PER_HOUR);
  const length = hasPlannedDuration(heater) ? hourCount : 1;
  return Array.from({ length }, (_, index) => startHour + index);
}

function describeSchedule(context: ViewContext, plan: SolarPlan, date: string): string {
  const { t, formatter, heater, now } = context;
  const day = formatter.formatDay(date, now);
  const { startTime: start, plannedShiftMinutes: minutes } = plan;
  if (start === null) return t("solar.plan.nightHeating", { day });
  const key = plan.appliedAt === null ? "planned" : "shifted";
  if (!hasPlannedDuration(heater)) return t(`solar.plan.${key}Start`, { day, start });
  const endHour = Number.parseInt(start, 10) + Math.floor(minutes / MINUTES_PER_HOUR);
  const end = `${endHour}:${String(minutes % MINUTES_PER_HOUR).padStart(2, "0")}`;
  return t(`solar.plan.${key}`, { day, start, end });
}

function describeWeather(context: ViewContext, plan: SolarPlan): string | undefined {
  const { t, formatter, heater } = context;
  const { outcome, cloudPct, forecastSolarWm2 } = plan;
  if (outcome === "pausedForAway") return t("solar.plan.reason.pausedForAway");
  if (cloudPct === null || forecastSolarWm2 === null) return undefined;
  // Rounded down, so that a value just under the threshold never reads as the threshold.
  const values = { cloudPct, solarWm2: Math.floor(forecastSolarWm2) };
  switch (outcome) {
    case "shifted": {
      const weather = t("solar.plan.sunny", values);
      const duration = formatter.formatDuration(plan.plannedShiftMinutes);
      return hasPlannedDuration(heater) ? `${weather} · ${duration}` : weather;
    }
    case "cloudy":
    case "weakSun":
    case "stormReserve":
      return t(`solar.plan.reason.${outcome}`, values);
    default:
      return undefined;
  }
}

function listNotices({ t, isHeaterOffline }: ViewContext, plan: SolarPlan): ForecastNotice[] {
  const notices: ForecastNotice[] = [];
  if (plan.outcome === "forecastUnavailable") {
    notices.push(createUnavailableNotice(t, t("solar.plan.carriedOver")));
  }
  const title = t("solar.plan.notApplied");
  if (plan.isDeliveryPending) {
    const message = t(`solar.plan.delivery.${isHeaterOffline ? "heaterOffline" : "sending"}`);
    notices.push({ tone: "info", icon: "schedule", title, message });
  } else if (plan.startTime !== null && plan.appliedAt === null) {
    notices.push({ tone: "error", icon: "error", title, message: t("solar.plan.delivery.failed") });
  }
  return notices;
}

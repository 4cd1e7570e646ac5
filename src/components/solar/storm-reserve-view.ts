import {
  createUnavailableNotice,
  describeNextCheck,
  type ForecastNotice,
  type ForecastView,
  type StormReserve,
  type ViewContext,
} from "@/components/solar/forecast-view";
import type { HeaterStatus } from "@/domain/api-types";
import { hasCapability } from "@/domain/heater";

export function describeStormForecast(context: ViewContext, reserve: StormReserve): ForecastView {
  const { t, formatter, now } = context;
  const footnote = describeNextCheck(context, reserve.nextCheckAt);
  if (reserve.date === null) {
    const thresholds = { gustKmh: reserve.stormGustKmh, rainMm: reserve.stormPrecipitationMm };
    const message = t("solar.storm.thresholds", thresholds);
    return { notices: [{ tone: "info", icon: "air", message }], footnote };
  }
  const readings = (
    [
      ["gusts", reserve.maxGustKmh],
      ["rain", reserve.precipitationMm],
    ] as const
  ).flatMap(([name, value]) =>
    value === null ? [] : [t(`solar.storm.${name}`, { value: Math.floor(value) })],
  );
  if (!reserve.isStormForecast && readings.length < 2) {
    return { notices: [createUnavailableNotice(t, t("solar.storm.unavailable"))], footnote };
  }
  const day = formatter.formatDay(reserve.date, now);
  return {
    headline: t(reserve.isStormForecast ? "solar.storm.storm" : "solar.storm.calm", { day }),
    detail: readings.join(" · "),
    notices: [],
    footnote: reserve.phase === null ? footnote : undefined,
  };
}

/** What the heater is doing about a storm. It can outlast the setting. */
export function describeStormPhase(
  context: ViewContext,
  reserve: StormReserve,
  currentMode: HeaterStatus["heatingMode"],
): ForecastNotice | null {
  const { t, formatter, heater, isHeaterOffline, now } = context;
  const { phase, previousMode, endsAt } = reserve;
  if (phase === null || endsAt === null) return null;
  if (phase === "pending") {
    const key = hasCapability(heater, "setHeatingMode") ? "pendingMode" : "pendingExtraHeat";
    const message = t(`solar.storm.${isHeaterOffline ? "heaterOffline" : key}`);
    return { tone: "info", icon: "schedule", message };
  }
  if (phase === "filling" && currentMode !== null && currentMode !== "max") {
    const message = t("solar.storm.overridden", { mode: t(`home.heating.mode.${currentMode}`) });
    return { tone: "warning", icon: "warning", message };
  }
  const moment = formatter.formatMoment(endsAt, now);
  if (previousMode === null) {
    return { tone: "info", icon: "check-circle", message: t("solar.storm.filling", { moment }) };
  }
  const mode = t(`home.heating.mode.${previousMode}`);
  if (phase === "restoring") {
    return { tone: "info", icon: "restore", message: t("solar.storm.restoring", { mode }) };
  }
  const message = t("solar.storm.fillingThenRestoring", { moment, mode });
  return { tone: "info", icon: "check-circle", message };
}

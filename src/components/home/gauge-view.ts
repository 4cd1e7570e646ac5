import type { TFunction } from "i18next";
import type { Heater, HeaterStatus } from "@/domain/api-types";
import {
  type BathChoice,
  calculateFillMinutesLeft,
  countAvailableBaths,
  isBathActive,
  isBathFull,
  resolveBathSettings,
} from "@/domain/bath";
import { calculateTankPct, hasCapability } from "@/domain/heater";

// A full bath is drawn between these shares of the card, clear of its caption and its state.
const LOWEST_LEVEL_RATIO = 0.5;
const HIGHEST_LEVEL_RATIO = 0.7;

export type GaugeView = {
  label: string;
  ratio: number | null;
  value: string;
  /** Present when `value` is a number. */
  unit?: string;
  caption?: string;
  reading?: string;
  /** Where the usual water level is drawn. */
  markerRatio?: number;
};

export function createTankView(t: TFunction, heater: Heater, status: HeaterStatus): GaugeView {
  const { tankRemainingL: remainingL, tankTempC: tempC } = status;
  const capacityL = heater.tankCapacityL;
  const percent = calculateTankPct(remainingL, capacityL);
  const base = {
    label: t("home.tank.label"),
    ratio: percent === null ? null : percent / 100,
    caption: tempC === null ? undefined : t("home.tank.temperature", { tempC }),
  };
  if (remainingL === null) {
    return { ...base, value: t("common.unknown"), reading: t("home.tank.noReading") };
  }
  if (capacityL === null) {
    return { ...base, value: `${remainingL}`, unit: "L", reading: t("home.tank.unknownCapacity") };
  }
  const reading = t("home.tank.litres", { remainingL, capacityL });
  return { ...base, value: `${percent}`, unit: "%", reading };
}

export function createBathView(
  t: TFunction,
  heater: Heater,
  status: HeaterStatus,
  usualBath: BathChoice,
): GaugeView {
  const state = status.bathState;
  const hasMarker = state === "off" && hasCapability(heater, "setBathLevel");
  return {
    label: t("home.bath.label"),
    ratio: calculateBathRatio(heater, status),
    value: state === null ? t("common.unknown") : t(`home.bath.state.${state}`),
    caption: describeBathOutlook(t, heater, status, usualBath),
    reading: describeBathTemperature(t, heater, status),
    markerRatio: hasMarker ? calculateLevelRatio(heater, usualBath.level) : undefined,
  };
}

export function describeBathTemperature(
  t: TFunction,
  heater: Heater,
  { bathTempC: tempC }: HeaterStatus,
): string | undefined {
  if (tempC === null) return undefined;
  return hasCapability(heater, "measureBathTemperature")
    ? t("common.celsius", { value: tempC })
    : t("home.bath.temperatureSetting", { tempC });
}

export function describeHeating(t: TFunction, status: HeaterStatus): string {
  const { heatingState: state, heatingMode } = status;
  const mode = heatingMode === null ? null : t(`home.heating.mode.${heatingMode}`);
  if (state === null) return mode ?? t("common.unknown");
  if (mode === null || state === "extra" || state === "stoppedAway") {
    return t(`home.heating.state.${state}`);
  }
  return t(`home.heating.modeAndState.${state}`, { mode });
}

function calculateLevelRatio({ rules }: Heater, level: number): number {
  const share = (level - 1) / (rules.bathVolumesL.length - 1);
  return LOWEST_LEVEL_RATIO + share * (HIGHEST_LEVEL_RATIO - LOWEST_LEVEL_RATIO);
}

function calculateBathRatio(heater: Heater, status: HeaterStatus): number | null {
  if (status.bathState === "off") return 0;
  const fillPct = isBathFull(status) ? 100 : status.bathFillPct;
  if (!isBathActive(status) || fillPct === null) return null;
  const fullRatio = status.bathLevel === null ? 1 : calculateLevelRatio(heater, status.bathLevel);
  return (fullRatio * fillPct) / 100;
}

function describeBathOutlook(
  t: TFunction,
  heater: Heater,
  status: HeaterStatus,
  usualBath: BathChoice,
): string | undefined {
  if (status.bathState === "keepingWarm") return t("home.bath.ready");
  if (status.bathState === "filling") {
    const minutes = calculateFillMinutesLeft(heater.rules, status);
    return minutes === null ? undefined : t("home.bath.readyIn", { minutes });
  }
  if (status.bathState !== "off") return undefined;
  const settings = resolveBathSettings(heater, status, usualBath);
  const count = countAvailableBaths(heater.rules, status, settings);
  if (count === null) return undefined;
  if (count === 0) return t("home.bath.unavailable");
  const isEstimate = settings.level === null || status.tankTempC === null;
  return t(isEstimate ? "home.bath.estimated" : "home.bath.available", { count });
}

import type { Heater, HeaterRules, HeaterStatus } from "@/domain/api-types";
import { hasCapability } from "@/domain/heater";

export type BathChoice = { tempC: number; level: number };

/** A null value is unknown, and stays as the wall panel has it. */
export type BathSettings = { tempC: number | null; level: number | null };

export type FillRefusal = "heaterFault" | "bathAlreadyFilling" | "notEnoughHotWater";

export type ReheatRefusal = "heaterFault" | "bathAlreadyFilling" | "bathAlreadyReheating";

export const DEFAULT_BATH_CHOICE: BathChoice = { tempC: 41, level: 6 };

/** What a fill would use: the choice where the heater accepts one, else its own setting. */
export function resolveBathSettings(
  heater: Heater,
  status: HeaterStatus | undefined,
  choice: BathChoice,
): BathSettings {
  const panelTempC = hasCapability(heater, "measureBathTemperature") ? null : status?.bathTempC;
  return {
    tempC: hasCapability(heater, "setBathTemperature") ? choice.tempC : (panelTempC ?? null),
    level: hasCapability(heater, "setBathLevel") ? choice.level : (status?.bathLevel ?? null),
  };
}

export function getBathVolumeL(rules: HeaterRules, level: number | null): number | null {
  return level === null ? null : (rules.bathVolumesL[level - 1] ?? null);
}

/** An estimate: what is unknown is taken from the default bath and the reference heater. */
export function estimateBathTankL(
  rules: HeaterRules,
  settings: BathSettings,
  tankTempC: number | null,
): number {
  const volumeL = getBathVolumeL(rules, settings.level ?? DEFAULT_BATH_CHOICE.level) ?? 0;
  const bathRiseC = (settings.tempC ?? DEFAULT_BATH_CHOICE.tempC) - rules.mainsTempC;
  const tankRiseC = (tankTempC ?? rules.referenceTankTempC) - rules.mainsTempC;
  // No amount of water from a tank that is cooler than the bath is enough.
  return tankRiseC < bathRiseC ? Number.POSITIVE_INFINITY : (volumeL * bathRiseC) / tankRiseC;
}

export function countAvailableBaths(
  rules: HeaterRules,
  status: HeaterStatus,
  settings: BathSettings,
): number | null {
  if (status.tankRemainingL === null) return null;
  if (status.tankRemainingL < rules.minTankLForBath) return 0;
  return Math.floor(status.tankRemainingL / estimateBathTankL(rules, settings, status.tankTempC));
}

export function calculateFillMinutesLeft(rules: HeaterRules, status: HeaterStatus): number | null {
  const volumeL = getBathVolumeL(rules, status.bathLevel);
  if (volumeL === null || status.bathFillPct === null) return null;
  const missingL = (volumeL * (100 - status.bathFillPct)) / 100;
  return Math.max(1, Math.ceil(missingL / rules.bathFillLPerMinute));
}

export function isBathFull(status: HeaterStatus | undefined): boolean {
  return status?.bathState === "keepingWarm" || status?.bathState === "reheating";
}

export function isBathActive(status: HeaterStatus | undefined): boolean {
  return status?.bathState === "filling" || isBathFull(status);
}

export function hasScaldRisk(rules: HeaterRules, tempC: number | null): boolean {
  return tempC !== null && tempC >= rules.scaldTempC;
}

export function findFillRefusal(rules: HeaterRules, status: HeaterStatus): FillRefusal | null {
  if (status.bathState === "error") return "heaterFault";
  if (status.bathState === "filling") return "bathAlreadyFilling";
  const isTankLow = status.tankRemainingL !== null && status.tankRemainingL < rules.minTankLForBath;
  return isTankLow ? "notEnoughHotWater" : null;
}

export function findReheatRefusal(status: HeaterStatus | undefined): ReheatRefusal | null {
  if (status?.bathState === "error") return "heaterFault";
  if (status?.bathState === "filling") return "bathAlreadyFilling";
  return status?.bathState === "reheating" ? "bathAlreadyReheating" : null;
}

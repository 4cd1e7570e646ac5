import type { Heater, HeaterStatus, Schemas } from "@/domain/api-types";

export type HeatingMode = Schemas["HeatingMode"];
export type ExtraHeatAmount = Schemas["ExtraHeatAmount"];
export type ExtraHeatRefusal = "heatingStoppedForAway" | "tankFull";

export const HEATING_MODES: HeatingMode[] = ["low", "medium", "high", "max"];
export const EXTRA_HEAT_AMOUNTS: ExtraHeatAmount[] = ["small", "medium", "large"];

/** Infinite when the capacity or the reading is unknown. */
function calculateFreeL(heater: Heater, remainingL: number | null): number {
  if (heater.tankCapacityL === null || remainingL === null) return Number.POSITIVE_INFINITY;
  return Math.max(0, heater.tankCapacityL - remainingL);
}

/** What `amount` adds, which is no more than the tank has room for. */
export function estimateExtraHeat(
  heater: Heater,
  remainingL: number | null,
  amount: ExtraHeatAmount,
): { volumeL: number; minutes: number } {
  const { extraHeatL, heatingLPerHour } = heater.rules;
  const volumeL = Math.min(extraHeatL[amount] ?? 0, calculateFreeL(heater, remainingL));
  return { volumeL, minutes: Math.ceil((volumeL / heatingLPerHour) * 60) };
}

export function findExtraHeatRefusal(
  heater: Heater,
  status: HeaterStatus | undefined,
): ExtraHeatRefusal | null {
  if (status?.heatingState === "stoppedAway") return "heatingStoppedForAway";
  return calculateFreeL(heater, status?.tankRemainingL ?? null) === 0 ? "tankFull" : null;
}

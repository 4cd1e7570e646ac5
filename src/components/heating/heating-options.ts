import type { TFunction } from "i18next";
import type { LevelOption } from "@/components/heating/level-options";
import type { Heater } from "@/domain/api-types";
import {
  EXTRA_HEAT_AMOUNTS,
  type ExtraHeatAmount,
  estimateExtraHeat,
  HEATING_MODES,
  type HeatingMode,
} from "@/domain/heating";

export function listExtraHeatOptions(
  t: TFunction,
  heater: Heater,
  remainingL: number | null,
): LevelOption<ExtraHeatAmount>[] {
  const largestL = Math.max(...Object.values(heater.rules.extraHeatL));
  return EXTRA_HEAT_AMOUNTS.map((value) => {
    const { volumeL, minutes } = estimateExtraHeat(heater, remainingL, value);
    return {
      value,
      name: t(`heating.extra.amount.${value}`),
      amount: `+${t("common.litres", { value: volumeL })}`,
      caption: t("heating.extra.duration", { minutes }),
      share: volumeL / largestL,
    };
  });
}

export function listModeOptions(t: TFunction, heater: Heater): LevelOption<HeatingMode>[] {
  const { tankCapacityL, rules } = heater;
  return HEATING_MODES.map((value) => {
    const percent = rules.modeCapacityPct[value] ?? 0;
    const volumeL = tankCapacityL === null ? null : Math.round((tankCapacityL * percent) / 100);
    return {
      value,
      name: t(`home.heating.mode.${value}`),
      amount: `${percent}%`,
      caption: volumeL === null ? undefined : t("common.litres", { value: volumeL }),
      share: percent / 100,
    };
  });
}

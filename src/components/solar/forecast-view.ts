import type { TFunction } from "i18next";
import type { IconName } from "@/design-system/atoms/icon";
import type { NoticeTone } from "@/design-system/molecules/notice";
import type { Heater, Schemas } from "@/domain/api-types";
import type { Formatter } from "@/i18n/formatter";

export type SolarPlan = Schemas["SolarPlanResponse"];
export type StormReserve = Schemas["StormReserveResponse"];

export type ViewContext = {
  t: TFunction;
  formatter: Formatter;
  heater: Heater;
  isHeaterOffline: boolean;
  now: Date;
};

export type ForecastNotice = { tone: NoticeTone; icon: IconName; title?: string; message: string };

/** What a card says about a forecast. */
export type ForecastView = {
  headline?: string;
  detail?: string;
  confirmation?: string;
  notices: ForecastNotice[];
  footnote?: string;
};

export type ForecastBlocker = "notConfigured" | "noHomeLocation" | "pausedForAway";

export function findForecastBlocker(
  heater: Heater,
  state: SolarPlan | StormReserve,
): ForecastBlocker | null {
  if (!state.isForecastConfigured) return "notConfigured";
  if (!heater.hasHomeLocation) return "noHomeLocation";
  return state.isPausedForAway ? "pausedForAway" : null;
}

export function describeNextCheck(
  { t, formatter, now }: ViewContext,
  nextCheckAt: string | null,
): string | undefined {
  if (nextCheckAt === null) return undefined;
  if (new Date(nextCheckAt) <= now) return t("solar.plan.checking");
  return t("solar.plan.nextCheck", { moment: formatter.formatMoment(nextCheckAt, now) });
}

export function createUnavailableNotice(t: TFunction, message: string): ForecastNotice {
  return { tone: "warning", icon: "cloud-off", title: t("solar.plan.unavailable"), message };
}

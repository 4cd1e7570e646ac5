import { addMinutes } from "date-fns/addMinutes";
import type { TFunction } from "i18next";
import type { HeaterRules, HeaterStatus } from "@/domain/api-types";
import { calculateFillMinutesLeft } from "@/domain/bath";
import type { Formatter } from "@/i18n/formatter";

export type BathStep = { label: string; state: "finished" | "current" | "upcoming"; time?: string };

export function createBathSteps(
  t: TFunction,
  { formatTime }: Formatter,
  rules: HeaterRules,
  status: HeaterStatus,
): BathStep[] {
  const since = status.bathStateSince === null ? undefined : formatTime(status.bathStateSince);
  const now = t("bath.progress.now");
  if (status.bathState === "reheating") {
    return [
      { label: t("bath.progress.confirmed"), state: "finished", time: since },
      { label: t("home.bath.state.reheating"), state: "current", time: now },
      { label: t("bath.progress.keepingWarm"), state: "upcoming" },
    ];
  }
  if (status.bathState === "keepingWarm") {
    return [
      { label: t("bath.progress.confirmed"), state: "finished" },
      { label: t("bath.progress.filling"), state: "finished" },
      { label: t("bath.progress.done"), state: "finished", time: since },
      { label: t("bath.progress.keepingWarm"), state: "current", time: now },
    ];
  }
  const minutesLeft = calculateFillMinutesLeft(rules, status);
  const readyAt =
    minutesLeft === null || status.reportedAt === null
      ? undefined
      : t("bath.progress.about", { time: formatTime(addMinutes(status.reportedAt, minutesLeft)) });
  return [
    { label: t("bath.progress.confirmed"), state: "finished", time: since },
    { label: t("bath.progress.filling"), state: "current", time: now },
    { label: t("bath.progress.done"), state: "upcoming", time: readyAt },
    { label: t("bath.progress.keepingWarm"), state: "upcoming" },
  ];
}

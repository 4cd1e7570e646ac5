import type { TFunction } from "i18next";
import { describeCommandFailure } from "@/components/common/error-message";
import { describeBathSettings } from "@/components/reservations/reservation-view";
import type { Command } from "@/domain/api-types";
import { isCommandOpen } from "@/domain/commands";
import type { Formatter } from "@/i18n/formatter";

export type ActivityOutcome = "inProgress" | "done" | "failed" | "unconfirmed" | "replaced";

export type ActivityView = {
  title: string;
  detail: string | undefined;
  sender: string;
  outcome: ActivityOutcome;
  /** Why the heater did not do it. */
  reason: string | undefined;
};

export function createActivityView(
  t: TFunction,
  formatter: Formatter,
  command: Command,
): ActivityView {
  const outcome = getOutcome(command);
  const isSolarShift = "solarShift" in command.params && !command.params.heatingMode;
  return {
    title: t(`activity.type.${isSolarShift ? "solarShift" : command.type}`),
    detail: describeParams(t, formatter, command),
    sender: command.userDisplayName ?? t(`activity.origin.${command.origin}`),
    outcome,
    reason: outcome === "failed" ? describeCommandFailure(t, command) : undefined,
  };
}

function getOutcome(command: Command): ActivityOutcome {
  if (isCommandOpen(command)) return "inProgress";
  if (command.state === "done") return "done";
  if (command.state === "expired" || command.failReason === "notConfirmed") return "unconfirmed";
  return command.failReason === "superseded" ? "replaced" : "failed";
}

function describeParams(
  t: TFunction,
  { formatDate, formatDuration }: Formatter,
  { params }: Command,
): string | undefined {
  if ("tempC" in params)
    return describeBathSettings(t, { tempC: params.tempC, level: params.level }) || undefined;
  if ("amount" in params) return t(`heating.extra.amount.${params.amount}`);
  if ("end" in params) return t("away.until", { date: formatDate(params.end) });
  if (params.heatingMode) return t(`home.heating.mode.${params.heatingMode}`);
  if (!params.solarShift) return undefined;
  const { date, plannedShiftMinutes: minutes } = params.solarShift;
  return t(minutes === 0 ? "activity.noShift" : "activity.shift", {
    date: formatDate(date),
    duration: formatDuration(minutes),
  });
}

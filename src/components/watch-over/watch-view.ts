import type { TFunction } from "i18next";
import type { Schemas } from "@/domain/api-types";
import type { Formatter } from "@/i18n/formatter";

export type WatchSetting = Schemas["WatchSettingResponse"];
export type WatchCheck = Schemas["WatchCheckResponse"];

export function summarizeSetting(t: TFunction, setting: WatchSetting): string {
  if (!setting.enabled) return t("watchOver.off");
  return t("watchOver.summary", { time: setting.time, count: setting.recipients.length });
}

export function describeMember(
  t: TFunction,
  member: Schemas["WatchMemberResponse"],
  ownUserId: string | undefined,
): string {
  const name = member.displayName;
  return member.userId === ownUserId ? t("watchOver.you", { name }) : name;
}

/** The check's time, what qualifies its result and, on a second line, the last use. */
export function describeCheck(
  t: TFunction,
  formatter: Formatter,
  check: WatchCheck,
  now: Date,
): string {
  const { lastUseAt } = check;
  const summary = [
    formatter.formatDayAndTime(check.scheduledAt, now),
    check.isAway && t("watchOver.away"),
    check.isLate && t("watchOver.late"),
    check.result === "dataGap" && t("watchOver.dataGap"),
  ]
    .filter(Boolean)
    .join(" · ");
  if (lastUseAt === null) return summary;
  return `${summary}\n${t("watchOver.lastUse", { moment: formatter.formatMoment(lastUseAt, now) })}`;
}

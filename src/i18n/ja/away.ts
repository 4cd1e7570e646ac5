import type * as en from "@/i18n/en/away";
import type { Translation } from "@/i18n/translation";

export const away: Translation<typeof en.away> = {};

export const awayErrors: Translation<typeof en.awayErrors> = {
  awayStartInPast: "過去の日付です。今日以降を選んでください。",
  awayStartTooLate: "1年以内の日付を選んでください。",
  awayEndBeforeStart: "帰宅日は出発日以降にしてください。",
  awayTooLong: "休止できるのは14日間までです。",
  awayAlreadyStarted: "すでに休止が始まっています。解除してから設定し直してください。",
};

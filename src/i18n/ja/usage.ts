import type * as en from "@/i18n/en/usage";
import type { Translation } from "@/i18n/translation";

export const usage: Translation<typeof en.usage> = {};

export const usageErrors: Translation<typeof en.usageErrors> = {
  dateRangeReversed: "終了日が開始日より前になっています。日付を選び直してください。",
  dateRangeTooLong: "1年を超える期間は指定できません。期間を短くしてください。",
};

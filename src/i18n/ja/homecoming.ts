import type * as en from "@/i18n/en/homecoming";
import type { Translation } from "@/i18n/translation";

export const homecoming: Translation<typeof en.homecoming> = {};

export const homecomingErrors: Translation<typeof en.homecomingErrors> = {
  homecomingNeedsHome: "先に自宅の位置を設定してください。",
};

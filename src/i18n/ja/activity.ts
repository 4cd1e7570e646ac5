import type * as en from "@/i18n/en/activity";
import type { Translation } from "@/i18n/translation";

export const activity: Translation<typeof en.activity> = {};

export const activityErrors: Translation<typeof en.activityErrors> = {};

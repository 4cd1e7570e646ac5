import type * as en from "@/i18n/en/away";
import type { Translation } from "@/i18n/translation";

export const away: Translation<typeof en.away> = {};

export const awayErrors: Translation<typeof en.awayErrors> = {};

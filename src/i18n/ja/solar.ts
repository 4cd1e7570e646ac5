import type * as en from "@/i18n/en/solar";
import type { Translation } from "@/i18n/translation";

export const solar: Translation<typeof en.solar> = {};

export const solarErrors: Translation<typeof en.solarErrors> = {};

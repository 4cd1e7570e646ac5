import type * as en from "@/i18n/en/heating";
import type { Translation } from "@/i18n/translation";

export const heating: Translation<typeof en.heating> = {};

export const heatingErrors: Translation<typeof en.heatingErrors> = {};

import type * as en from "@/i18n/en/support";
import type { Translation } from "@/i18n/translation";

export const support: Translation<typeof en.support> = {};

export const supportErrors: Translation<typeof en.supportErrors> = {};

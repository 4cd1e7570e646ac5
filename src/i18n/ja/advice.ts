import type * as en from "@/i18n/en/advice";
import type { Translation } from "@/i18n/translation";

export const advice: Translation<typeof en.advice> = {};

export const adviceErrors: Translation<typeof en.adviceErrors> = {};

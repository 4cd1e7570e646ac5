import type * as en from "@/i18n/en/usage";
import type { Translation } from "@/i18n/translation";

export const usage: Translation<typeof en.usage> = {};

export const usageErrors: Translation<typeof en.usageErrors> = {};

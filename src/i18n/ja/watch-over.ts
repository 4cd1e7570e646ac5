import type * as en from "@/i18n/en/watch-over";
import type { Translation } from "@/i18n/translation";

export const watchOver: Translation<typeof en.watchOver> = {};

export const watchOverErrors: Translation<typeof en.watchOverErrors> = {};

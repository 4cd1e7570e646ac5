import type * as en from "@/i18n/en/settings";
import type { Translation } from "@/i18n/translation";

export const settings: Translation<typeof en.settings> = {};

export const settingsErrors: Translation<typeof en.settingsErrors> = {};

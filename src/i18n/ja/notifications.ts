import type * as en from "@/i18n/en/notifications";
import type { Translation } from "@/i18n/translation";

export const notifications: Translation<typeof en.notifications> = {};

export const notificationsErrors: Translation<typeof en.notificationsErrors> = {};

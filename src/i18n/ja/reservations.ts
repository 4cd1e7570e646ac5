import type * as en from "@/i18n/en/reservations";
import type { Translation } from "@/i18n/translation";

export const reservations: Translation<typeof en.reservations> = {};

export const reservationsErrors: Translation<typeof en.reservationsErrors> = {};

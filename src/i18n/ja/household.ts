import type * as en from "@/i18n/en/household";
import type { Translation } from "@/i18n/translation";

export const household: Translation<typeof en.household> = {};

export const householdErrors: Translation<typeof en.householdErrors> = {};

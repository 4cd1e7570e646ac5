import { account, accountErrors } from "@/i18n/en/account";
import { activity } from "@/i18n/en/activity";
import { advice } from "@/i18n/en/advice";
import { away, awayErrors } from "@/i18n/en/away";
import { bath } from "@/i18n/en/bath";
import { command, commandErrors } from "@/i18n/en/command";
import { common, commonErrors } from "@/i18n/en/common";
import { heating } from "@/i18n/en/heating";
import { home } from "@/i18n/en/home";
import { homecoming, homecomingErrors } from "@/i18n/en/homecoming";
import { household, householdErrors } from "@/i18n/en/household";
import { link, linkErrors } from "@/i18n/en/link";
import { notifications } from "@/i18n/en/notifications";
import { reservations, reservationsErrors } from "@/i18n/en/reservations";
import { settings } from "@/i18n/en/settings";
import { solar } from "@/i18n/en/solar";
import { support, supportErrors } from "@/i18n/en/support";
import { usage, usageErrors } from "@/i18n/en/usage";
import { watchOver, watchOverErrors } from "@/i18n/en/watch-over";

export const en = {
  common,
  account,
  link,
  home,
  bath,
  command,
  reservations,
  away,
  heating,
  activity,
  notifications,
  homecoming,
  household,
  settings,
  usage,
  watchOver,
  advice,
  solar,
  support,
  // One sentence for each error code of the API.
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...linkErrors,
    ...commandErrors,
    ...reservationsErrors,
    ...awayErrors,
    ...homecomingErrors,
    ...householdErrors,
    ...usageErrors,
    ...watchOverErrors,
    ...supportErrors,
  },
};

import { account, accountErrors } from "@/i18n/ja/account";
import { activity } from "@/i18n/ja/activity";
import { advice } from "@/i18n/ja/advice";
import { away, awayErrors } from "@/i18n/ja/away";
import { bath } from "@/i18n/ja/bath";
import { command, commandErrors } from "@/i18n/ja/command";
import { common, commonErrors } from "@/i18n/ja/common";
import { heating } from "@/i18n/ja/heating";
import { home } from "@/i18n/ja/home";
import { homecoming, homecomingErrors } from "@/i18n/ja/homecoming";
import { household, householdErrors } from "@/i18n/ja/household";
import { link, linkErrors } from "@/i18n/ja/link";
import { notifications } from "@/i18n/ja/notifications";
import { reservations, reservationsErrors } from "@/i18n/ja/reservations";
import { settings } from "@/i18n/ja/settings";
import { solar } from "@/i18n/ja/solar";
import { support, supportErrors } from "@/i18n/ja/support";
import { usage, usageErrors } from "@/i18n/ja/usage";
import { watchOver, watchOverErrors } from "@/i18n/ja/watch-over";

export const ja = {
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

import { account, accountErrors } from "@/i18n/en/account";
import { bath } from "@/i18n/en/bath";
import { command, commandErrors } from "@/i18n/en/command";
import { common, commonErrors } from "@/i18n/en/common";
import { home } from "@/i18n/en/home";
import { link, linkErrors } from "@/i18n/en/link";

export const en = {
  common,
  account,
  link,
  home,
  bath,
  command,
  // One sentence for each error code of the API.
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...linkErrors,
    ...commandErrors,
  },
};

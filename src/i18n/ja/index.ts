import { account, accountErrors } from "@/i18n/ja/account";
import { bath } from "@/i18n/ja/bath";
import { command, commandErrors } from "@/i18n/ja/command";
import { common, commonErrors } from "@/i18n/ja/common";
import { home } from "@/i18n/ja/home";
import { link, linkErrors } from "@/i18n/ja/link";

export const ja = {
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

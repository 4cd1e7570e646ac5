import type * as en from "@/i18n/en/watch-over";
import type { Translation } from "@/i18n/translation";

export const watchOver: Translation<typeof en.watchOver> = {};

export const watchOverErrors: Translation<typeof en.watchOverErrors> = {
  recipientsRequired: "通知先を1人以上選んでください。",
  recipientNotInHousehold: "選んだ人はもうメンバーではありません。選び直してください。",
};

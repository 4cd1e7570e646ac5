import { useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { HeaterContext } from "@/composition/use-heater";
import { useLanguage } from "@/composition/use-language";
import { createFormatter, type Formatter } from "@/i18n/formatter";

/** Formats in the app's language, and in the heater's time zone where the screen has a heater. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device } = useContainer().services;
  const timezone = useContext(HeaterContext)?.timezone ?? device.getTimezone();
  return useMemo(() => createFormatter(t, language, timezone), [t, language, timezone]);
}

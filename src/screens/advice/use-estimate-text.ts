import { useTranslation } from "react-i18next";
import { formatMoney } from "@/components/advice/money";
import { useFormatter } from "@/composition/use-formatter";
import { useLanguage } from "@/composition/use-language";
import type { Schemas } from "@/domain/api-types";

type EstimateText = { value: string; caption: string; sentence: string };

/** Describes a monthly saving or cost in money, or in heating time without a tariff. */
export function useEstimateText(
  currency: Schemas["Currency"] | undefined,
): (effect: Schemas["MonthlyEffect"]) => EstimateText {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const language = useLanguage();
  return ({ amount, minutes, isSaving }) => {
    const hasMoney = amount !== null && currency !== undefined;
    const value = hasMoney ? formatMoney(amount, currency, language) : formatDuration(minutes);
    return {
      value,
      caption: t(`advice.effect.${hasMoney ? "money" : "time"}${isSaving ? "Saving" : "Cost"}`),
      sentence: t(`advice.effect.${hasMoney ? "tipMoney" : "tipTime"}`, { value }),
    };
  };
}

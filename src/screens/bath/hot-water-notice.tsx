import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useHeater } from "@/composition/use-heater";
import { Notice } from "@/design-system/molecules/notice";
import type { HeaterStatus } from "@/domain/api-types";
import { type BathSettings, estimateBathTankL, findFillRefusal } from "@/domain/bath";

type Props = { status: HeaterStatus; settings: BathSettings };

/** Why the bath cannot fill, or may not fill completely. */
export function HotWaterNotice({ status, settings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { rules } = useHeater();
  const refusal = findFillRefusal(rules, status);
  const remainingL = status.tankRemainingL;

  if (refusal !== null) return <Notice tone="error" message={t(`errors.${refusal}`)} />;
  if (remainingL === null) return <Notice tone="warning" message={t("bath.unknownLitres")} />;
  if (estimateBathTankL(rules, settings, status.tankTempC) <= remainingL) return null;
  return <Notice tone="warning" message={t("bath.shortage", { remainingL })} />;
}

import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useHeater } from "@/composition/use-heater";
import { Notice } from "@/design-system/molecules/notice";
import type { HeaterStatus } from "@/domain/api-types";
import { type BathSettings, estimateBathTankL, findFillRefusal } from "@/domain/bath";
import { hasCapability } from "@/domain/heater";
import { findExtraHeatRefusal } from "@/domain/heating";

type Props = { status: HeaterStatus; settings: BathSettings };

/** Why the bath cannot fill, or may not fill completely. */
export function HotWaterNotice({ status, settings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const refusal = findFillRefusal(heater.rules, status);
  const remainingL = status.tankRemainingL;
  const canAddHeat = hasCapability(heater, "extraHeat") && !findExtraHeatRefusal(heater, status);
  const action = canAddHeat
    ? {
        label: t("bath.addHeat"),
        onPress: () => navigation.dispatch(StackActions.replace("ExtraHeating")),
      }
    : undefined;

  if (refusal !== null) {
    const remedy = refusal === "notEnoughHotWater" ? action : undefined;
    return <Notice tone="error" message={t(`errors.${refusal}`)} action={remedy} />;
  }
  if (remainingL === null) {
    return <Notice tone="warning" message={t("bath.unknownLitres")} action={action} />;
  }
  if (estimateBathTankL(heater.rules, settings, status.tankTempC) <= remainingL) return null;
  return <Notice tone="warning" message={t("bath.shortage", { remainingL })} action={action} />;
}

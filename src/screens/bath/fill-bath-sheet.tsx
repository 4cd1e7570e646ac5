import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BathProgress } from "@/components/bath/bath-progress";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { useFormatter } from "@/composition/use-formatter";
import { useAvailability, useHeater, useStatus } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { isBathFull } from "@/domain/bath";
import { hasCapability } from "@/domain/heater";
import { FillBathForm } from "@/screens/bath/fill-bath-form";
import { ReheatButton } from "@/screens/bath/reheat-button";
import { StopBathButton } from "@/screens/bath/stop-bath-button";
import { useCommand } from "@/screens/hooks/use-command";
import { CommandSheet } from "@/screens/layout/command-sheet";
import { SheetPage } from "@/screens/layout/sheet-page";

export function FillBathSheet(): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  const status = useStatus();
  const availability = useAvailability();
  const formatter = useFormatter();
  const fill = useCommand();
  const [isRefilling, setIsRefilling] = useState(false);
  const canControl = heater.canOperate && hasCapability(heater, "fillBath");
  const canReheat = hasCapability(heater, "reheatBath");
  const state = status?.bathState;
  const offersReheat = canControl && state === "keepingWarm";
  const showsProgress =
    state === "filling" || ((state === "keepingWarm" || state === "reheating") && !isRefilling);

  if (status && showsProgress) {
    return (
      <SheetPage title={t(`bath.progress.title.${state}`)}>
        <BathProgress
          heater={heater}
          status={status}
          formatter={formatter}
          isStale={availability !== "live"}
        />
        <UnavailableNotice availability={availability} />
        {fill.errorMessage && <Notice tone="warning" message={fill.errorMessage} />}
        {offersReheat && canReheat && <ReheatButton variant="primary" />}
        {offersReheat && !canReheat && <Notice icon="dialpad" message={t("bath.panel.reheat")} />}
        {canControl && <StopBathButton />}
        {canControl && isBathFull(status) && (
          <Button
            variant="plain"
            label={t("bath.fillAgain")}
            onPress={() => setIsRefilling(true)}
          />
        )}
      </SheetPage>
    );
  }
  return (
    <CommandSheet title={t("bath.fill")} capability="fillBath" panelMessage={t("bath.panel.fill")}>
      <FillBathForm fill={fill} onFilling={() => setIsRefilling(false)} />
    </CommandSheet>
  );
}

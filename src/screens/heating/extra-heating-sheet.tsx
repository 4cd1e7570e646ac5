import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { listExtraHeatOptions } from "@/components/heating/heating-options";
import { LevelOptions } from "@/components/heating/level-options";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { type ExtraHeatAmount, estimateExtraHeat, findExtraHeatRefusal } from "@/domain/heating";
import { useCommand } from "@/screens/hooks/use-command";
import { CommandSheet } from "@/screens/layout/command-sheet";

export function ExtraHeatingSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const availability = useAvailability();
  const remainingL = useStatusValue((status) => status?.tankRemainingL ?? null);
  const isRunning = useStatusValue((status) => status?.heatingState === "extra");
  const refusal = useStatusValue((status) => findExtraHeatRefusal(heater, status));
  const { send, progressLabel, errorMessage } = useCommand();
  const [amount, setAmount] = useState<ExtraHeatAmount>("medium");
  const { volumeL } = estimateExtraHeat(heater, remainingL, amount);
  const isLive = availability === "live";
  const isBusy = progressLabel !== undefined;
  const isRefused = isLive && refusal !== null && !isBusy;
  const isCapped = volumeL !== heater.rules.extraHeatL[amount];

  return (
    <CommandSheet
      title={t("heating.extra.title")}
      subtitle={isRefused ? undefined : t("heating.extra.subtitle")}
      capability="extraHeat"
      panelMessage={t("heating.extra.panel")}
    >
      {isRefused ? (
        <>
          <Notice
            icon={refusal === "tankFull" ? "check-circle" : "luggage"}
            message={t(`errors.${refusal}`)}
          />
          <Button
            variant="secondary"
            label={t("heating.extra.dismiss")}
            onPress={navigation.goBack}
          />
        </>
      ) : (
        <>
          <LevelOptions
            label={t("heating.extra.amountLabel")}
            options={listExtraHeatOptions(t, heater, remainingL)}
            value={amount}
            isDisabled={isBusy}
            onChange={setAmount}
          />
          <UnavailableNotice availability={availability} />
          {isLive && isCapped && <Notice message={t("heating.extra.capped", { volumeL })} />}
          {isLive && isRunning && !isBusy && (
            <Notice icon="local-fire-department" message={t("heating.extra.running")} />
          )}
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={progressLabel ?? t("heating.extra.submit", { volumeL })}
            isBusy={isBusy}
            isDisabled={!isLive}
            onPress={() => send({ type: "extraHeat", params: { amount } }, navigation.goBack)}
          />
        </>
      )}
    </CommandSheet>
  );
}

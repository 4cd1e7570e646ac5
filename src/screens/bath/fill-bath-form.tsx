import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BathSettingsFields } from "@/components/bath/bath-settings-fields";
import { ScaldNotice } from "@/components/bath/scald-notice";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import {
  useAvailability,
  useHeater,
  useOpenBathCommand,
  useStatus,
} from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { findFillRefusal, hasScaldRisk, isBathFull, resolveBathSettings } from "@/domain/bath";
import { hasCapability } from "@/domain/heater";
import { HotWaterNotice } from "@/screens/bath/hot-water-notice";
import { ReheatButton } from "@/screens/bath/reheat-button";
import { StopBathButton } from "@/screens/bath/stop-bath-button";
import { type CommandSender, useBathProgressLabel } from "@/screens/hooks/use-command";

type Props = { fill: CommandSender; onFilling(): void };

export function FillBathForm({ fill, onFilling }: Props): ReactElement {
  const { t } = useTranslation();
  const { preferencesStore } = useContainer();
  const heater = useHeater();
  const status = useStatus();
  const availability = useAvailability();
  const openCommand = useOpenBathCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    initialValues: preferencesStore.getState().lastBath,
    onSubmit(choice) {
      setIsConfirming(false);
      preferencesStore.setState({ lastBath: choice });
      fill.send({ type: "fillBath", params: choice }, onFilling);
    },
  });

  const settings = resolveBathSettings(heater, status, form.values);
  const isScalding = hasScaldRisk(heater.rules, settings.tempC);
  const isRefused = status !== undefined && findFillRefusal(heater.rules, status) !== null;
  const isBlocked = availability !== "live" || isRefused;
  const offersReheat = hasCapability(heater, "reheatBath") && status?.bathState === "off";
  const progressLabel = useBathProgressLabel() ?? fill.progressLabel;
  const submitLabel =
    settings.tempC === null ? t("bath.fill") : t("bath.fillAt", { tempC: settings.tempC });

  if (isConfirming && !isBlocked) {
    return (
      <>
        {isScalding && settings.tempC !== null && <ScaldNotice tempC={settings.tempC} />}
        {isBathFull(status) && (
          <Notice
            tone="warning"
            title={t("bath.confirm.fullTitle")}
            message={t("bath.confirm.full")}
          />
        )}
        <Button
          label={t("bath.confirm.submit")}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          variant="secondary"
          label={t("bath.confirm.change")}
          onPress={() => setIsConfirming(false)}
        />
      </>
    );
  }
  return (
    <>
      <BathSettingsFields
        heater={heater}
        choice={form.values}
        panelTempC={settings.tempC}
        onChange={(choice) => progressLabel === undefined && void form.setValues(choice)}
      />
      <UnavailableNotice availability={availability} />
      {status && availability === "live" && <HotWaterNotice status={status} settings={settings} />}
      {!isBlocked && <Notice message={t("bath.plugReminder")} />}
      {fill.errorMessage && <Notice tone="error" message={fill.errorMessage} />}
      <Button
        label={progressLabel ?? submitLabel}
        isBusy={progressLabel !== undefined || form.isSubmitting}
        isDisabled={isBlocked}
        onPress={isScalding || isBathFull(status) ? () => setIsConfirming(true) : form.submitForm}
      />
      {openCommand?.type === "fillBath" && <StopBathButton />}
      {offersReheat && progressLabel === undefined && <ReheatButton variant="plain" />}
    </>
  );
}

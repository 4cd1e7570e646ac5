import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAvailability, useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { useCommand } from "@/screens/hooks/use-command";

const LABEL_KEYS = {
  filling: "bath.stopFilling",
  keepingWarm: "bath.stopKeepingWarm",
  reheating: "bath.stopReheating",
  off: "bath.cancelFill",
  error: "bath.cancelFill",
} as const;

export function StopBathButton(): ReactElement {
  const { t } = useTranslation();
  const stop = useCommand();
  const isLive = useAvailability() === "live";
  const bathState = useStatusValue((status) => status?.bathState ?? "off");
  return (
    <>
      {stop.errorMessage && <Notice tone="error" message={stop.errorMessage} />}
      <Button
        variant="secondary"
        icon="stop-circle"
        label={stop.progressLabel ?? t(LABEL_KEYS[bathState])}
        isBusy={stop.progressLabel !== undefined}
        isDisabled={!isLive}
        onPress={() => stop.send({ type: "stopBath" })}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScaldNotice } from "@/components/bath/scald-notice";
import { useHeater, useStatusValue } from "@/composition/use-heater";
import { type BathChoice, hasScaldRisk, resolveBathSettings } from "@/domain/bath";
import { ConfirmModal } from "@/screens/layout/confirm-modal";

/** The temperature that `choice` would fill at, if that can scald; otherwise null. */
export function useScaldTempC(choice: BathChoice): number | null {
  const heater = useHeater();
  const tempC = useStatusValue((status) => resolveBathSettings(heater, status, choice).tempC);
  return hasScaldRisk(heater.rules, tempC) ? tempC : null;
}

type Props = { tempC: number; onConfirm(): void; onClose(): void };

export function ScaldConfirmation({ tempC, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      title={t("reservations.scald.title")}
      confirmLabel={t("reservations.scald.confirm")}
      cancelLabel={t("bath.confirm.change")}
      {...handlers}
    >
      <ScaldNotice tempC={tempC} />
    </ConfirmModal>
  );
}

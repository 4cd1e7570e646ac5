import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Consequence } from "@/components/settings/consequence";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";
import { ConfirmationSheet } from "@/screens/settings/confirmation-sheet";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function RemoveHomeLocationSheet(): ReactElement {
  const { t } = useTranslation();
  const updateHeater = useUpdateHeater();
  const closeWithToast = useCloseWithToast();

  async function removeLocation(): Promise<void> {
    await updateHeater.mutateAsync({ homeLat: null, homeLon: null });
    closeWithToast(t("settings.location.removed"));
  }

  return (
    <ConfirmationSheet
      title={t("settings.location.removeTitle")}
      confirmLabel={t("settings.location.removeConfirm")}
      onConfirm={removeLocation}
    >
      <Consequence icon="location-off" text={t("settings.location.removeMessage")} />
    </ConfirmationSheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Consequence } from "@/components/settings/consequence";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { removeHeater } from "@/screens/household/heater-list";
import { ConfirmationSheet } from "@/screens/settings/confirmation-sheet";
import { OfflineHeaterWarning } from "@/screens/settings/offline-heater-warning";

export function UnlinkHeaterSheet(): ReactElement {
  const { t } = useTranslation();
  const container = useContainer();
  const heater = useHeater();

  async function unlinkHeater(): Promise<void> {
    await container.api.delete("/heaters/{heater_id}", { path: { heater_id: heater.id } });
    removeHeater(container, heater.id);
  }

  return (
    <ConfirmationSheet
      title={t("settings.unlink.title", { name: heater.name })}
      confirmLabel={t("settings.unlink.confirm")}
      onConfirm={unlinkHeater}
    >
      <Consequence icon="group-off" text={t("settings.unlink.everyone")} />
      <Consequence icon="delete-outline" text={t("settings.unlink.data")} />
      <Consequence icon="dialpad" text={t("settings.unlink.away")} />
      <OfflineHeaterWarning heater={heater} />
    </ConfirmationSheet>
  );
}

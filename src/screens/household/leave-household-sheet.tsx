import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Consequence } from "@/components/settings/consequence";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { removeHeater } from "@/screens/household/heater-list";
import { ConfirmationSheet } from "@/screens/settings/confirmation-sheet";

export function LeaveHouseholdSheet(): ReactElement {
  const { t } = useTranslation();
  const container = useContainer();
  const { id, name } = useHeater();

  async function leaveHousehold(): Promise<void> {
    await container.api.delete("/heaters/{heater_id}/membership", { path: { heater_id: id } });
    removeHeater(container, id);
  }

  return (
    <ConfirmationSheet
      title={t("household.leave.title", { name })}
      confirmLabel={t("household.leave.confirm")}
      onConfirm={leaveHousehold}
    >
      <Consequence icon="person-off" text={t("household.leave.access")} />
      <Consequence icon="mail-outline" text={t("household.leave.rejoin")} />
    </ConfirmationSheet>
  );
}

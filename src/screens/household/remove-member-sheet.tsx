import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Consequence } from "@/components/settings/consequence";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import type { Member } from "@/domain/household";
import { useRefreshHousehold } from "@/screens/household/use-household";
import { ConfirmationSheet } from "@/screens/settings/confirmation-sheet";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function RemoveMemberSheet({ route }: StaticScreenProps<{ member: Member }>): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const heater = useHeater();
  const refreshHousehold = useRefreshHousehold();
  const closeWithToast = useCloseWithToast();
  const { userId, displayName } = route.params.member;

  async function removeMember(): Promise<void> {
    await api.delete("/heaters/{heater_id}/members/{user_id}", {
      path: { heater_id: heater.id, user_id: userId },
    });
    await refreshHousehold();
    closeWithToast(t("household.remove.done", { name: displayName }));
  }

  return (
    <ConfirmationSheet
      title={t("household.remove.title", { name: displayName })}
      confirmLabel={t("household.remove.confirm")}
      onConfirm={removeMember}
    >
      <Consequence icon="person-off" text={t("household.remove.access", { name: heater.name })} />
      <Consequence icon="mail-outline" text={t("household.remove.kept")} />
    </ConfirmationSheet>
  );
}

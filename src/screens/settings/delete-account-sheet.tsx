import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Consequence } from "@/components/settings/consequence";
import { useContainer } from "@/composition/use-container";
import { useHeaterList } from "@/composition/use-heater";
import { useToast } from "@/design-system/molecules/toast";
import { ConfirmationSheet } from "@/screens/settings/confirmation-sheet";
import { OfflineHeaterWarning } from "@/screens/settings/offline-heater-warning";

export function DeleteAccountSheet(): ReactElement {
  const { t } = useTranslation();
  const { api, session, sessionStore } = useContainer();
  const heaters = useHeaterList().data ?? [];
  const showToast = useToast();

  async function deleteAccount(): Promise<void> {
    await api.delete("/me");
    await session.clear();
    // The server closes the socket first, so another request can have met the revoked token.
    sessionStore.setState({ wasRevoked: false });
    showToast(t("settings.deletion.done"));
  }

  return (
    <ConfirmationSheet
      title={t("settings.deletion.title")}
      subtitle={t("settings.deletion.subtitle")}
      confirmLabel={t("settings.deletion.confirm")}
      onConfirm={deleteAccount}
    >
      <Consequence icon="delete-outline" text={t("settings.deletion.account")} />
      {heaters.map((heater) => {
        const { id, name } = heater;
        if (heater.role !== "owner") {
          return (
            <Consequence key={id} icon="logout" text={t("settings.deletion.joined", { name })} />
          );
        }
        return (
          <Fragment key={id}>
            <Consequence icon="group-off" text={t("settings.deletion.owned", { name })} />
            <OfflineHeaterWarning heater={heater} />
          </Fragment>
        );
      })}
    </ConfirmationSheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { useSession } from "@/composition/use-stores";
import { checkName } from "@/domain/input-rules";
import { FieldSheet } from "@/screens/settings/field-sheet";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function DisplayNameSheet(): ReactElement {
  const { t } = useTranslation();
  const { api, sessionStore } = useContainer();
  const closeWithToast = useCloseWithToast();
  const form = useForm({
    initialValues: { displayName: useSession((session) => session.user?.displayName ?? "") },
    rules: { displayName: checkName },
    async onSubmit(body) {
      const user = await api.patch("/me", { body });
      // The user can have signed out during the request.
      if (sessionStore.getState().user?.id === user.id) sessionStore.setState({ user });
      closeWithToast(t("common.saved"));
    },
  });

  return (
    <FieldSheet title={t("settings.account.rename")} subtitle={t("account.nameHint")} form={form}>
      <FormField
        form={form}
        name="displayName"
        label={t("account.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FieldSheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { EmailField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { AccessFields } from "@/components/household/access-fields";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import type { MemberAccess } from "@/domain/household";
import { checkEmail } from "@/domain/input-rules";
import { useRefreshHousehold } from "@/screens/household/use-household";
import { StackPage } from "@/screens/layout/stack-page";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

const INITIAL_ACCESS: MemberAccess = { role: "member", isOperationGranted: false };

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const heater = useHeater();
  const refreshHousehold = useRefreshHousehold();
  const closeWithToast = useCloseWithToast();
  const form = useForm({
    initialValues: { email: "", access: INITIAL_ACCESS },
    rules: { email: checkEmail },
    fieldByErrorCode: { alreadyMember: "email" },
    async onSubmit({ email, access }) {
      const invitation = await api.post("/heaters/{heater_id}/invitations", {
        path: { heater_id: heater.id },
        body: { email, ...access },
      });
      await refreshHousehold();
      closeWithToast(t("household.invite.done", { email: invitation.email }));
    },
  });

  return (
    <StackPage
      title={t("household.invite.title")}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            icon="send"
            label={t("household.invite.submit")}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Text color="textSubtle">{t("household.invite.intro", { name: heater.name })}</Text>
      {/* The return key only closes the keyboard, because the role is chosen below. */}
      <EmailField
        form={form}
        name="email"
        label={t("household.invite.email")}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={undefined}
      />
      <AccessFields
        value={form.values.access}
        onChange={(access) => void form.setFieldValue("access", access)}
      />
    </StackPage>
  );
}

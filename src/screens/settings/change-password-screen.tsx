import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { ErrorNotice } from "@/components/common/error-notice";
import { PasswordField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { checkNewPassword, checkRequired } from "@/domain/input-rules";
import { StackPage } from "@/screens/layout/stack-page";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const closeWithToast = useCloseWithToast();
  const newPasswordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    rules: { currentPassword: checkRequired, newPassword: checkNewPassword },
    async onSubmit(body) {
      await api.put("/me/password", { body });
      closeWithToast(t("account.reset.done"));
    },
  });

  return (
    <StackPage
      title={t("settings.account.changePassword")}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button label={t("common.save")} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Text color="textSubtle">{t("settings.account.passwordIntro")}</Text>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t("settings.account.currentPassword")}
        onNext={() => newPasswordInput.current?.focus()}
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t("account.newPassword")}
        isNew
        ref={newPasswordInput}
      />
    </StackPage>
  );
}

import type { StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField, PasswordField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { checkNewPassword, checkRequired } from "@/domain/input-rules";
import { StackPage } from "@/screens/layout/stack-page";

export function ConfirmResetScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useContainer();
  const { email } = route.params;
  const showToast = useToast();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { code: "", password: "" },
    rules: { code: checkRequired, password: checkNewPassword },
    async onSubmit(values) {
      await session.start(await api.post("/auth/reset/confirm", { body: { ...values, email } }));
      showToast(t("account.reset.done"));
    },
  });
  const resend = useMutation({
    mutationFn: () => api.post("/auth/reset", { body: { email } }),
    onSuccess: () => showToast(t("account.reset.resent")),
  });

  return (
    <StackPage
      title={t("account.reset.title")}
      footer={
        <>
          <ErrorNotice error={form.submitError ?? resend.error} />
          <Button
            label={t("account.reset.submit")}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          <Button
            variant="secondary"
            label={t("account.reset.resend")}
            isBusy={resend.isPending}
            onPress={resend.mutate}
          />
        </>
      }
    >
      <Notice icon="mail" message={t("account.reset.sent", { email })} />
      <FormField
        form={form}
        name="code"
        label={t("account.reset.code")}
        isMonospaced
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => passwordInput.current?.focus()}
      />
      <PasswordField
        form={form}
        name="password"
        label={t("account.newPassword")}
        isNew
        ref={passwordInput}
      />
    </StackPage>
  );
}

import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { ErrorNotice } from "@/components/common/error-notice";
import { EmailField, FormField, PasswordField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { useLanguage } from "@/composition/use-language";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { checkEmail, checkName, checkNewPassword } from "@/domain/input-rules";
import { StackPage } from "@/screens/layout/stack-page";

export function SignUpScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useContainer();
  const language = useLanguage();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { displayName: "", email: route.params.email, password: "" },
    rules: { displayName: checkName, email: checkEmail, password: checkNewPassword },
    fieldByErrorCode: { emailTaken: "email" },
    onSubmit: async (values) =>
      session.start(await api.post("/auth/signup", { body: { ...values, language } })),
  });

  return (
    <StackPage
      title={t("account.createAccount")}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            label={t("account.signUp")}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Text color="textSubtle">{t("account.signUpIntro")}</Text>
      <FormField
        form={form}
        name="displayName"
        label={t("account.name")}
        hint={t("account.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => emailInput.current?.focus()}
      />
      <EmailField
        form={form}
        name="email"
        label={t("account.email")}
        ref={emailInput}
        onNext={() => passwordInput.current?.focus()}
      />
      <PasswordField
        form={form}
        name="password"
        label={t("account.password")}
        isNew
        ref={passwordInput}
      />
    </StackPage>
  );
}

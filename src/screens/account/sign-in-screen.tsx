import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { BrandCard } from "@/components/account/brand-card";
import { ErrorNotice } from "@/components/common/error-notice";
import { EmailField, PasswordField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { useSession } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Row } from "@/design-system/atoms/stack";
import { Notice } from "@/design-system/molecules/notice";
import { Page } from "@/design-system/molecules/page";
import { checkEmail, checkRequired } from "@/domain/input-rules";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, session } = useContainer();
  const wasRevoked = useSession((state) => state.wasRevoked);
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: "", password: "" },
    rules: { email: checkEmail, password: checkRequired },
    fieldByErrorCode: { invalidCredentials: "password" },
    onSubmit: async (body) => session.start(await api.post("/auth/login", { body })),
  });
  const { email } = form.values;

  return (
    <Page
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            label={t("account.signIn")}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          <Button
            variant="secondary"
            label={t("account.createAccount")}
            onPress={() => navigation.navigate("SignUp", { email })}
          />
        </>
      }
    >
      <BrandCard />
      {wasRevoked && <Notice message={t("errors.unauthorized")} />}
      <EmailField
        form={form}
        name="email"
        label={t("account.email")}
        onNext={() => passwordInput.current?.focus()}
      />
      <PasswordField
        form={form}
        name="password"
        label={t("account.password")}
        ref={passwordInput}
      />
      <Row style={{ justifyContent: "flex-end", marginTop: -6 }}>
        <Button
          variant="plain"
          isCompact
          label={t("account.forgotPassword")}
          onPress={() => navigation.navigate("RequestReset", { email })}
        />
      </Row>
    </Page>
  );
}

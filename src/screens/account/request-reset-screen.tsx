import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { EmailField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { checkEmail } from "@/domain/input-rules";
import { StackPage } from "@/screens/layout/stack-page";

export function RequestResetScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useContainer();
  const form = useForm({
    initialValues: { email: route.params.email },
    rules: { email: checkEmail },
    async onSubmit(body) {
      await api.post("/auth/reset", { body });
      navigation.navigate("ConfirmReset", { email: body.email.trim() });
    },
  });

  return (
    <StackPage title={t("account.reset.title")}>
      <Text color="textSubtle">{t("account.reset.intro")}</Text>
      <EmailField form={form} name="email" label={t("account.email")} autoFocus />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t("account.reset.sendCode")}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </StackPage>
  );
}

import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { useToast } from "@/design-system/molecules/toast";
import { checkRequired } from "@/domain/input-rules";
import { addHeater } from "@/screens/household/heater-list";
import { StackPage } from "@/screens/layout/stack-page";
import { useIsRouteAvailable } from "@/screens/settings/use-root-route";

export function AcceptInvitationScreen({
  route,
}: StaticScreenProps<{ code?: string } | undefined>): ReactElement {
  const linkedCode = route.params?.code ?? "";
  // The key fills the field again when a second link opens.
  return <AcceptInvitationForm key={linkedCode} initialCode={linkedCode} />;
}

/** A link only fills in the code; joining always takes the user's own tap. */
function AcceptInvitationForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const container = useContainer();
  const showToast = useToast();
  const [hasJoined, setHasJoined] = useState(false);
  const form = useForm({
    initialValues: { code: initialCode },
    rules: { code: checkRequired },
    fieldByErrorCode: { alreadyJoined: "code" },
    async onSubmit(body) {
      const heater = await container.api.post("/invitations/accept", { body });
      addHeater(container, heater);
      setHasJoined(true);
      showToast(t("household.accept.done", { name: heater.name }));
    },
  });

  const canOpenHome = useIsRouteAvailable("Main") && hasJoined;
  useEffect(() => {
    if (canOpenHome) navigation.reset({ routes: [{ name: "Main" }] });
  }, [canOpenHome, navigation]);

  return (
    <StackPage
      title={t("household.accept.title")}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            label={t("household.accept.submit")}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <EmptyState
        icon="mark-email-read"
        accent="bath"
        title={t("household.accept.heading")}
        message={t("household.accept.message")}
      />
      <FormField
        form={form}
        name="code"
        label={t("household.accept.code")}
        placeholder="XXXX-XXXX-XXXX"
        isMonospaced
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </StackPage>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { useForm } from "@/components/common/use-form";
import { useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { hasPermission } from "@/domain/heater";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";
import { StackPage } from "@/screens/layout/stack-page";
import { HomeLocationPicker } from "@/screens/link/home-location-picker";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function HomeLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  // The key clears the pin after the location is removed.
  if (hasPermission(heater, "administer")) {
    return <HomeLocationForm key={String(heater.hasHomeLocation)} />;
  }
  return (
    <StackPage title={t("settings.location.title")}>
      <Notice icon="lock" message={t("settings.location.ownerOnly")} />
    </StackPage>
  );
}

function HomeLocationForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeLat: latitude, homeLon: longitude, hasHomeLocation } = useHeater();
  const updateHeater = useUpdateHeater();
  const closeWithToast = useCloseWithToast();
  const savedHome = latitude === null || longitude === null ? null : { latitude, longitude };
  const form = useForm({
    initialValues: { home: savedHome },
    async onSubmit({ home }) {
      await updateHeater.mutateAsync({ homeLat: home?.latitude, homeLon: home?.longitude });
      closeWithToast(t("common.saved"));
    },
  });

  return (
    <StackPage
      title={t("settings.location.title")}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            label={t("common.save")}
            isDisabled={!form.dirty}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          {hasHomeLocation && (
            <Button
              variant="plain"
              isCompact
              label={t("settings.location.remove")}
              onPress={() => navigation.navigate("RemoveHomeLocation")}
            />
          )}
        </>
      }
    >
      <Text color="textSubtle">{t("settings.location.intro")}</Text>
      <HomeLocationPicker
        value={form.values.home}
        onChange={(home) => void form.setValues({ home })}
      />
    </StackPage>
  );
}

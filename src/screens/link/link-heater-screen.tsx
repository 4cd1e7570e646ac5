import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { AdapterIllustration } from "@/components/link/adapter-illustration";
import { useContainer } from "@/composition/use-container";
import { useHeaterList } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { useToast } from "@/design-system/molecules/toast";
import {
  checkAdapterId,
  checkName,
  formatAdapterId,
  normalizeAdapterId,
} from "@/domain/input-rules";
import type { Coordinates } from "@/domain/ports";
import { addHeater } from "@/screens/household/heater-list";
import { AdapterIdStep } from "@/screens/link/adapter-id-step";
import { AdapterSearchStep } from "@/screens/link/adapter-search-step";
import { HomeLocationPicker } from "@/screens/link/home-location-picker";
import { linkHeater } from "@/screens/link/link-heater";
import { type LinkStep, LinkStepPage } from "@/screens/link/link-step-page";
import { useIsRouteAvailable } from "@/screens/settings/use-root-route";

const PREVIOUS_STEPS: Record<LinkStep, LinkStep | null> = {
  button: null,
  wifi: "button",
  id: "wifi",
  search: "id",
  name: "id",
  location: "name",
};

export function LinkHeaterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const container = useContainer();
  const showToast = useToast();
  const heaters = useHeaterList().data;
  const [step, setStep] = useState<LinkStep>("button");
  const [home, setHome] = useState<Coordinates | null>(null);
  const idForm = useForm({
    initialValues: { adapterId: "" },
    rules: { adapterId: checkAdapterId },
    validate(values) {
      const typedId = normalizeAdapterId(values.adapterId);
      const heater = heaters?.find((item) => item.adapterId === typedId);
      return heater ? { adapterId: t("link.id.alreadyListed", { name: heater.name }) } : {};
    },
    onSubmit: () => setStep("search"),
  });
  const nameForm = useForm({
    initialValues: { name: "" },
    rules: { name: checkName },
    onSubmit: () => setStep("location"),
  });
  const adapterId = normalizeAdapterId(idForm.values.adapterId);

  const link = useMutation({
    mutationFn: () =>
      linkHeater(container, {
        adapterId,
        name: nameForm.values.name,
        timezone: container.services.device.getTimezone(),
        homeLat: home?.latitude,
        homeLon: home?.longitude,
      }),
    onSuccess(heater) {
      addHeater(container, heater);
      showToast(t("link.done", { name: heater.name }));
    },
  });

  const previousStep = link.isSuccess ? null : PREVIOUS_STEPS[step];
  usePreventRemove(previousStep !== null, () => setStep(previousStep ?? step));
  const isMainAvailable = useIsRouteAvailable("Main");
  useEffect(() => {
    if (link.data === undefined || !isMainAvailable) return;
    // Whether the heater reports its capacity is known only once it is linked.
    const capacityRoutes = link.data.isCapacityReported ? [] : [{ name: "TankCapacity" as const }];
    navigation.reset({
      index: capacityRoutes.length,
      routes: [{ name: "Main" }, ...capacityRoutes],
    });
  }, [link.data, isMainAvailable, navigation]);

  switch (step) {
    case "button":
    case "wifi": {
      const advance = (): void => setStep(step === "button" ? "wifi" : "id");
      return (
        <LinkStepPage
          step={step}
          footer={<Button label={t(`link.${step}.next`)} onPress={advance} />}
        >
          <AdapterIllustration highlight={step} />
        </LinkStepPage>
      );
    }
    case "id":
      return <AdapterIdStep form={idForm} />;
    case "search":
      return <AdapterSearchStep adapterId={adapterId} onStepChange={setStep} />;
    case "name":
      return (
        <LinkStepPage
          step={step}
          footer={<Button label={t("common.continue")} onPress={nameForm.submitForm} />}
        >
          <AdapterIllustration
            highlight="none"
            accent="saving"
            labelText={formatAdapterId(adapterId)}
          />
          <FormField
            form={nameForm}
            name="name"
            label={t("link.name.field")}
            placeholder={t("link.name.placeholder")}
            autoCapitalize="words"
          />
        </LinkStepPage>
      );
    case "location":
      return (
        <LinkStepPage
          step={step}
          footer={
            <>
              <ErrorNotice error={link.error} />
              <Button
                label={t(home ? "link.location.finish" : "link.location.skip")}
                isBusy={link.isPending}
                onPress={link.mutate}
              />
            </>
          }
        >
          <HomeLocationPicker value={home} onChange={setHome} />
        </LinkStepPage>
      );
  }
}

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { useToast } from "@/design-system/molecules/toast";
import { parseDecimal } from "@/domain/input-rules";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";
import { SheetPage } from "@/screens/layout/sheet-page";

/** Sets the panel size, and turns solar heating on if it is off. */
export function SolarPanelsSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const heater = useHeater();
  const updateHeater = useUpdateHeater();
  const [wasSolarOn] = useState(heater.hasSolar);
  const { minSolarKw: min, maxSolarKw: max } = heater.rules;

  const form = useForm({
    initialValues: { solarKw: String(heater.solarKw ?? "") },
    validate(values) {
      const solarKw = parseDecimal(values.solarKw);
      if (solarKw === null) return { solarKw: t("common.input.numberFormat") };
      const isInRange = solarKw >= min && solarKw <= max;
      return isInRange ? {} : { solarKw: t("solar.panelSheet.outOfRange", { min, max }) };
    },
    async onSubmit(values) {
      await updateHeater.mutateAsync({ hasSolar: true, solarKw: parseDecimal(values.solarKw) });
      showToast(t(wasSolarOn ? "common.saved" : "solar.turnedOn"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <SheetPage title={t("solar.panelSheet.title")} subtitle={t("solar.panelSheet.subtitle")}>
      <FormField
        form={form}
        name="solarKw"
        label={t("solar.panelSheet.field")}
        hint={t("solar.panelSheet.hint")}
        inputMode="decimal"
        autoFocus
      />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t(wasSolarOn ? "common.save" : "solar.panelSheet.turnOn")}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </SheetPage>
  );
}

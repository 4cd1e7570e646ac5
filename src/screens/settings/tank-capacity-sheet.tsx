import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useHeater } from "@/composition/use-heater";
import { parseDecimal } from "@/domain/input-rules";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";
import { FieldSheet } from "@/screens/settings/field-sheet";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function TankCapacitySheet(): ReactElement {
  const { t } = useTranslation();
  const { tankCapacityL, rules } = useHeater();
  const updateHeater = useUpdateHeater();
  const closeWithToast = useCloseWithToast();
  const range = { min: rules.minTankCapacityL, max: rules.maxTankCapacityL };
  const form = useForm({
    initialValues: { tankCapacityL: tankCapacityL?.toString() ?? "" },
    validate(values) {
      const litres = parseDecimal(values.tankCapacityL) ?? Number.NaN;
      const isValid = Number.isInteger(litres) && litres >= range.min && litres <= range.max;
      return isValid ? {} : { tankCapacityL: t("settings.capacity.range", range) };
    },
    async onSubmit(values) {
      await updateHeater.mutateAsync({ tankCapacityL: parseDecimal(values.tankCapacityL) });
      closeWithToast(t("common.saved"));
    },
  });

  return (
    <FieldSheet
      title={t("settings.capacity.title")}
      subtitle={t("settings.capacity.intro")}
      form={form}
    >
      <FormField
        form={form}
        name="tankCapacityL"
        label={t("settings.capacity.field")}
        hint={t("settings.capacity.hint")}
        inputMode="numeric"
        isMonospaced
      />
    </FieldSheet>
  );
}

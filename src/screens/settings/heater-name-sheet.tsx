import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useHeater } from "@/composition/use-heater";
import { checkName } from "@/domain/input-rules";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";
import { FieldSheet } from "@/screens/settings/field-sheet";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function HeaterNameSheet(): ReactElement {
  const { t } = useTranslation();
  const updateHeater = useUpdateHeater();
  const closeWithToast = useCloseWithToast();
  const form = useForm({
    initialValues: { name: useHeater().name },
    rules: { name: checkName },
    async onSubmit(values) {
      await updateHeater.mutateAsync(values);
      closeWithToast(t("common.saved"));
    },
  });

  return (
    <FieldSheet title={t("settings.heater.rename")} subtitle={t("link.name.message")} form={form}>
      <FormField
        form={form}
        name="name"
        label={t("link.name.field")}
        autoCapitalize="words"
        autoFocus
      />
    </FieldSheet>
  );
}

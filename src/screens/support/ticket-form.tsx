import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { CategoryChips, type TicketCategory } from "@/components/support/category-chips";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { SectionLabel } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { checkRequired } from "@/domain/input-rules";
import { TICKETS_KEY } from "@/screens/support/use-support-queries";

type Draft = { category: TicketCategory; message: string };

// The draft is kept in the query cache, so that it outlives the screen but not the session.
const DRAFT_KEY = ["draft", "ticket"];

export function TicketForm(props: { maxLength: number; faultTitle?: string }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient, services } = useContainer();
  const heater = useHeater();
  const email = useSession((session) => session.user?.email ?? "");
  const showToast = useToast();
  const savedDraft = queryClient.getQueryData<Draft>(DRAFT_KEY);
  const newDraft: Draft = {
    category: "fault",
    message: props.faultTitle ? `${props.faultTitle}\n` : "",
  };
  const form = useForm<Draft>({
    initialValues: savedDraft?.message ? savedDraft : newDraft,
    rules: { message: checkRequired },
    validate: ({ message }) =>
      message.trim().length > props.maxLength
        ? { message: t("support.contact.tooLong", { max: props.maxLength }) }
        : {},
    async onSubmit() {
      await api.post("/support/tickets", { body: request });
      form.resetForm({ values: { category: request.category, message: "" } });
      showToast(t("support.contact.stored"));
      await queryClient.invalidateQueries({ queryKey: TICKETS_KEY });
    },
  });
  // Sending unchanged text again repeats the ID, so a lost response cannot create two tickets.
  const request: Draft & { id: string; heaterId: string } = useMemo(
    () => ({ ...form.values, id: services.device.createUuid(), heaterId: heater.id }),
    [form.values, services, heater.id],
  );
  useEffect(
    () => void queryClient.setQueryData(DRAFT_KEY, form.values),
    [queryClient, form.values],
  );

  return (
    <>
      <SectionLabel>{t("support.contact.category")}</SectionLabel>
      <CategoryChips
        value={form.values.category}
        onChange={(category) => void form.setFieldValue("category", category)}
      />
      <FormField
        form={form}
        name="message"
        label={t("support.contact.message")}
        placeholder={t("support.contact.placeholder")}
        hint={t("support.contact.replyTo", { email })}
        multiline
      />
      <Notice
        icon="attach-file"
        title={t("support.contact.attached")}
        message={t("support.contact.device", {
          model: heater.model ?? t("common.unknown"),
          serial: heater.serial ?? t("common.unknown"),
        })}
      />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t("support.contact.send")}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { CategoryChips, type TicketCategory } from "@/components/support/category-chips";
import { getHeaterQueryKey } from "@/composition/query-client";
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

function createInitialDraft(savedDraft: Draft | undefined, faultTitle: string | undefined): Draft {
  const draft = savedDraft ?? { category: "fault", message: "" };
  if (faultTitle === undefined || draft.message.includes(faultTitle)) return draft;
  return { category: "fault", message: `${faultTitle}\n${draft.message}` };
}

export function TicketForm(props: { maxLength: number; faultTitle?: string }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient, services } = useContainer();
  const heater = useHeater();
  const email = useSession((session) => session.user?.email ?? "");
  const showToast = useToast();
  // The draft is kept in the query cache, so that it outlives the screen but not the session.
  const draftKey = useMemo(() => getHeaterQueryKey(heater.id, "ticket-draft"), [heater.id]);
  const form = useForm<Draft>({
    initialValues: createInitialDraft(queryClient.getQueryData(draftKey), props.faultTitle),
    rules: { message: checkRequired },
    validate: ({ message }) =>
      message.trim().length > props.maxLength
        ? { message: t("support.contact.tooLong", { max: props.maxLength }) }
        : {},
    async onSubmit() {
      await api.post("/support/tickets", { body: request });
      queryClient.removeQueries({ queryKey: draftKey });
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
  const hasTypedText = !["", props.faultTitle].includes(form.values.message.trim());
  useEffect(() => {
    if (hasTypedText) queryClient.setQueryData(draftKey, form.values);
    else queryClient.removeQueries({ queryKey: draftKey });
  }, [queryClient, draftKey, form.values, hasTypedText]);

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
        readOnly={form.isSubmitting}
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

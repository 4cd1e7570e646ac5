import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import type { Form } from "@/components/common/use-form";
import { Button } from "@/design-system/atoms/button";
import { SheetPage } from "@/screens/layout/sheet-page";

type Props<Values> = PropsWithChildren<{ title: string; subtitle?: string; form: Form<Values> }>;

/** A sheet that edits one setting; `children` is its field. */
export function FieldSheet<Values>({ form, children, ...titles }: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetPage {...titles}>
      {children}
      <ErrorNotice error={form.submitError} />
      <Button label={t("common.save")} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </SheetPage>
  );
}

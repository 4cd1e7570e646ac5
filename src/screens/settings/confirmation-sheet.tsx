import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { Button } from "@/design-system/atoms/button";
import { Column } from "@/design-system/atoms/stack";
import { SheetPage } from "@/screens/layout/sheet-page";

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  confirmLabel: string;
  onConfirm(): Promise<void>;
}>;

/** Asks before a destructive action; `children` name its consequences. */
export function ConfirmationSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useMutation({ mutationFn: props.onConfirm });
  return (
    <SheetPage title={props.title} subtitle={props.subtitle}>
      {props.children}
      <ErrorNotice error={confirmation.error} />
      <Column style={{ marginTop: 6 }}>
        <Button
          variant="destructive"
          label={props.confirmLabel}
          isBusy={confirmation.isPending}
          onPress={confirmation.mutate}
        />
        <Button
          variant="secondary"
          label={t("common.cancel")}
          isDisabled={confirmation.isPending}
          onPress={navigation.goBack}
        />
      </Column>
    </SheetPage>
  );
}

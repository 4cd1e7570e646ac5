import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { useForm } from "@/components/common/use-form";
import { AccessFields } from "@/components/household/access-fields";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { getAccess, type Member } from "@/domain/household";
import { useRefreshHousehold } from "@/screens/household/use-household";
import { SheetPage } from "@/screens/layout/sheet-page";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function MemberSheet({ route }: StaticScreenProps<{ member: Member }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useContainer();
  const refreshHousehold = useRefreshHousehold();
  const closeWithToast = useCloseWithToast();
  const { member } = route.params;
  const path = { heater_id: useHeater().id, user_id: member.userId };
  const form = useForm({
    initialValues: getAccess(member),
    async onSubmit(body) {
      await api.put("/heaters/{heater_id}/members/{user_id}", { path, body });
      await refreshHousehold();
      closeWithToast(t("common.saved"));
    },
  });

  return (
    <SheetPage title={member.displayName} subtitle={member.email}>
      <AccessFields value={form.values} onChange={form.setValues} />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t("common.save")}
        isDisabled={!form.dirty}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        variant="destructive"
        label={t("household.remove.open")}
        onPress={() => navigation.dispatch(StackActions.replace("RemoveMember", { member }))}
      />
    </SheetPage>
  );
}

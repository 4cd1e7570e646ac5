import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { HeaterContext, useOptionalHeater } from "@/composition/use-heater";
import { SectionLabel } from "@/design-system/molecules/list";
import { AddHeaterRows } from "@/screens/household/add-heater-rows";
import { HouseholdSection } from "@/screens/household/household-section";
import { StackPage } from "@/screens/layout/stack-page";
import { AccountSection } from "@/screens/settings/account-section";
import { HeaterSection } from "@/screens/settings/heater-section";
import { PhoneSection } from "@/screens/settings/phone-section";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryClient } = useContainer();
  const heater = useOptionalHeater();

  return (
    <StackPage title={t("common.settings")} onRefresh={() => queryClient.invalidateQueries()}>
      {heater ? (
        <HeaterContext value={heater}>
          <HouseholdSection />
          <HeaterSection />
        </HeaterContext>
      ) : (
        <SectionLabel>{t("settings.heater.title")}</SectionLabel>
      )}
      <AddHeaterRows onOpen={(name) => navigation.navigate(name)} />
      <PhoneSection />
      <AccountSection />
    </StackPage>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { refreshHeater } from "@/composition/heater-refresh";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { IconButton } from "@/design-system/atoms/button";
import { AwayBanner } from "@/screens/home/away-banner";
import { HomeActions } from "@/screens/home/home-actions";
import { ConnectionBanner, FaultBanner } from "@/screens/home/home-banners";
import { HomeGauges } from "@/screens/home/home-gauges";
import { HomeTiles } from "@/screens/home/home-tiles";
import { HomeTitle } from "@/screens/home/home-title";
import { TabPage } from "@/screens/layout/tab-page";

/** Each part subscribes to the readings that it shows, so a status event renders only that part. */
export function HomeScreen(): ReactElement {
  const container = useContainer();
  const heater = useHeater();
  const refreshAll = (): Promise<unknown> =>
    Promise.all([refreshHeater(container, heater.id), container.queryClient.invalidateQueries()]);

  return (
    <TabPage title={<HomeTitle />} action={<ActivityButton />} onRefresh={refreshAll}>
      <ConnectionBanner />
      <FaultBanner />
      <AwayBanner />
      <HomeGauges />
      <HomeTiles />
      <HomeActions />
    </TabPage>
  );
}

function ActivityButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="history"
      label={t("activity.title")}
      onPress={() => navigation.navigate("Activity")}
    />
  );
}

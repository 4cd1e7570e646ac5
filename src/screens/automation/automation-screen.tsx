import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useHeaterList } from "@/composition/use-heater";
import { HomecomingCard } from "@/screens/homecoming/homecoming-card";
import { CacheNotice } from "@/screens/layout/query-content";
import { TabPage } from "@/screens/layout/tab-page";
import { SolarCard } from "@/screens/solar/solar-card";
import { StormReserveCard } from "@/screens/solar/storm-reserve-card";
import { useStormReserve } from "@/screens/solar/use-forecast";
import { WatchOverCard } from "@/screens/watch-over/watch-over-card";

export function AutomationScreen(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useContainer();
  const heaters = useHeaterList();
  // The storm notification opens this screen, so the reserve's card is first while it acts.
  const isReserveActive = Boolean(useStormReserve().data?.phase);
  const otherCards = [
    <SolarCard key="solar" />,
    <HomecomingCard key="homecoming" />,
    <WatchOverCard key="watchOver" />,
  ];
  const stormCard = <StormReserveCard key="storm" />;
  return (
    <TabPage title={t("common.tabs.automation")} onRefresh={() => queryClient.invalidateQueries()}>
      <CacheNotice query={heaters} />
      {isReserveActive ? [stormCard, ...otherCards] : [...otherCards, stormCard]}
    </TabPage>
  );
}

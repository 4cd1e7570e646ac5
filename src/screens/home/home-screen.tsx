import type { ReactElement } from "react";
import { refreshHeater } from "@/composition/heater-refresh";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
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
    <TabPage title={<HomeTitle />} onRefresh={refreshAll}>
      <ConnectionBanner />
      <FaultBanner />
      <HomeGauges />
      <HomeTiles />
      <HomeActions />
    </TabPage>
  );
}

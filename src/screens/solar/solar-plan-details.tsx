import type { ReactElement } from "react";
import { ForecastAttribution } from "@/components/solar/forecast-attribution";
import { ForecastSummary } from "@/components/solar/forecast-summary";
import { findForecastBlocker, type SolarPlan } from "@/components/solar/forecast-view";
import { describeSolarPlan, listShiftHours } from "@/components/solar/solar-plan-view";
import { SunshineChart } from "@/components/solar/sunshine-chart";
import { useLiveState } from "@/composition/use-stores";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { QueryContent } from "@/screens/layout/query-content";
import { ForecastBlockerNotice } from "@/screens/solar/forecast-blocker-notice";
import { useSolarPlan, useViewContext } from "@/screens/solar/use-forecast";

export function SolarPlanDetails(): ReactElement {
  const query = useSolarPlan();
  // While the phone is offline, the screen has its own notice.
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  return (
    <QueryContent query={query} skeleton={<Skeleton height={140} />} hasCacheNotice={isPhoneOnline}>
      {(plan) => <PlanContent plan={plan} />}
    </QueryContent>
  );
}

function PlanContent({ plan }: { plan: SolarPlan }): ReactElement {
  const context = useViewContext();
  const blocker = findForecastBlocker(context.heater, plan);
  if (blocker !== null) return <ForecastBlockerNotice blocker={blocker} />;
  return (
    <>
      {plan.hourlySolarWm2 !== null && (
        <SunshineChart
          hourlyWm2={plan.hourlySolarWm2}
          highlightedHours={listShiftHours(context.heater, plan)}
        />
      )}
      <ForecastSummary view={describeSolarPlan(context, plan)} />
      {plan.forecastSolarWm2 !== null && <ForecastAttribution />}
    </>
  );
}

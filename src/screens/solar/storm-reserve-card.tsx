import type { ReactElement } from "react";
import { FeatureCard } from "@/components/common/feature-card";
import { ForecastAttribution } from "@/components/solar/forecast-attribution";
import { ForecastSummary } from "@/components/solar/forecast-summary";
import { findForecastBlocker, type StormReserve } from "@/components/solar/forecast-view";
import { describeStormForecast, describeStormPhase } from "@/components/solar/storm-reserve-view";
import { useStatusValue } from "@/composition/use-heater";
import { useRequestPushPermission } from "@/composition/use-push-permission";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { Notice } from "@/design-system/molecules/notice";
import { hasCapability, hasPermission } from "@/domain/heater";
import { QueryContent } from "@/screens/layout/query-content";
import { ForecastBlockerNotice } from "@/screens/solar/forecast-blocker-notice";
import { useStormReserve, useViewContext } from "@/screens/solar/use-forecast";
import { useSettingToggle } from "@/screens/solar/use-setting-toggle";

export function StormReserveCard(): ReactElement {
  const context = useViewContext();
  const { t, heater } = context;
  const query = useStormReserve();
  const { isDisabled, saveSetting } = useSettingToggle();
  const requestPushPermission = useRequestPushPermission();
  const isOn = heater.isStormReserveEnabled;
  const isAvailable =
    isOn || hasCapability(heater, "setHeatingMode") || hasCapability(heater, "extraHeat");
  const currentMode = useStatusValue((status) => status?.heatingMode ?? null);
  const phaseNotice = query.data && describeStormPhase(context, query.data, currentMode);

  function changeReserve(isStormReserveEnabled: boolean): void {
    const update = { isStormReserveEnabled };
    if (isStormReserveEnabled)
      saveSetting(update, t("solar.storm.turnedOn"), requestPushPermission);
    else saveSetting(update, t("solar.storm.turnedOff"));
  }

  return (
    <FeatureCard
      icon="thunderstorm"
      accent="tank"
      title={t("solar.storm.title")}
      summary={t(isOn ? "solar.storm.on" : "solar.off")}
      control={
        isAvailable &&
        hasPermission(heater, "configure") && (
          <Toggle
            label={t("solar.storm.title")}
            isOn={isOn}
            isDisabled={isDisabled}
            onChange={changeReserve}
          />
        )
      }
    >
      {phaseNotice && <Notice {...phaseNotice} />}
      {isOn ? (
        <QueryContent query={query} skeleton={<Skeleton height={70} />} hasCacheNotice={false}>
          {(reserve) => <StormForecast reserve={reserve} />}
        </QueryContent>
      ) : (
        <Text color="textSubtle">
          {t(isAvailable ? "solar.storm.introduction" : "solar.storm.notSupported")}
        </Text>
      )}
    </FeatureCard>
  );
}

function StormForecast({ reserve }: { reserve: StormReserve }): ReactElement {
  const context = useViewContext();
  const blocker = findForecastBlocker(context.heater, reserve);
  if (blocker !== null) return <ForecastBlockerNotice blocker={blocker} />;
  const view = describeStormForecast(context, reserve);
  return (
    <>
      <ForecastSummary view={view} />
      {view.detail !== undefined && <ForecastAttribution />}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FeatureCard } from "@/components/common/feature-card";
import { useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { Notice } from "@/design-system/molecules/notice";
import { hasCapability, hasPermission } from "@/domain/heater";
import { getLocalDate } from "@/domain/local-date";
import { SolarPlanDetails } from "@/screens/solar/solar-plan-details";
import { useViewContext } from "@/screens/solar/use-forecast";
import { useSettingToggle } from "@/screens/solar/use-setting-toggle";

export function SolarCard(): ReactElement {
  const { t, formatter, heater } = useViewContext();
  const navigation = useNavigation();
  const { isDisabled, saveSetting } = useSettingToggle();
  const isAvailable = heater.hasSolar || hasCapability(heater, "shiftHeating");
  const canConfigure = isAvailable && hasPermission(heater, "configure");
  const kw = formatter.formatNumber(heater.solarKw ?? 0, 1);

  const openPanelSheet = (): void => navigation.navigate("SolarPanels");

  function changeSolar(hasSolar: boolean): void {
    if (heater.solarKw === null) openPanelSheet();
    else saveSetting({ hasSolar }, t(hasSolar ? "solar.turnedOn" : "solar.turnedOff"));
  }

  return (
    <FeatureCard
      icon="wb-sunny"
      accent="solar"
      title={t("solar.title")}
      summary={heater.hasSolar ? t("solar.panels", { kw }) : t("solar.off")}
      control={
        canConfigure && (
          <Toggle
            label={t("solar.title")}
            isOn={heater.hasSolar}
            isDisabled={isDisabled}
            onChange={changeSolar}
          />
        )
      }
    >
      {heater.hasSolar ? <SolarPlanDetails /> : <SolarOffDetails isAvailable={isAvailable} />}
      {heater.hasSolar && canConfigure && (
        <Button
          variant="secondary"
          isCompact
          label={t("solar.changePanels")}
          isDisabled={isDisabled}
          onPress={openPanelSheet}
        />
      )}
    </FeatureCard>
  );
}

function SolarOffDetails({ isAvailable }: { isAvailable: boolean }): ReactElement {
  const { t, heater, now } = useViewContext();
  const shiftDate = useStatusValue((status) => status?.solarShift?.date);
  const isShiftHeld = shiftDate !== undefined && shiftDate >= getLocalDate(now, heater.timezone);
  return (
    <>
      <Text color="textSubtle">{t(isAvailable ? "solar.introduction" : "solar.notSupported")}</Text>
      {isShiftHeld && <Notice icon="schedule" message={t("solar.stillShifted")} />}
    </>
  );
}

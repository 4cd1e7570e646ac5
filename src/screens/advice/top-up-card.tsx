import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FeatureCard } from "@/components/common/feature-card";
import { useHeater, useStatusValue } from "@/composition/use-heater";
import { useLiveState } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { hasCapability, hasPermission } from "@/domain/heater";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";

export function TopUpCard({ usualBathL }: { usualBathL: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const update = useUpdateHeater();
  const showToast = useToast();
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const isLevelUnknown = useStatusValue((status) => status?.tankRemainingL === null);
  const isSupported = hasCapability(heater, "extraHeat");
  const isOn = isSupported && heater.isAutoExtraHeatEnabled;

  function saveSetting(isAutoExtraHeatEnabled: boolean): void {
    const message = t(`advice.topUp.${isAutoExtraHeatEnabled ? "turnedOn" : "turnedOff"}`);
    update.mutate({ isAutoExtraHeatEnabled }, { onSuccess: () => showToast(message) });
  }

  const toggle = isSupported && hasPermission(heater, "configure") && (
    <Toggle
      label={t("advice.topUp.title")}
      isOn={isOn}
      isDisabled={!isPhoneOnline || update.isPending}
      onChange={saveSetting}
    />
  );
  return (
    <FeatureCard
      icon="local-fire-department"
      accent="tank"
      title={t("advice.topUp.title")}
      summary={t(isOn ? "advice.topUp.on" : "advice.topUp.off")}
      control={toggle}
    >
      <Text color="textSubtle">
        {isSupported ? t("advice.topUp.description", { usualBathL }) : t("advice.topUp.wallPanel")}
      </Text>
      <ErrorNotice error={update.error} />
      {isOn && isLevelUnknown && <Notice tone="warning" message={t("advice.topUp.noReading")} />}
      {isOn && (
        <Button
          variant="secondary"
          isCompact
          label={t("advice.topUp.activity")}
          onPress={() => navigation.navigate("Activity")}
        />
      )}
    </FeatureCard>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionTile } from "@/components/home/action-tile";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { TileRow } from "@/design-system/atoms/stack";
import { Notice } from "@/design-system/molecules/notice";
import { isBathFull } from "@/domain/bath";
import { hasCapability } from "@/domain/heater";
import { StopBathButton } from "@/screens/bath/stop-bath-button";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { useBathProgressLabel } from "@/screens/hooks/use-command";

export function HomeActions(): ReactElement {
  const { t } = useTranslation();
  if (!useHeater().canOperate) return <Notice icon="visibility" message={t("home.viewOnly")} />;
  return (
    <>
      <BathAction />
      <ActionTiles />
    </>
  );
}

function ActionTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = useAvailability() === "live";
  const canReachServer = useCanReachServer();
  return (
    <TileRow>
      <ActionTile
        icon="schedule"
        label={t("home.reserve")}
        isDisabled={!canReachServer}
        onPress={() => navigation.navigate("Reservations")}
      />
      <ActionTile
        icon="local-fire-department"
        label={t("heating.extra.title")}
        isDisabled={!isLive}
        onPress={() => navigation.navigate("ExtraHeating")}
      />
      <ActionTile
        icon="luggage"
        label={t("away.title")}
        isDisabled={!canReachServer}
        onPress={() => navigation.navigate("Away")}
      />
    </TileRow>
  );
}

function BathAction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const isLive = useAvailability() === "live";
  const isFilling = useStatusValue((status) => status?.bathState === "filling");
  const isFull = useStatusValue(isBathFull);
  const progressLabel = useBathProgressLabel();

  if (!hasCapability(heater, "fillBath")) {
    return <Notice icon="dialpad" message={t("bath.panel.fill")} />;
  }
  if (isFilling) return <StopBathButton />;
  const restingLabel = t(isFull ? "bath.manage" : "bath.fill");
  return (
    <Button
      icon={progressLabel ? "hourglass-top" : "bathtub"}
      label={progressLabel ?? restingLabel}
      isDisabled={!isLive}
      onPress={() => navigation.navigate("FillBath")}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeHeating } from "@/components/home/gauge-view";
import { InfoTile } from "@/components/home/info-tile";
import { useFormatter } from "@/composition/use-formatter";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { TileRow } from "@/design-system/atoms/stack";
import { findNextBath } from "@/domain/reservations";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { useReservations } from "@/screens/reservations/use-reservations";

export function HomeTiles(): ReactElement {
  return (
    <TileRow>
      <NextBathTile />
      <HeatingTile />
    </TileRow>
  );
}

function NextBathTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  const reservations = useReservations().data;
  const canReachServer = useCanReachServer();

  function describeNextBath(): string {
    if (reservations === undefined) return "–";
    const active = reservations.filter(({ isPaused }) => !isPaused);
    const readyAt = findNextBath(active);
    if (readyAt !== undefined) return formatDayAndTime(readyAt, now);
    return t(active.length < reservations.length ? "home.nextBath.paused" : "home.nextBath.none");
  }

  return (
    <InfoTile
      label={t("home.nextBath.label")}
      value={describeNextBath()}
      isStale={!canReachServer}
      onPress={() => navigation.navigate("Reservations")}
    />
  );
}

function HeatingTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canOperate } = useHeater();
  const isStale = useAvailability() !== "live";
  const heating = useStatusValue((status) => (status ? describeHeating(t, status) : "–"));
  return (
    <InfoTile
      label={t("home.heating.label")}
      value={heating}
      isStale={isStale}
      onPress={canOperate ? () => navigation.navigate("HeatingMode") : undefined}
    />
  );
}

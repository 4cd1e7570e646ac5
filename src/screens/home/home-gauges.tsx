import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { GaugeCard } from "@/components/home/gauge-card";
import { createBathView, createTankView, type GaugeView } from "@/components/home/gauge-view";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { usePreferences } from "@/composition/use-stores";
import { TileRow } from "@/design-system/atoms/stack";
import type { HeaterStatus } from "@/domain/api-types";

export function HomeGauges(): ReactElement {
  return (
    <TileRow style={styles.row}>
      <TankGauge />
      <BathGauge />
    </TileRow>
  );
}

function TankGauge(): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  const view = useGaugeView(t("home.tank.label"), (status) => createTankView(t, heater, status));
  return <GaugeCard view={view} accent="tank" isStale={useAvailability() !== "live"} />;
}

function BathGauge(): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  const lastBath = usePreferences((preferences) => preferences.lastBath);
  const isStale = useAvailability() !== "live";
  const view = useGaugeView(t("home.bath.label"), (status) =>
    createBathView(t, heater, status, lastBath),
  );
  // The bath's caption is a prediction, which old readings cannot support.
  const caption = isStale ? undefined : view.caption;
  return <GaugeCard view={{ ...view, caption }} accent="bath" icon="bathtub" isStale={isStale} />;
}

function useGaugeView(label: string, createView: (status: HeaterStatus) => GaugeView): GaugeView {
  return useStatusValue(
    useShallow((status) => (status ? createView(status) : { label, ratio: null, value: "–" })),
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 } });

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeHeating } from "@/components/home/gauge-view";
import { InfoTile } from "@/components/home/info-tile";
import { useAvailability, useStatusValue } from "@/composition/use-heater";
import { TileRow } from "@/design-system/atoms/stack";

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const isStale = useAvailability() !== "live";
  const heating = useStatusValue((status) => (status ? describeHeating(t, status) : "–"));
  return (
    <TileRow>
      <InfoTile label={t("home.heating.label")} value={heating} isStale={isStale} />
    </TileRow>
  );
}

import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Text } from "@/design-system/atoms/text";
import { SectionLabel } from "@/design-system/molecules/list";
import { devServer } from "../dev-server";
import { ActionChips } from "./controls";

type FakeForecast = {
  solarWm2: number;
  cloudPct: number;
  isStorm: boolean;
  isFailing: boolean;
  isConfigured: boolean;
};

const PRESETS: Record<string, Partial<FakeForecast>> = {
  Sunny: {},
  Cloudy: { solarWm2: 180, cloudPct: 85 },
  "Weak sun": { solarWm2: 320 },
  Storm: { solarWm2: 60, cloudPct: 100, isStorm: true },
  "Fetch fails": { isFailing: true },
  "No FORECAST_URL": { isConfigured: false },
};

function describeForecast(forecast: FakeForecast): string {
  if (!forecast.isConfigured) return "No FORECAST_URL";
  if (forecast.isFailing) return "Every fetch fails";
  return `${forecast.solarWm2} W/m², ${forecast.cloudPct}% cloud${forecast.isStorm ? ", storm" : ""}`;
}

export function ForecastSection(): ReactElement {
  const { data: forecast, refetch } = useQuery({
    queryKey: ["dev", "/forecast"],
    queryFn: async () => (await devServer.get<FakeForecast>("/forecast")).data,
    staleTime: 0,
  });
  const actions = Object.entries(PRESETS).map(([label, preset]) => [
    label,
    () => devServer.put("/forecast", preset).then(() => refetch()),
  ]);
  return (
    <>
      <SectionLabel>Forecast at the next 18:00</SectionLabel>
      {forecast && <Text variant="reading">{describeForecast(forecast)}</Text>}
      <ActionChips actions={Object.fromEntries(actions)} />
    </>
  );
}

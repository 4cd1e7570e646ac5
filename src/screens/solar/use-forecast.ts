import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { SolarPlan, StormReserve, ViewContext } from "@/components/solar/forecast-view";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useAvailability, useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";

export function useSolarPlan(): UseQueryResult<SolarPlan> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(id, "solar-plan"),
    queryFn: () => api.get("/heaters/{heater_id}/solar-plan", { path: { heater_id: id } }),
    meta: { isPersisted: true },
  });
}

export function useStormReserve(): UseQueryResult<StormReserve> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(id, "storm-reserve"),
    queryFn: () => api.get("/heaters/{heater_id}/storm-reserve", { path: { heater_id: id } }),
    meta: { isPersisted: true },
  });
}

export function useViewContext(): ViewContext {
  return {
    t: useTranslation().t,
    formatter: useFormatter(),
    heater: useHeater(),
    isHeaterOffline: useAvailability() === "heaterOffline",
    now: useNow(),
  };
}

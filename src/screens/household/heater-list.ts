import type { Container } from "@/composition/container";
import { HEATER_LIST_KEY } from "@/composition/query-client";
import type { Heater } from "@/domain/api-types";

/** Adds a heater that the user has just linked or joined, and selects it. */
export function addHeater({ queryClient, sessionStore }: Container, heater: Heater): void {
  queryClient.setQueryData<Heater[]>(HEATER_LIST_KEY, (heaters = []) => [
    ...heaters.filter(({ id }) => id !== heater.id),
    heater,
  ]);
  sessionStore.setState({ selectedHeaterId: heater.id });
}

/** Drops a heater that the user has just unlinked or left. */
export function removeHeater({ queryClient }: Container, heaterId: string): void {
  queryClient.setQueryData<Heater[]>(HEATER_LIST_KEY, (heaters) =>
    heaters?.filter(({ id }) => id !== heaterId),
  );
  // Fetching the list deletes what is cached for every heater that it lacks.
  void queryClient.invalidateQueries({ queryKey: HEATER_LIST_KEY });
}

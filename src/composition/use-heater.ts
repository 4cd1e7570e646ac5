import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { createHeaterListQuery } from "@/composition/heater-refresh";
import { useContainer } from "@/composition/use-container";
import { useLiveState, useSession } from "@/composition/use-stores";
import type { Command, Heater, HeaterStatus } from "@/domain/api-types";
import { isBathCommand, isCommandOpen } from "@/domain/commands";
import { type Availability, getAvailability } from "@/domain/heater";

export const HeaterContext = createContext<Heater | null>(null);

export function useHeaterList(): UseQueryResult<Heater[]> {
  const isSignedIn = useSession((session) => session.token !== null);
  return useQuery({ ...createHeaterListQuery(useContainer()), enabled: isSignedIn });
}

export function useOptionalHeater(): Heater | undefined {
  const { data: heaters } = useHeaterList();
  const selectedId = useSession((session) => session.selectedHeaterId);
  const isSignedIn = useSession((session) => session.token !== null);
  if (!isSignedIn) return undefined;
  return heaters?.find((heater) => heater.id === selectedId) ?? heaters?.[0];
}

/** The selected heater, in a screen that the navigator shows only while there is one. */
export function useHeater(): Heater {
  const heater = useContext(HeaterContext);
  if (heater === null) throw new Error("useHeater requires an enclosing HeaterScope");
  return heater;
}

export function useStatus(): HeaterStatus | undefined {
  return useStatusValue((status) => status);
}

/** Renders again only when the selected value changes. */
export function useStatusValue<Value>(select: (status: HeaterStatus | undefined) => Value): Value {
  const { id } = useHeater();
  return useLiveState((state) => select(state.statuses[id]));
}

export function useAvailability(): Availability {
  const { id } = useHeater();
  return useLiveState((state) =>
    getAvailability({
      isPhoneOnline: state.isPhoneOnline,
      isServerReachable: state.isServerReachable,
      isStatusCurrent: state.currentHeaterIds.includes(id),
      isHeaterOnline: state.statuses[id]?.online ?? false,
    }),
  );
}

/** The bath command in flight, from any phone or reservation. */
export function useOpenBathCommand(): Command | undefined {
  const { id } = useHeater();
  return useLiveState((state) =>
    Object.values(state.commands).find(
      (command) => command.heaterId === id && isBathCommand(command) && isCommandOpen(command),
    ),
  );
}

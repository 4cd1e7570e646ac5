import type { UseQueryOptions } from "@tanstack/react-query";
import type { Container } from "@/composition/container";
import { HEATER_LIST_KEY } from "@/composition/query-client";
import { applyCommand, applyStatus, retainHeaters } from "@/composition/stores/live-store";
import { hasErrorCode } from "@/domain/api-error";
import type { Heater } from "@/domain/api-types";
import { isCommandOpen } from "@/domain/commands";

const RECENT_COMMAND_COUNT = 10;

export function createHeaterListQuery(container: Container): UseQueryOptions<Heater[]> {
  return {
    queryKey: HEATER_LIST_KEY,
    meta: { isPersisted: true },
    async queryFn() {
      const { items } = await container.api.get("/heaters");
      deleteDataOfOtherHeaters(container, items);
      return items;
    },
  };
}

function deleteDataOfOtherHeaters({ liveStore, queryClient }: Container, heaters: Heater[]): void {
  const heaterIds = heaters.map((heater) => heater.id);
  retainHeaters(liveStore, heaterIds);
  queryClient.removeQueries({
    queryKey: ["heater"],
    predicate: ({ queryKey }) => !heaterIds.includes(String(queryKey[1])),
  });
}

/** Fetches what the socket would have delivered. A failure is recorded in the live store. */
export async function refreshHeater(container: Container, heaterId: string): Promise<void> {
  const { api, liveStore, queryClient, sessionStore } = container;
  // A request that outlives the foreground or the session says nothing about the present.
  const { resetCount } = liveStore.getState();
  const isObsolete = (): boolean =>
    liveStore.getState().resetCount !== resetCount || sessionStore.getState().token === null;
  try {
    const [status] = await Promise.all([
      api.get("/heaters/{heater_id}/status", { path: { heater_id: heaterId } }),
      refreshCommands(container, heaterId),
    ]);
    if (!isObsolete()) applyStatus(liveStore, status);
  } catch (error) {
    if (isObsolete()) return;
    if (hasErrorCode(error, "notFound")) {
      await queryClient.invalidateQueries({ queryKey: HEATER_LIST_KEY });
    } else if (!hasErrorCode(error, "unauthorized")) {
      liveStore.setState({ isServerReachable: false, currentHeaterIds: [] });
    }
  }
}

async function refreshCommands({ api, liveStore }: Container, heaterId: string): Promise<void> {
  const path = { heater_id: heaterId };
  const { items } = await api.get("/heaters/{heater_id}/commands", {
    path,
    query: { limit: RECENT_COMMAND_COUNT },
  });
  const oldestSequence = items.at(-1)?.sequence ?? 0;
  const olderCommands = await Promise.all(
    Object.values(liveStore.getState().commands)
      .filter((command) => command.heaterId === heaterId && command.sequence < oldestSequence)
      .filter(isCommandOpen)
      .map(({ id }) =>
        api.get("/heaters/{heater_id}/commands/{command_id}", {
          path: { ...path, command_id: id },
        }),
      ),
  );
  for (const command of [...items, ...olderCommands]) applyCommand(liveStore, command);
}

export async function refreshInBackground(container: Container): Promise<void> {
  await container.session.restore();
  if (container.sessionStore.getState().token === null) return;
  const heaters = await container.queryClient.fetchQuery(createHeaterListQuery(container));
  await Promise.all(heaters.map((heater) => refreshHeater(container, heater.id)));
  // Time passes before anyone looks, so these readings count as cached.
  if (!container.liveStore.getState().isSocketConnected) {
    container.liveStore.setState({ currentHeaterIds: [] });
  }
}

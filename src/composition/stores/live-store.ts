import { createPersistedStore, type PersistedStore } from "@/composition/stores/persistence";
import type { Command, HeaterStatus } from "@/domain/api-types";
import { isLaterState } from "@/domain/commands";

export type LiveState = {
  statuses: Record<string, HeaterStatus>;
  commands: Record<string, Command>;
  /** Heaters whose status has arrived since the app last lost contact with the server. */
  currentHeaterIds: string[];
  /** Counts resets, so that a request that began before one can be recognised. */
  resetCount: number;
  isPhoneOnline: boolean;
  isServerReachable: boolean;
  isSocketConnected: boolean;
};

export type LiveStore = PersistedStore<LiveState>;

export function createLiveStore(): LiveStore {
  return createPersistedStore<LiveState>(
    "live",
    {
      statuses: {},
      commands: {},
      currentHeaterIds: [],
      resetCount: 0,
      isPhoneOnline: true,
      isServerReachable: true,
      isSocketConnected: false,
    },
    ["statuses"],
  );
}

export function applyStatus(store: LiveStore, status: HeaterStatus): void {
  store.setState(({ statuses, currentHeaterIds }) => {
    const isCurrent = currentHeaterIds.includes(status.heaterId);
    // A slow response can arrive after a newer event.
    const isOutdated = isCurrent && status.version <= (statuses[status.heaterId]?.version ?? -1);
    return {
      statuses: isOutdated ? statuses : { ...statuses, [status.heaterId]: status },
      currentHeaterIds: isCurrent ? currentHeaterIds : [...currentHeaterIds, status.heaterId],
      isServerReachable: true,
    };
  });
}

/** Marks every status as cached, because no event arrives until the app listens again. */
export function resetConnectionState(store: LiveStore): void {
  store.setState(({ resetCount }) => ({
    isSocketConnected: false,
    isServerReachable: true,
    currentHeaterIds: [],
    resetCount: resetCount + 1,
  }));
}

export function applyCommand(store: LiveStore, command: Command): void {
  const { commands } = store.getState();
  if (isLaterState(command, commands[command.id])) {
    store.setState({ commands: { ...commands, [command.id]: command } });
  }
}

export function retainHeaters(store: LiveStore, heaterIds: string[]): void {
  const retainEntries = <Item extends { heaterId: string }>(
    items: Record<string, Item>,
  ): Record<string, Item> =>
    Object.fromEntries(
      Object.entries(items).filter(([, item]) => heaterIds.includes(item.heaterId)),
    );

  store.setState(({ statuses, commands, currentHeaterIds }) => ({
    statuses: retainEntries(statuses),
    commands: retainEntries(commands),
    currentHeaterIds: currentHeaterIds.filter((heaterId) => heaterIds.includes(heaterId)),
  }));
}

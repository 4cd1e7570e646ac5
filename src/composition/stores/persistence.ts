import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type PersistedStore<State> = Mutate<StoreApi<State>, [["zustand/persist", Partial<State>]]>;

/** Keeps `persistedKeys` in AsyncStorage. `persist.rehydrate` loads them. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  persistedKeys: (keyof State)[],
): PersistedStore<State> {
  return createStore<State>()(
    persist<State, [], [], Partial<State>>(() => initialState, {
      name: `hotwell.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: (state) =>
        Object.fromEntries(persistedKeys.map((key) => [key, state[key]])) as Partial<State>,
    }),
  );
}

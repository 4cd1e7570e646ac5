import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type QueryKey } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { hasErrorCode } from "@/domain/api-error";

const STALE_TIME_MS = 30_000;

export const HEATER_LIST_KEY: QueryKey = ["heaters"];

/** `resource` is the path under the heater, which the server's `changed` event names. */
export function getHeaterQueryKey(
  heaterId: string,
  resource: string,
  ...rest: unknown[]
): QueryKey {
  return ["heater", heaterId, resource, ...rest];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Number.POSITIVE_INFINITY,
        // The first attempt always runs, so that a screen without cached data shows why it failed.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, "serverError"),
      },
      // Nothing is queued while offline: a bath must not fill when the connection returns.
      mutations: { networkMode: "always", gcTime: Number.POSITIVE_INFINITY },
    },
  });
}

/** A query with `meta: { isPersisted: true }` is readable offline after a restart. */
export function createPersistOptions(queryClient: QueryClient): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "hotwell.queries" }),
    maxAge: Number.POSITIVE_INFINITY,
    // Change this when a persisted response changes shape; the cache is then fetched again.
    buster: "1",
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

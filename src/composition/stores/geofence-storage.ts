import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TrackedGeofence } from "@/domain/homecoming";

const STORAGE_KEY = "hotwell.geofences";

type Transaction = {
  geofences: TrackedGeofence[];
  save(geofences: TrackedGeofence[]): Promise<void>;
};

let lastTransaction: Promise<unknown> = Promise.resolve();

/** Transactions run one at a time, because the system can deliver several events at once. */
export function runGeofenceTransaction<Result>(
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = lastTransaction.then(async () =>
    run({
      geofences: JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "[]"),
      save: (geofences) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(geofences)),
    }),
  );
  lastTransaction = result.catch(() => undefined);
  return result;
}

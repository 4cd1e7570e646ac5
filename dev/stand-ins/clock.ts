import { devServer } from "../dev-server";

const SYNC_INTERVAL_MS = 1000;

let offsetMs = 0;

export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/** Keeps the app's time with the development server's movable clock. */
export function followServerClock(): void {
  const synchronize = (): void =>
    void devServer.get<{ now: string }>("/clock").then(
      ({ data }) => {
        offsetMs = Date.parse(data.now) - Date.now();
      },
      () => undefined,
    );
  synchronize();
  setInterval(synchronize, SYNC_INTERVAL_MS);
}

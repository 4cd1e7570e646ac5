import type { DevServer, Household } from "./dev-server";

const DAY_SECONDS = 86_400;

/** Draws each of `dailyL` on a day of its own, after the day of the link, and ends a day later. */
export async function recordUsageDays(server: DevServer, household: Household, dailyL: number[]) {
  for (const volumeL of dailyL) {
    await server.advanceClock(DAY_SECONDS);
    await server.request("POST", `/dev/adapters/${household.heater.adapterId}/draws`, { volumeL });
  }
  await server.advanceClock(DAY_SECONDS);
}

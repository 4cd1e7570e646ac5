import type { DevServer, Household } from "./dev-server";

const DAY_MS = 86_400_000;

/** The date in Asia/Tokyo, `dayOffset` days from the server's today, as "YYYY-MM-DD". */
export async function getLocalDate(server: DevServer, dayOffset = 0) {
  const instant = new Date((await server.getNowMs()) + dayOffset * DAY_MS);
  return instant.toLocaleDateString("sv-SE", { timeZone: "Asia/Tokyo" });
}

export function addReservation(household: Household, fields: object = {}) {
  const reservation = { readyAt: "21:00", repeatDaily: true, tempC: 41, level: 6 };
  return household.request("POST", "reservations", { ...reservation, ...fields });
}

export async function saveAwayPeriod(
  server: DevServer,
  household: Household,
  startOffset: number,
  endOffset: number,
) {
  const start = await getLocalDate(server, startOffset);
  const end = await getLocalDate(server, endOffset);
  return household.request("PUT", "away-period", { start, end });
}

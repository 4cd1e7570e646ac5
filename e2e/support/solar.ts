import type { DevServer } from "./dev-server";

export const HOME_LOCATION = { homeLat: 35.6467, homeLon: 139.6533 };

/** A household at noon with a sunny forecast, and a function that changes its heater's settings. */
export async function createSolarHousehold(
  server: DevServer,
  linkFields: object = HOME_LOCATION,
  adapterOptions?: object,
) {
  await server.request("PUT", "/dev/forecast", { solarWm2: 650, cloudPct: 20 });
  await server.moveClockTo("12:00");
  const household = await server.createHousehold(linkFields, adapterOptions);
  const updateHeater = (changes: object) =>
    server.request("PATCH", `/heaters/${household.heater.id}`, changes, household.session.token);
  return { ...household, updateHeater };
}

import { test as base } from "./fixtures";

/** `test` with a household whose heater offers only what one real ECHONET Lite unit does. */
export const test = base.extend({
  household: async ({ server }, use) => {
    await server.moveClockTo("12:00");
    const home = { homeLat: 35.68, homeLon: 139.77 };
    await use(await server.createHousehold(home, { profile: "limited" }));
  },
});

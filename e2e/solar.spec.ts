import { expect, test } from "./support/fixtures";
import { createSolarHousehold } from "./support/solar";

test("acceptance check 8: a forecast of 650 W/m² and 20% cloud shifts heating at 18:00", async ({
  phone,
  page,
  server,
}) => {
  const household = await createSolarHousehold(server);
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await page.getByRole("switch", { name: "Solar heating" }).click();
  await phone.getField("Total capacity in kilowatts").fill("4,2");
  await phone.tap("Turn on solar heating");
  await expect(phone.getText("Waiting for tomorrow's forecast")).toBeVisible();

  await server.moveClockTo("18:00");

  await expect(phone.getText(/^Tomorrow, heating moves to/)).toBeVisible();
  const plan = await household.request("GET", "solar-plan");
  expect(plan.plannedShiftMinutes).toBeGreaterThan(0);
  await server.moveClockTo(plan.startTime.replace(":00", ":05"));
  expect((await household.request("GET", "status")).heatingState).toBe("heating");
});

test("storm reserve fills the tank overnight and then restores the mode", async ({
  phone,
  page,
  server,
}) => {
  const household = await createSolarHousehold(server);
  await server.request("PUT", "/dev/forecast", { isStorm: true });
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await page.getByRole("switch", { name: "Storm reserve" }).click();
  await expect(phone.getText("Storm reserve is on")).toBeVisible();

  await server.moveClockTo("18:00");
  await expect(phone.getText(/^The heater fills the tank by 07:00/)).toBeVisible();
  await server.moveClockTo("07:00");

  const getStatus = () => household.request("GET", "status");
  await expect.poll(async () => (await getStatus()).heatingMode).toBe("medium");
  expect((await getStatus()).tankRemainingL).toBeGreaterThan(455);
});

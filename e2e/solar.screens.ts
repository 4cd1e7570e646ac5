import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { createSolarHousehold, HOME_LOCATION } from "./support/solar";

const SOLAR_ON = { hasSolar: true, solarKw: 4.2 };

test("solar setup states", async ({ phone, page, server }) => {
  const household = await createSolarHousehold(server, {});
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await captureScreen(page, "solar-off");
  await page.getByRole("switch", { name: "Solar heating" }).click();
  await phone.getField("Total capacity in kilowatts").fill("4200");
  await phone.tap("Turn on solar heating");
  await captureScreen(page, "solar-panels-invalid");
  await phone.getField("Total capacity in kilowatts").fill("4.2");
  await phone.tap("Turn on solar heating");
  await phone.getText("Home location needed").waitFor();
  await captureScreen(page, "solar-no-home");
  await household.updateHeater(HOME_LOCATION);
  await phone.getText("Waiting for tomorrow's forecast").waitFor();
  await captureScreen(page, "solar-waiting");
  await server.request("PUT", "/dev/forecast", { isConfigured: false });
  await server.moveClockTo("18:00");
  await phone.getText("No forecast service").waitFor();
  await captureScreen(page, "solar-not-configured");
});

test("solar plan states", async ({ phone, page, server }) => {
  const household = await createSolarHousehold(server);
  await household.updateHeater(SOLAR_ON);
  await household.changeAdapter({ isConnected: false, tankRemainingL: 50 });
  await server.moveClockTo("18:00");
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await phone.getText("Not yet applied").waitFor();
  await captureScreen(page, "solar-not-applied");
  await household.changeAdapter({ isConnected: true, tankRemainingL: 50 });
  await household.updateHeater({ solarKw: 4.4 });
  await phone.getText("Confirmed by the heater").waitFor();
  await captureScreen(page, "solar-shifted");
  await server.request("PUT", "/dev/forecast", { isFailing: true });
  await server.advanceClock(27 * 3600);
  await phone.getText("The previous schedule is kept.").waitFor();
  await captureScreen(page, "solar-unavailable");
  await server.request("PUT", "/dev/forecast", { solarWm2: 180, cloudPct: 85 });
  await server.moveClockTo("18:00");
  await phone.getText("Too cloudy").waitFor();
  await captureScreen(page, "solar-cloudy");
  const { date } = await household.request("GET", "solar-plan");
  await household.request("PUT", "away-period", { start: date, end: date });
  await phone.getText("Paused while you're away").waitFor();
  await captureScreen(page, "solar-paused");
});

test("solar on the limited heater", async ({ phone, page, server }) => {
  const household = await createSolarHousehold(server, HOME_LOCATION, { profile: "limited" });
  await household.updateHeater(SOLAR_ON);
  await server.moveClockTo("18:00");
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await phone.getText("Confirmed by the heater").waitFor();
  await captureScreen(page, "solar-limited");
});

test("storm reserve states", async ({ phone, page, server }) => {
  const household = await createSolarHousehold(server);
  await household.updateHeater({ isStormReserveEnabled: true });
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await phone.getText(/^Next forecast check/).scrollIntoViewIfNeeded();
  await captureScreen(page, "storm-waiting");
  await server.request("PUT", "/dev/forecast", { solarWm2: 60, cloudPct: 100, isStorm: true });
  await server.moveClockTo("18:00");
  await phone.getText(/^The heater fills the tank/).waitFor();
  await page
    .getByRole("heading", { name: "Storm reserve" })
    .evaluate((heading) => heading.scrollIntoView({ block: "end" }));
  await captureScreen(page, "storm-filling");
});

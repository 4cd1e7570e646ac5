import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { enableHomecoming } from "./support/homecoming";
import { createSolarHousehold } from "./support/solar";

const FORECAST_FEATURES_ON = { hasSolar: true, solarKw: 4.2, isStormReserveEnabled: true };
const FORECAST_ROUTES = /\/(solar-plan|storm-reserve)$/;

test("automation with every card on", async ({ phone, page, server, context }) => {
  const household = await createSolarHousehold(server);
  await household.updateHeater(FORECAST_FEATURES_ON);
  await household.changeAdapter({ tankRemainingL: 50 });
  await server.moveClockTo("18:00");
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await enableHomecoming(phone);
  await page.getByRole("switch", { name: "Watch-over" }).click();
  await page.getByRole("switch", { name: "Aiko (you)" }).click();
  await phone.tap("Turn on watch-over");
  await phone.getText("1 recipient").waitFor();
  await phone.getText("Confirmed by the heater").waitFor();
  await phone.getText("Solar heating").scrollIntoViewIfNeeded();
  await captureScreen(page, "automation-top");
  await phone.getText("Weather data by").scrollIntoViewIfNeeded();
  await captureScreen(page, "automation-bottom");
  await context.setOffline(true);
  await page
    .getByRole("heading", { name: "Solar heating" })
    .evaluate((heading) => heading.scrollIntoView({ block: "end" }));
  await captureScreen(page, "automation-offline");
});

test("automation while forecasts load and fail", async ({ phone, page, server }) => {
  const household = await createSolarHousehold(server);
  await household.updateHeater(FORECAST_FEATURES_ON);
  await page.route(FORECAST_ROUTES, () => {});
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await captureScreen(page, "automation-loading");
  await page.route(FORECAST_ROUTES, (route) => route.abort());
  await page.reload();
  await phone.openTab("Automation");
  await page.getByRole("button", { name: "Try again" }).first().waitFor();
  await captureScreen(page, "automation-error");
});

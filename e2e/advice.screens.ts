import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { joinHousehold } from "./support/invitations";
import { recordUsageDays } from "./support/usage-days";

const STEADY_DAYS_L = [120, 135, 110, 142, 128, 155, 149, 118, 131, 125, 139, 122, 160, 151];
const UNEVEN_DAYS_L = [110, 95, 120, 105, 130, 250, 100, 115, 90, 125, 110, 240, 135, 120];

test("learning and tariff states", async ({ phone, page, server, household }) => {
  await recordUsageDays(server, household, STEADY_DAYS_L.slice(0, 3));
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await captureScreen(page, "advice-learning");
  await phone.tap(/^Electricity price/);
  await phone.getField("Price per kWh (JPY)").fill("3100");
  await phone.tap("Save");
  await captureScreen(page, "advice-tariff");
});

test("recommendation states", async ({ phone, page, server, household }) => {
  await recordUsageDays(server, household, STEADY_DAYS_L);
  await household.request("PUT", "tariff", { pricePerKwh: 31, currency: "JPY" });
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await captureScreen(page, "advice-setting");
  await household.changeAdapter({ isAcknowledging: false });
  await phone.tap("Apply");
  await captureScreen(page, "advice-waiting");
  await server.advanceClock(60);
  await household.changeAdapter({ isAcknowledging: true });
  await phone.tap("Apply");
  await phone.getField("Top up automatically").click();
  await captureScreen(page, "advice-best");
  await phone.getText("Bath salts").scrollIntoViewIfNeeded();
  await captureScreen(page, "advice-tips");
});

test("safer option states", async ({ phone, page, context, server, household }) => {
  await recordUsageDays(server, household, UNEVEN_DAYS_L);
  await household.changeAdapter({ heatingMode: "high" });
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await captureScreen(page, "advice-safer");
  await household.changeAdapter({ isConnected: false });
  await captureScreen(page, "advice-heater-offline");
  await context.setOffline(true);
  await captureScreen(page, "advice-phone-offline");
});

test("a watcher who cannot operate", async ({ phone, page, server, household }) => {
  await recordUsageDays(server, household, UNEVEN_DAYS_L);
  await household.changeAdapter({ heatingMode: "high" });
  await phone.openSignedIn(await joinHousehold(server, household, "Mum", { role: "watcher" }));
  await phone.openTab("Advice");
  await phone.getText("Top up automatically").scrollIntoViewIfNeeded();
  await captureScreen(page, "advice-read-only");
});

test("a failed load", async ({ phone, page, household }) => {
  await page.route("**/recommendations*", (route) => route.abort());
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await phone.getButton("Try again").waitFor();
  await captureScreen(page, "advice-load-error");
});

test("a top-up in Activity", async ({ phone, page, household }) => {
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await phone.getField("Top up automatically").click();
  await phone.getText("Automatic top-up is on").waitFor();
  await household.changeAdapter({ tankRemainingL: 50 });
  await phone.tap("See top-ups in Activity");
  await phone.getText(/· Automatic|Automatic ·/).waitFor();
  await captureScreen(page, "advice-top-up-activity");
});

test("limited heater", async ({ phone, page, server }) => {
  await server.moveClockTo("12:00");
  const household = await server.createHousehold({}, { profile: "limited" });
  await recordUsageDays(server, household, STEADY_DAYS_L.slice(0, 7));
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await captureScreen(page, "advice-limited");
});

import { captureScreen } from "./support/capture";
import { addReservation } from "./support/control";
import { test } from "./support/fixtures";

test.beforeEach(async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.getText("Updated just now").waitFor();
});

test("home states", async ({ page, context, household }) => {
  await addReservation(household);
  await captureScreen(page, "home-idle");
  await household.changeAdapter({ bathState: "filling", bathFillPct: 60 });
  await captureScreen(page, "home-filling");
  await household.changeAdapter({ bathState: "keepingWarm", tankRemainingL: 460 });
  await captureScreen(page, "home-keeping-warm");
  await household.changeAdapter({ bathState: "error", errorCode: "U22", tankRemainingL: null });
  await captureScreen(page, "home-fault");
  await household.changeAdapter({ bathState: "off", errorCode: null, tankRemainingL: 200 });
  await household.changeAdapter({ isConnected: false });
  await captureScreen(page, "home-heater-offline");
  await context.setOffline(true);
  await captureScreen(page, "home-phone-offline");
});

test("fill bath states", async ({ phone, page, server, household }) => {
  await phone.tap("Fill bath");
  await captureScreen(page, "bath-form");
  await household.changeAdapter({ tankRemainingL: 65 });
  await captureScreen(page, "bath-shortage");
  await household.changeAdapter({ tankRemainingL: 40 });
  await captureScreen(page, "bath-refused");
  await household.changeAdapter({ tankRemainingL: 200, isAcknowledging: false });
  await phone.tap("Fill at 41 °C");
  await captureScreen(page, "bath-waiting");
  await server.advanceClock(60);
  await phone.getText("The heater didn't confirm").waitFor();
  await captureScreen(page, "bath-expired");
  await household.changeAdapter({ isAcknowledging: true });
  for (let count = 0; count < 3; count++) await phone.tap("Warmer");
  await phone.tap("Fill at 44 °C");
  await captureScreen(page, "bath-scald");
  await phone.tap("Fill anyway");
  await phone.getText("Your bath is filling").waitFor();
  await server.advanceClock(9 * 60);
  await captureScreen(page, "bath-filling");
  await server.advanceClock(7 * 60);
  await captureScreen(page, "bath-ready");
});

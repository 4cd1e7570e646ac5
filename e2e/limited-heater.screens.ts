import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";

test("limited heater states", async ({ phone, page, server }) => {
  const household = await server.createHousehold({}, { profile: "limited" });
  await phone.openSignedIn(household.session);
  await phone.getText("Tank size not set").waitFor();
  await captureScreen(page, "home-limited");
  await phone.tap(/^Heating, /);
  await captureScreen(page, "heating-mode-limited");
  await phone.tap("Close");
  await phone.tap("Reserve");
  await phone.tap("Add a reservation");
  await captureScreen(page, "reservation-form-limited");
});

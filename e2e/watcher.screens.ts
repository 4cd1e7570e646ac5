import { captureScreen } from "./support/capture";
import { addReservation, saveAwayPeriod } from "./support/control";
import { test } from "./support/fixtures";
import { joinHousehold } from "./support/invitations";

test("heater control for a watcher who cannot operate", async ({
  phone,
  page,
  server,
  household,
}) => {
  await phone.openSignedIn(await joinHousehold(server, household, "Mum", { role: "watcher" }));
  await phone.getText("Updated just now").waitFor();
  await captureScreen(page, "watcher-home");
  await phone.tap(/^Next bath/);
  await captureScreen(page, "watcher-reservations-empty");
  await addReservation(household);
  await addReservation(household, { readyAt: "06:45", repeatDaily: false, enabled: false });
  await captureScreen(page, "watcher-reservations");
  await phone.tap("Back");
  await saveAwayPeriod(server, household, 0, 7);
  await phone.tap(/^Heating is stopped/);
  await captureScreen(page, "watcher-away");
});

import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { joinHousehold } from "./support/invitations";

test("household screens", async ({ phone, page, server, household }) => {
  await joinHousehold(server, household, "Ken");
  await joinHousehold(server, household, "Mum", { role: "watcher" });
  await household.request("POST", "invitations", { email: "yui@example.com", role: "member" });
  await phone.openSignedIn(household.session);
  await phone.tap("Settings");
  await phone.getText("Invited · Member").waitFor();
  await captureScreen(page, "settings-owner");
  await phone.tap(/^yui@/);
  await captureScreen(page, "household-invitation");
  await phone.tap("Close");
  await phone.tap(/^Mum/);
  await captureScreen(page, "household-member");
  await phone.tap("Remove from household");
  await captureScreen(page, "household-remove");
  await phone.tap("Cancel");
  await phone.tap("Invite by e-mail");
  await page.getByRole("radio", { name: "Watcher" }).click();
  await phone.getField("Their e-mail").fill(household.session.user.email);
  await phone.tap("Send invitation");
  await captureScreen(page, "household-invite-refused");
});

test("heater settings", async ({ phone, page, household }) => {
  await phone.openSignedIn(household.session);
  await phone.tap("Settings");
  await phone.tap(/^Name/);
  await captureScreen(page, "settings-heater-name");
  await phone.tap("Close");
  await phone.tap(/^Time zone/);
  await page.getByRole("radio", { name: "Tokyo" }).waitFor();
  await captureScreen(page, "settings-timezone");
  await phone.getField("Search for a city").fill("Atlantis");
  await captureScreen(page, "settings-timezone-empty");
  await phone.tap("Back");
  await phone.tap(/^Home location/);
  await phone.tap("Use my current position");
  await phone.tap("Save");
  await phone.getText("Saved").waitFor();
  await phone.getText("Saved").waitFor({ state: "hidden" });
  await phone.tap(/^Home location\s*Set/);
  await captureScreen(page, "settings-home-location");
  await phone.tap("Remove the location");
  await captureScreen(page, "settings-remove-location");
});

test("account settings", async ({ phone, page, household }) => {
  await household.changeAdapter({ isConnected: false });
  await phone.openSignedIn(household.session);
  await phone.tap("Settings");
  await phone.getText("Owner").waitFor();
  await phone.getButton("Delete my data").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-account");
  await phone.tap("Unlink heater");
  await captureScreen(page, "settings-unlink-offline");
  await phone.tap("Cancel");
  await phone.tap("Delete my data");
  await captureScreen(page, "settings-delete");
  await phone.tap("Cancel");
  await phone.tap("Change password");
  await phone.getField("Current password").fill("incorrect");
  await phone.getField("New password").fill("a new password");
  await phone.tap("Save");
  await phone.getText("That isn't your current password.").waitFor();
  await captureScreen(page, "settings-password-refused");
});

test("a member's settings", async ({ phone, page, server, household }) => {
  await phone.openSignedIn(await joinHousehold(server, household, "Ken"));
  await phone.tap("Settings");
  await phone.getText("Owner").waitFor();
  await captureScreen(page, "settings-member");
  await phone.tap(/^Ken/);
  await captureScreen(page, "settings-display-name");
  await phone.tap("Close");
  await phone.tap("Leave household");
  await captureScreen(page, "household-leave");
});

test("a watcher's settings", async ({ phone, page, server, household }) => {
  const access = { role: "watcher", isOperationGranted: true };
  await phone.openSignedIn(await joinHousehold(server, household, "Mum", access));
  await phone.tap("Settings");
  await phone.getText("My controls").waitFor();
  await captureScreen(page, "settings-watcher");
  await page.context().setOffline(true);
  await phone.getText("You're offline").waitFor();
  await captureScreen(page, "settings-offline");
});

test("settings without a heater", async ({ phone, page, server }) => {
  await phone.openSignedIn(await server.signUp());
  await phone.tap("Settings");
  await captureScreen(page, "settings-no-heater");
  await phone.tap("I have an invitation");
  await phone.getField("Invitation code").fill("K7QM-2XPD-9RTA");
  await phone.tap("Join");
  await phone.getText("isn't right").waitFor();
  await captureScreen(page, "household-accept-refused");
});

test("several heaters, one without a tank size", async ({ phone, page, server, household }) => {
  const adapterId = await server.createAdapter({ profile: "limited" });
  const link = { adapterId, name: "Lake cabin", timezone: "Asia/Tokyo" };
  await server.request("POST", "/heaters", link, household.session.token);
  await phone.openSignedIn(household.session);
  await phone.tap(/^Maple Street/);
  await captureScreen(page, "household-switcher");
  await page.getByRole("radio", { name: "Lake cabin" }).click();
  await phone.getButton("Set the tank size").waitFor();
  await captureScreen(page, "home-tank-size-missing");
  await phone.tap("Set the tank size");
  await captureScreen(page, "settings-tank-size");
});

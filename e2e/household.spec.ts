import { PASSWORD } from "./support/dev-server";
import { expect, test } from "./support/fixtures";
import { joinHousehold, readInvitationCode } from "./support/invitations";
import { openLink } from "./support/notifications";

const ACTION_NAME = /^(Fill bath|Reserve|Extra heat|Away)/i;
const OPERATING_WATCHER = { role: "watcher", isOperationGranted: true };

const getActionButtons = (page) => page.getByRole("button", { name: ACTION_NAME });

test("acceptance check 12: a watcher with canOperate=false sees no action buttons on Home", async ({
  phone,
  page,
  server,
  household,
}) => {
  const watcher = await joinHousehold(server, household, "Mum", { role: "watcher" });
  await phone.openSignedIn(watcher);
  await expect(phone.getText("200 of 460 L")).toBeVisible();
  await expect(getActionButtons(page)).toHaveCount(0);

  await household.request("PUT", `members/${watcher.user.id}`, OPERATING_WATCHER);
  await expect(getActionButtons(page)).toHaveCount(4);
});

test("a watcher turns their own controls off", async ({ phone, page, server, household }) => {
  await phone.openSignedIn(await joinHousehold(server, household, "Mum", OPERATING_WATCHER));
  await phone.getButton("Fill bath").waitFor();
  await phone.tap("Settings");
  await page.getByRole("switch", { name: "My controls" }).click();
  await phone.getText("Your controls are off").waitFor();
  await phone.tap("Back");
  await expect(phone.getText("200 of 460 L")).toBeVisible();
  await expect(getActionButtons(page)).toHaveCount(0);
});

test("the owner invites someone and sees them join", async ({ phone, server, household }) => {
  const invitee = await server.signUp("Ken");
  await phone.openSignedIn(household.session);
  await phone.tap("Settings");
  await phone.tap("Invite by e-mail");
  await phone.getField("Their e-mail").fill(invitee.user.email.toUpperCase());
  await phone.tap("Send invitation");
  await expect(phone.getText("Invited · Member")).toBeVisible();
  const code = await readInvitationCode(server, invitee.user.email);
  await server.request("POST", "/invitations/accept", { code }, invitee.token);
  await expect(phone.getButton(/^Ken/)).toBeVisible();
  await expect(phone.getText("Invited · Member")).toBeHidden();
});

test("someone without a heater joins with the mailed code", async ({
  phone,
  server,
  household,
}) => {
  await household.request("POST", "invitations", { email: "new@example.com", role: "member" });
  const code = await readInvitationCode(server, "new@example.com");
  await phone.openSignedIn(await server.signUp("Ken"));
  await phone.tap("I have an invitation");
  await phone.getField("Invitation code").fill(code.toLowerCase());
  await phone.tap("Join");
  await expect(phone.getText("200 of 460 L")).toBeVisible();
});

test("someone without an account joins through the mailed link", async ({
  phone,
  server,
  household,
}) => {
  const email = "no.account@example.com";
  await household.request("POST", "invitations", { email, role: "member" });
  await phone.open();
  await phone.getButton("Sign in").waitFor();
  await openLink(phone, `hotwell://invitation?code=${await readInvitationCode(server, email)}`);
  await phone.tap("Create an account");
  await phone.getField("Your name").fill("Yui");
  await phone.getField("E-mail").fill(email);
  await phone.getField("Password").fill(PASSWORD);
  await phone.tap("Create account");
  await phone.tap("Join");
  await expect(phone.getText("200 of 460 L")).toBeVisible();
});

test("a second heater is joined and switched to from Home", async ({
  phone,
  page,
  server,
  household,
}) => {
  const parents = await server.createHousehold({ name: "Mum's house" });
  await parents.changeAdapter({ tankRemainingL: 92 });
  const { email } = household.session.user;
  await parents.request("POST", "invitations", { email, role: "watcher" });
  await phone.openSignedIn(household.session);
  await phone.tap(/^Maple Street/);
  await phone.tap("I have an invitation");
  await phone.getField("Invitation code").fill(await readInvitationCode(server, email));
  await phone.tap("Join");
  await expect(phone.getText("92 of 460 L")).toBeVisible();
  await phone.tap(/^Mum's house/);
  await page.getByRole("radio", { name: "Maple Street" }).click();
  await expect(phone.getText("200 of 460 L")).toBeVisible();
});

test("a removed member's open app loses the heater and its cache", async ({
  phone,
  page,
  server,
  household,
}) => {
  const member = await joinHousehold(server, household, "Ken");
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await phone.openSignedIn(member);
  await phone.getText("Updated just now").waitFor();
  await phone.tap("Settings");
  await expect.poll(readStorage).toContain("Maple Street");
  await household.request("DELETE", `members/${member.user.id}`);
  await expect(phone.getText("No heater yet")).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Maple Street|tankRemainingL|Aiko/);
});

test("a member leaves the household", async ({ phone, server, household }) => {
  await phone.openSignedIn(await joinHousehold(server, household, "Ken"));
  await phone.tap("Settings");
  await phone.tap("Leave household");
  await phone.tap("Leave");
  await expect(phone.getText("No heater yet")).toBeVisible();
});

test("unlinking makes a stopped heater resume", async ({ phone, server, household }) => {
  const today = new Date(await server.getNowMs()).toISOString().slice(0, 10);
  const readHeatingState = async (token, heaterId) =>
    (await server.request("GET", `/heaters/${heaterId}/status`, undefined, token)).heatingState;
  const { token } = household.session;
  await household.request("PUT", "away-period", { start: today, end: today });
  await expect.poll(() => readHeatingState(token, household.heater.id)).toBe("stoppedAway");
  await phone.openSignedIn(household.session);
  await phone.tap("Settings");
  await phone.tap("Unlink heater");
  await phone.tap("Unlink");
  await expect(phone.getText("No heater yet")).toBeVisible();

  await household.changeAdapter({ isPairing: true });
  const link = { adapterId: household.heater.adapterId, name: "Next", timezone: "Asia/Tokyo" };
  const relinked = await server.request("POST", "/heaters", link, token);
  await expect.poll(() => readHeatingState(token, relinked.id)).toBe("idle");
});

test("deleting the account leads to Sign in and ends its token", async ({
  phone,
  server,
  household,
}) => {
  await phone.openSignedIn(household.session);
  await phone.tap("Settings");
  await phone.tap("Delete my data");
  await phone.tap("Delete for good");
  await expect(phone.getText("Your data has been deleted")).toBeVisible();
  await expect(phone.getButton("Sign in")).toBeVisible();
  await expect(phone.getText("You have been signed out")).toBeHidden();
  const { token } = household.session;
  await expect(server.request("GET", "/me", undefined, token)).rejects.toThrow("gave 401");
});

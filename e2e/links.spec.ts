import { PASSWORD } from "./support/dev-server";
import { expect, test } from "./support/fixtures";
import { openLink } from "./support/notifications";

const INVITATION_LINK = "hotwell://invitation?code=ABCD-EFGH";

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.getButton("Sign in").waitFor();
  await openLink(phone, INVITATION_LINK);
});

test("an invitation link is held until the user has signed up", async ({ phone }) => {
  await phone.tap("Create an account");
  await phone.getField("Your name").fill("Ren");
  await phone.getField("E-mail").fill(`ren.${Date.now()}@example.com`);
  await phone.getField("Password").fill(PASSWORD);
  await phone.tap("Create account");
  await expect(phone.getField("Invitation code")).toHaveValue("ABCD-EFGH");
});

test("an invitation link opens above Home for an owner who signs in", async ({
  phone,
  household,
}) => {
  await phone.getField("E-mail").fill(household.session.user.email);
  await phone.getField("Password").fill(PASSWORD);
  await phone.tap("Sign in");
  await expect(phone.getField("Invitation code")).toHaveValue("ABCD-EFGH");
  await phone.getText(/to join the household/).waitFor({ state: "hidden" });
  await phone.tap("Back");
  await expect(phone.getButton("Fill bath")).toBeVisible();
});

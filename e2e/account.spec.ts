import { PASSWORD } from "./support/dev-server";
import { expect, test } from "./support/fixtures";

test("acceptance check 1: signing up and linking an adapter shows the named heater", async ({
  phone,
  server,
}) => {
  const adapterId = await server.createAdapter();
  await phone.open();
  await phone.tap("Create an account");
  await phone.getField("Your name").fill("Aiko");
  await phone.getField("E-mail").fill(" New.User@example.com ");
  await phone.getField("Password").fill(PASSWORD);
  await phone.tap("Create account");
  await phone.tap("Link a heater");
  await phone.tap("I've pressed it");
  await phone.tap("It's connected");
  await phone
    .getField("Or type the adapter ID")
    .fill(adapterId.toLowerCase().replace(/..\B/g, "$&:"));
  await phone.tap("Continue");
  await phone.getField("Heater name").fill("Cedar Lane");
  await phone.tap("Continue");
  await phone.tap("Use my current position");
  await phone.tap("Finish");
  await expect(phone.page.getByRole("heading", { name: "Cedar Lane" })).toBeVisible();
  await expect(phone.page.getByRole("img", { name: /^Hot water: \d+%/ })).toBeVisible();
});

test("linking finishes on a retry after its response was lost", async ({ phone, page, server }) => {
  const adapterId = await server.createAdapter();
  await phone.openSignedIn(await server.signUp());
  await phone.tap("Link a heater");
  await phone.tap("I've pressed it");
  await phone.tap("It's connected");
  await phone.getField("Or type the adapter ID").fill(adapterId);
  await phone.tap("Continue");
  await phone.getField("Heater name").fill("Cedar Lane");
  await phone.tap("Continue");
  let isResponseDropped = false;
  await page.route(`${server.url}/heaters`, async (route) => {
    if (isResponseDropped || route.request().method() !== "POST") return route.continue();
    isResponseDropped = true;
    await route.fetch();
    await route.abort();
  });
  await phone.tap("Skip and finish");
  await phone.getText("Couldn't reach Hotwell").waitFor();
  await phone.tap("Skip and finish");
  await expect(page.getByRole("heading", { name: "Cedar Lane" })).toBeVisible();
});

test("a mailed code resets the password and signs in", async ({ phone, server, household }) => {
  const { email } = household.session.user;
  await phone.open();
  await phone.getField("E-mail").fill(email);
  await phone.tap("Forgot password?");
  await phone.tap("Send code");
  const findMail = async () =>
    (await server.request("GET", "/dev/mail")).items.find((mail) => mail.recipient === email);
  await expect.poll(findMail).toBeDefined();
  await phone
    .getField("Code from the e-mail")
    .fill((await findMail()).text.match(/\w{4}-\w{4}/)[0]);
  await phone.getField("New password").fill("a new password");
  await phone.tap("Set password and sign in");
  await expect(phone.getText("Maple Street")).toBeVisible();
});

test("a revoked session leads to Sign in", async ({ phone, server, household }) => {
  await phone.openSignedIn(household.session);
  await phone.getText("Updated just now").waitFor();
  await server.request("POST", "/auth/logout", undefined, household.session.token);
  await expect(phone.getText("You have been signed out")).toBeVisible();
});

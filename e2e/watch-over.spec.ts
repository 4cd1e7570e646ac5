import { pickTime } from "./support/date-time-field";
import { expect, test } from "./support/fixtures";
import { tapNotification, waitForPushRegistration } from "./support/notifications";

test("acceptance check 10: with no use, the recipient is told at 20:00", async ({
  phone,
  page,
  server,
  household,
}) => {
  const registration = waitForPushRegistration(phone);
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await page.getByRole("switch", { name: "Watch-over" }).click();
  await pickTime(phone, "Check every day at", "20:00");
  await page.getByRole("switch", { name: "Aiko (you)" }).click();
  await phone.tap("Turn on watch-over");
  await registration;
  await expect(phone.getText("20:00 · 1 recipient")).toBeVisible();

  await server.moveClockTo("20:00");
  await expect(phone.getButton(/^No hot water used Today 20:00/)).toBeVisible();
  await tapNotification(phone, "No hot water used today");
  await expect(page.getByRole("radio", { name: "Day" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "19:00 – 20:00: 0 L · 0 min" })).toBeVisible();
});

test("a bath from the app alone is reported as remote, by e-mail without push", async ({
  server,
  household,
}) => {
  const { id, email } = household.session.user;
  await household.request("PUT", "watch-setting", {
    enabled: true,
    time: "20:00",
    recipients: [id],
  });
  await household.request("POST", "commands", {
    type: "fillBath",
    params: { tempC: 41, level: 6 },
  });
  await expect
    .poll(async () => (await household.request("GET", "status")).bathState)
    .toBe("filling");
  await server.moveClockTo("20:00");
  await expect
    .poll(async () => (await server.request("GET", "/dev/mail")).items)
    .toContainEqual(
      expect.objectContaining({ recipient: email, subject: "Hot water used: remote bath only" }),
    );
});

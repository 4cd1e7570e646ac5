import { expect, test } from "./support/fixtures";
import { recordUsageDays } from "./support/usage-days";

test("a tariff prices the advice, and Apply sets the mode", async ({
  phone,
  server,
  household,
}) => {
  await recordUsageDays(server, household, Array(7).fill(100));
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await expect(phone.getText("3 h 27 min")).toBeVisible();

  await phone.tap(/^Electricity price/);
  await phone.getField("Price per kWh (JPY)").fill("31");
  await phone.tap("Save");
  await expect(phone.getText("¥142")).toBeVisible();

  await phone.tap("Apply");
  await expect(phone.getText("You're already on the best setting")).toBeVisible();
  expect((await household.request("GET", "status")).heatingMode).toBe("low");
});

test("automatic top-up heats a low tank", async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.openTab("Advice");
  await phone.getField("Top up automatically").click();
  await phone.getText("Automatic top-up is on").waitFor();
  await household.changeAdapter({ tankRemainingL: 50 });
  await expect
    .poll(async () => (await household.request("GET", "commands")).items)
    .toMatchObject([{ type: "extraHeat", origin: "autoExtraHeat", state: "done" }]);
});

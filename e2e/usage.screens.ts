import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { signInToSeededHousehold } from "./support/seeded-household";

test.use({ isSeeded: true });

test("usage with history", async ({ phone, page, context, server }) => {
  await phone.openSignedIn(await signInToSeededHousehold(server));
  await phone.openTab("Usage");
  await phone.getText("Hot water used").waitFor();
  await captureScreen(page, "usage-week");
  await page.getByRole("radio", { name: "Day", exact: true }).click();
  await phone.tap("Previous day");
  await page.getByRole("radio", { name: /^20:00/ }).click();
  await captureScreen(page, "usage-day");
  await page.getByRole("radio", { name: "Month" }).click();
  await phone.getText("Hot water used").waitFor();
  const gap = page.getByRole("radio", { name: /No data$/, disabled: false });
  if ((await gap.count()) === 0) await phone.tap("Previous month");
  await gap.click();
  await captureScreen(page, "usage-month");
  await phone.tap("Export usage");
  await captureScreen(page, "usage-export");
  await phone.tap("Close");
  await phone.tap(/^Heating record/);
  await phone.getText("Night heating").waitFor();
  await captureScreen(page, "usage-heating-record");
  await phone.tap("Back");
  await context.setOffline(true);
  await captureScreen(page, "usage-phone-offline");
});

test("usage of a new, limited heater", async ({ phone, page, server }) => {
  await server.moveClockTo("12:00");
  const { session, heater } = await server.createHousehold({}, { profile: "limited" });
  await phone.openSignedIn(session);
  await phone.openTab("Usage");
  await phone.getText("History appears").waitFor();
  await captureScreen(page, "usage-empty");
  await server.request("POST", `/dev/adapters/${heater.adapterId}/draws`, { volumeL: 42 });
  await phone.getText("about 42 L").waitFor();
  await captureScreen(page, "usage-estimated");
});

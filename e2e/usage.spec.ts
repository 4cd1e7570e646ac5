import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { signInToSeededHousehold } from "./support/seeded-household";

test.use({ isSeeded: true });

test("a draw appears in Usage without a refresh", async ({ phone, server, household }) => {
  await phone.openSignedIn(household.session);
  await phone.openTab("Usage");
  await expect(phone.getText("History appears after the first day.")).toBeVisible();
  await server.request("POST", `/dev/adapters/${household.heater.adapterId}/draws`, {
    volumeL: 42,
  });
  await expect(phone.getText("42 L · 0 min")).toBeVisible();
});

test("the heating record loads older pages", async ({ phone, page, server }) => {
  await phone.openSignedIn(await signInToSeededHousehold(server));
  await phone.openTab("Usage");
  await phone.tap(/^Heating record/);
  await phone.getText("Night heating").waitFor();
  let hasOlderPage = false;
  page.on("response", (response) => {
    hasOlderPage ||= response.url().includes("heating-runs?before=") && response.ok();
  });
  await page.mouse.move(200, 400);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return hasOlderPage;
    })
    .toBe(true);
});

test("the export holds the seeded 90 days", async ({ phone, page, server }) => {
  await phone.openSignedIn(await signInToSeededHousehold(server));
  await phone.openTab("Usage");
  await phone.tap("Export usage");
  await page.getByRole("radio", { name: "Last 12 months" }).click();
  const download = page.waitForEvent("download");
  await phone.tap("Share the file");
  const content = await readFile(await (await download).path(), "utf8");
  expect(content.match(/^[\d-]{10},Maple Street,/gm)?.length).toBeGreaterThan(90);
});

test("the week stays readable after a restart offline", async ({ phone, page, server }) => {
  // Offline, the preview cannot read the moved clock of the server.
  await page.clock.setSystemTime(await server.getNowMs());
  await phone.openSignedIn(await signInToSeededHousehold(server));
  await phone.openTab("Usage");
  await phone.getText("Hot water used").waitFor();
  await page.waitForFunction(() => localStorage.getItem("hotwell.queries")?.includes("hotWaterL"));
  await phone.restartOffline();
  await phone.openTab("Usage");
  await expect(phone.getText("Showing what was saved")).toBeVisible();
  await expect(phone.getText("Hot water used")).toBeVisible();
});

test("a slide across the month selects the day under the finger", async ({
  phone,
  page,
  server,
}) => {
  await phone.openSignedIn(await signInToSeededHousehold(server));
  await phone.openTab("Usage");
  await page.getByRole("radio", { name: "Month" }).click();
  await phone.tap("Previous month");
  const getBar = (day: number) => page.getByRole("radio", { name: new RegExp(`^\\w+ ${day} `) });
  await getBar(3).hover();
  const { x, y, width, height } = await getBar(20).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getBar(20)).toBeChecked();
  await getBar(9).click();
  await expect(getBar(9)).toBeChecked();
});

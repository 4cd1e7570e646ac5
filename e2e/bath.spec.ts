import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ phone, household }) => {
  await phone.openSignedIn(household.session);
  await phone.getText("Updated just now").waitFor();
});

test("acceptance check 2: 200 of 460 L shows 43%", async ({ page }) => {
  await expect(page.getByRole("img", { name: /^Hot water: 43%, 200 of 460 L/ })).toBeVisible();
});

test("acceptance check 3: a fill at 41 °C goes from pending to done and shows filling", async ({
  phone,
  page,
}) => {
  const receivedStates: string[] = [];
  const socketOpened = page.waitForEvent("websocket");
  await page.reload();
  const socket = await socketOpened;
  socket.on("framereceived", ({ payload }) => {
    const state = String(payload).match(/^42\["command".*"state":"(\w+)"/)?.[1];
    if (state) receivedStates.push(state);
  });
  await socket.waitForEvent("framereceived", ({ payload }) => String(payload).startsWith("40"));
  await phone.tap("Fill bath");
  await phone.tap("Fill at 41 °C");
  await expect(phone.getText("Your bath is filling")).toBeVisible();
  await expect.poll(() => receivedStates).toEqual(["pending", "sent", "accepted", "done"]);
});

test("acceptance check 4: with 40 L the fill is refused and no command is sent", async ({
  phone,
  household,
}) => {
  await household.changeAdapter({ tankRemainingL: 40 });
  await phone.tap("Fill bath");
  await expect(phone.getText("not enough hot water")).toBeVisible();
  await expect(phone.getButton("Fill at 41 °C")).toBeDisabled();
  expect((await household.request("GET", "commands")).items).toEqual([]);
});

test("acceptance check 5: without acknowledgement the command expires and the button returns", async ({
  phone,
  server,
  household,
}) => {
  await household.changeAdapter({ isAcknowledging: false });
  await phone.tap("Fill bath");
  await phone.tap("Fill at 41 °C");
  await expect(phone.getButton("Waiting for the heater…")).toBeDisabled();
  await server.advanceClock(60);
  await expect(phone.getText("The heater didn't confirm, so the request expired")).toBeVisible();
  await expect(phone.getButton("Fill at 41 °C")).toBeEnabled();
});

test("acceptance check 11: in airplane mode Home opens with cached values and disabled commands", async ({
  phone,
  page,
  context,
}) => {
  await page.waitForFunction(() =>
    localStorage.getItem("hotwell.queries")?.includes("Maple Street"),
  );
  await context.setOffline(true);
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.reload();
  await expect(phone.getText("You're offline")).toBeVisible();
  await expect(phone.getText(/Showing readings from 12:0\d/)).toBeVisible();
  await expect(phone.getText("200 of 460 L")).toBeVisible();
  await expect(phone.getButton("Fill bath")).toBeDisabled();
});

test("a full bath keeps warm until it is stopped", async ({ phone, server, household }) => {
  await phone.tap("Fill bath");
  await phone.tap("Fill at 41 °C");
  await phone.getText("Your bath is filling").waitFor();
  await server.advanceClock(16 * 60);
  await phone.tap("Stop keeping warm");
  await expect(phone.getText("The bath has stopped")).toBeVisible();
  expect((await household.request("GET", "status")).bathState).toBe("off");
});

test("an offline heater shows its banner", async ({ phone, household }) => {
  await household.changeAdapter({ isConnected: false });
  await expect(phone.getText("Heater offline")).toBeVisible();
});

test("status is polled while the socket is down", async ({ phone, page, household }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await phone.getText("Updated just now").waitFor();
  await household.changeAdapter({ tankRemainingL: 230 });
  await expect(phone.getText("230 of 460 L")).toBeVisible();
});

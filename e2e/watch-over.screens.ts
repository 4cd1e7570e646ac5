import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { signInToSeededHousehold } from "./support/seeded-household";

test.use({ isSeeded: true });

async function captureCard(phone: Phone, name: string) {
  await phone.page
    .getByRole("heading", { name: "Watch-over" })
    .evaluate((heading) => heading.scrollIntoView({ block: "start" }));
  await captureScreen(phone.page, name);
}

test("watch-over for the owner", async ({ phone, page, server, household }) => {
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await captureCard(phone, "watch-over-off");
  await page.getByRole("switch", { name: "Watch-over" }).click();
  await phone.tap("Turn on watch-over");
  await captureScreen(page, "watch-over-form-invalid");
  await page.getByRole("switch", { name: "Aiko (you)" }).click();
  await phone.tap("Turn on watch-over");
  await phone.getText("1 recipient").waitFor();
  await server.request("POST", `/dev/adapters/${household.heater.adapterId}/draws`, { volumeL: 9 });
  await server.moveClockTo("20:00");
  await server.moveClockTo("20:00");
  await household.changeAdapter({ isHeaterResponding: false });
  await server.moveClockTo("20:00");
  await phone.getButton(/^Heater offline — status unknown Today/).waitFor();
  await captureCard(phone, "watch-over-results");
});

test("watch-over for a watcher", async ({ phone, server }) => {
  await server.advanceClock(24 * 3600);
  await phone.openSignedIn(await signInToSeededHousehold(server, "watcher"));
  await phone.openTab("Automation");
  await captureCard(phone, "watch-over-watcher");
});

import type { Page } from "@playwright/test";
import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { enableHomecoming, HOME, movePhone, openHomecoming } from "./support/homecoming";
import { joinHousehold } from "./support/invitations";
import { openLink } from "./support/notifications";

async function captureCard(page: Page, name: string) {
  const heading = page.getByRole("heading", { name: "Homecoming" });
  await heading.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen(page, name);
}

test("homecoming states", async ({ phone, page, server, context }) => {
  await openHomecoming(phone, server);
  await captureCard(page, "homecoming-needs-location");
  await enableHomecoming(phone);
  await phone.getText(/^Saved$/).waitFor({ state: "hidden" });
  await captureCard(page, "homecoming-on");
  await movePhone(phone, "away", "home");
  await phone.changeSettings({ areBannersShown: true });
  await phone.getButton("Notification: Nearly home").waitFor();
  await captureScreen(page, "homecoming-alert");
  await phone.changeSettings({ areBannersShown: false, isBackgroundLocationAllowed: false });
  await captureScreen(page, "homecoming-paused");
  await phone.tap("Allow location");
  await captureScreen(page, "homecoming-location-explanation");
  await phone.tap("Continue");
  await captureScreen(page, "homecoming-location-refused");
  await phone.tap("Not now");
  await phone.changeSettings({ isBackgroundLocationAllowed: true, areNotificationsAllowed: false });
  await context.setOffline(true);
  await captureCard(page, "homecoming-offline");
});

test("homecoming without a home", async ({ phone, page, household }) => {
  await phone.openSignedIn(household.session);
  await phone.openTab("Automation");
  await captureCard(page, "homecoming-needs-home");
});

test("homecoming at both radius limits, without a map", async ({ phone, page, server }) => {
  const household = await openHomecoming(phone, server);
  await page.evaluate(() =>
    Object.assign(globalThis.hotwellDev.container.services, { HomeMap: null }),
  );
  await enableHomecoming(phone);
  await phone.getText(/^Saved$/).waitFor({ state: "hidden" });
  for (const [radiusM, distance] of [
    [300, "300 m"],
    [10_000, "10 km"],
  ]) {
    await household.request("PUT", "geo-setting", { enabled: true, radiusM });
    await page.getByRole("img", { name: `A circle reaching ${distance} from home` }).waitFor();
    await captureCard(page, `homecoming-no-map-${radiusM}`);
  }
});

test("homecoming for a watcher who cannot operate", async ({ phone, page, server }) => {
  const household = await server.createHousehold(HOME);
  await phone.openSignedIn(await joinHousehold(server, household, "Ren", { role: "watcher" }));
  await phone.openTab("Automation");
  await captureCard(page, "homecoming-read-only");
});

test("homecoming that fails to load", async ({ phone, page, server }) => {
  await page.route("**/geo-setting", (route) => route.abort());
  await openHomecoming(phone, server);
  await captureCard(page, "homecoming-load-error");
});

test("notification preferences", async ({ phone, page, household, context }) => {
  await phone.openSignedIn(household.session);
  await openLink(phone, "hotwell://notifications");
  await phone.getText("Bath ready").waitFor();
  await captureScreen(page, "notifications-on");
  await phone.changeSettings({ areNotificationsAllowed: false });
  await captureScreen(page, "notifications-blocked");
  await phone.changeSettings({ areNotificationsAllowed: true });
  await context.setOffline(true);
  await captureScreen(page, "notifications-offline");
});

test("this phone's rows in Settings", async ({ phone, page, household }) => {
  await phone.openSignedIn(household.session);
  await openLink(phone, "hotwell://settings");
  await phone.getText("9 of 9 on").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-permissions");
});

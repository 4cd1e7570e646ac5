import type { Page } from "@playwright/test";
import { captureScreen } from "./support/capture";
import { test } from "./support/fixtures";
import { enableHomecoming, movePhone, openHomecoming } from "./support/homecoming";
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

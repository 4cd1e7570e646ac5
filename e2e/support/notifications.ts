import type { DevServer } from "./dev-server";
import type { Phone } from "./phone";

export async function listNotifications(server: DevServer, userId: string) {
  const { items } = await server.request("GET", "/dev/notifications");
  return items.filter((item) => item.userId === userId);
}

/** Resolves when the app next gives the server its push token. Call it before signing in. */
export function waitForPushRegistration(phone: Phone) {
  return phone.page.waitForResponse(
    (response) =>
      response.url().endsWith("/me/push-tokens") && response.request().method() === "POST",
  );
}

/** Banners are hidden with the dev panel, so that they cover nothing in other tests. */
export async function tapNotification(phone: Phone, title: string) {
  await phone.changeSettings({ areBannersShown: true });
  await phone.tap(`Notification: ${title}`);
}

export function openLink(phone: Phone, url: string) {
  return phone.page.evaluate((value) => globalThis.hotwellDev.openLink(value), url);
}

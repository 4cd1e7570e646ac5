import type { DevServer } from "./dev-server";
import { waitForPushRegistration } from "./notifications";
import type { Phone } from "./phone";

export const HOME = { homeLat: 35.6467, homeLon: 139.6533 };

/** Signs in to a new household with a home location, and opens Automation. */
export async function openHomecoming(phone: Phone, server: DevServer) {
  await server.moveClockTo("12:00");
  const household = await server.createHousehold(HOME);
  await Promise.all([waitForPushRegistration(phone), phone.openSignedIn(household.session)]);
  await phone.openTab("Automation");
  return household;
}

export async function enableHomecoming(phone: Phone) {
  await phone.tap("Allow location");
  await phone.tap("Continue");
  await phone.page.getByRole("switch", { name: "Homecoming" }).click();
  await waitForGeofence(phone);
}

/** Resolves once the phone has recorded which side of a geofence it is on. */
export function waitForGeofence(phone: Phone) {
  return phone.page.waitForFunction(() =>
    /"side":"/.test(localStorage.getItem("hotwell.geofences") ?? ""),
  );
}

export async function movePhone(phone: Phone, ...destinations: ("away" | "home")[]) {
  for (const destination of destinations) {
    await phone.page.evaluate(
      (isAtHome) => globalThis.hotwellDev.movePhone(isAtHome),
      destination === "home",
    );
  }
}

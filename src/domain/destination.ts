import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

const LINK_PREFIX = /^hotwell:\/\/\/?/i;
const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

export type AccountDestination =
  { screen: "Settings" | "Notifications" } | { screen: "AcceptInvitation"; code?: string };

export type HeaterDestination = {
  tab: "Home" | "Usage" | "Advice" | "Automation" | "Support";
  /** Opens above the tab. */
  overlay?: "FillBath" | "ExtraHeating" | "Reservations" | "Away" | "Activity";
  date?: string;
  heaterId?: string;
};

/** Where a notification or a link leads. It opens a screen and never sends a command. */
export type Destination = AccountDestination | HeaterDestination;

/** Reads a route such as `Home?fillBath=1&heaterId=…`; returns null for an unknown one. */
export function parseRoute(route: string): Destination | null {
  const [path = "", queryText = ""] = route.split(/[?#]/);
  const query = new URLSearchParams(queryText);
  const heaterId = query.get("heaterId") ?? undefined;
  const destinations = new Map<string, Destination>([
    ["home", { tab: "Home", overlay: findHomeOverlay(query), heaterId }],
    ["usage", { tab: "Usage", date: findDate(query), heaterId }],
    ["advice", { tab: "Advice", heaterId }],
    ["automation", { tab: "Automation", heaterId }],
    ["support", { tab: "Support", heaterId }],
    ["reservations", { tab: "Home", overlay: "Reservations", heaterId }],
    ["away", { tab: "Home", overlay: "Away", heaterId }],
    ["activity", { tab: "Home", overlay: "Activity", heaterId }],
    ["settings", { screen: "Settings" }],
    ["notifications", { screen: "Notifications" }],
    ["invitation", { screen: "AcceptInvitation", code: query.get("code") ?? undefined }],
  ]);
  return destinations.get(path.replace(/\/$/, "").toLowerCase()) ?? null;
}

/** A link is `hotwell://` followed by a route. */
export function parseLink(url: string): Destination | null {
  return LINK_PREFIX.test(url) ? parseRoute(url.replace(LINK_PREFIX, "")) : null;
}

function findHomeOverlay(query: URLSearchParams): HeaterDestination["overlay"] {
  if (query.get("fillBath") === "1") return "FillBath";
  return query.get("extraHeat") === "1" ? "ExtraHeating" : undefined;
}

function findDate(query: URLSearchParams): string | undefined {
  const date = query.get("date") ?? "";
  return ISO_DATE.test(date) && isValid(parseISO(date)) ? date : undefined;
}

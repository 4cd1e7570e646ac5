import type { Schemas } from "@/domain/api-types";
import { normalizeWidth } from "@/domain/input-rules";

export type Timezone = Schemas["TimezoneResponse"];

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getCityName(timezoneName: string): string {
  return timezoneName.slice(timezoneName.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** "America/Argentina/Buenos_Aires" gives "America"; "UTC" has none. */
export function getAreaName(timezoneName: string): string | undefined {
  return timezoneName.includes("/") ? timezoneName.split("/")[0] : undefined;
}

/** "+09:00" */
export function formatUtcOffset(offsetMinutes: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, "0");
  const minutes = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? "−" : "+";
  return `${sign}${padDigits(Math.floor(minutes / 60))}:${padDigits(minutes % 60)}`;
}

/** Returns the zones that contain every word of `search`: `pinnedNames` first, then by city. */
export function searchTimezones(
  timezones: Timezone[],
  search: string,
  pinnedNames: string[],
): Timezone[] {
  const words = normalizeSearchText(search).split(/[\s/_]+/);
  const matches = timezones
    .filter(({ name }) => words.every((word) => name.toLowerCase().includes(word)))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  const pinned = pinnedNames.flatMap((name) => matches.filter((zone) => zone.name === name));
  return [...new Set([...pinned, ...matches])];
}

function getSortKey({ name }: Timezone): string {
  return getCityName(name).toLowerCase();
}

/** Zone names have no accents, so "São Paulo" must match "Sao_Paulo". */
function normalizeSearchText(text: string): string {
  return normalizeWidth(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

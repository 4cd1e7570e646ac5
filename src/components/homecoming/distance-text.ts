import type { TFunction } from "i18next";

export function describeDistance(t: TFunction, distanceM: number): string {
  return distanceM < 1000
    ? t("homecoming.metres", { value: distanceM })
    : t("homecoming.kilometres", { value: Math.round(distanceM / 100) / 10 });
}

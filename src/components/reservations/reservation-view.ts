import type { TFunction } from "i18next";
import type { Heater, HeaterRules } from "@/domain/api-types";
import type { BathSettings } from "@/domain/bath";
import { hasCapability } from "@/domain/heater";
import { mayBeLate, type Reservation } from "@/domain/reservations";
import type { Formatter } from "@/i18n/formatter";

const SKIP_DISPLAY_MS = 24 * 3_600_000;

/** "41 °C · level 6", without the values that are null. */
export function describeBathSettings(t: TFunction, { tempC, level }: BathSettings): string {
  const temperature = tempC !== null && t("common.celsius", { value: tempC });
  return [temperature, level !== null && t("reservations.level", { level })]
    .filter(Boolean)
    .join(" · ");
}

export function describeReservation(
  t: TFunction,
  heater: Heater,
  reservation: Reservation,
): string {
  const settings = describeBathSettings(t, {
    tempC: hasCapability(heater, "setBathTemperature") ? reservation.tempC : null,
    level: hasCapability(heater, "setBathLevel") ? reservation.level : null,
  });
  const repetition = t(reservation.repeatDaily ? "reservations.daily" : "reservations.once");
  return [repetition, settings].filter(Boolean).join(" · ");
}

export function describeNextRun(
  t: TFunction,
  { formatMoment }: Formatter,
  { nextReadyAt, isPaused }: Reservation,
  now: Date,
): string | undefined {
  if (nextReadyAt === null) return isPaused ? t("reservations.paused") : undefined;
  const moment = formatMoment(nextReadyAt, now);
  return t(isPaused ? "reservations.pausedUntil" : "reservations.next", { moment });
}

export function describeRecentSkip(
  t: TFunction,
  { formatDayAndTime }: Formatter,
  { lastSkip }: Reservation,
  now: Date,
): string | undefined {
  if (!lastSkip || now.getTime() - Date.parse(lastSkip.readyAt) > SKIP_DISPLAY_MS) return undefined;
  return t("reservations.lastSkip", {
    moment: formatDayAndTime(lastSkip.readyAt, now),
    reason: t(`reservations.skipReason.${lastSkip.reason}`),
  });
}

export function describeSavedReservation(
  t: TFunction,
  { formatMoment }: Formatter,
  rules: HeaterRules,
  { nextReadyAt, isPaused }: Reservation,
  now: Date,
): string {
  if (isPaused) return t("reservations.savedPaused");
  if (nextReadyAt === null) return t("reservations.savedOff");
  const isLate = mayBeLate(rules, new Date(nextReadyAt), now);
  return t(isLate ? "reservations.savedLate" : "reservations.saved", {
    moment: formatMoment(nextReadyAt, now),
  });
}

import type { Language, Schemas } from "@/domain/api-types";

type Currency = Schemas["Currency"];

const PRICE_FRACTION_DIGITS = 4;

/** Rounds to the currency's own minor unit: "¥142", "€1.24". */
export function formatMoney(amount: number, currency: Currency, language: Language): string {
  return new Intl.NumberFormat(language, { style: "currency", currency }).format(amount);
}

/** Keeps the fractions of a unit price: "¥27.86", "€0.2845". */
export function formatUnitPrice(price: number, currency: Currency, language: Language): string {
  return new Intl.NumberFormat(language, {
    style: "currency",
    currency,
    maximumFractionDigits: PRICE_FRACTION_DIGITS,
  }).format(price);
}

export type InputProblem =
  "required" | "emailFormat" | "passwordTooShort" | "tooLong" | "adapterIdFormat" | "numberFormat";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 60;

export function normalizeWidth(text: string): string {
  return text.normalize("NFKC").trim();
}

export function normalizeAdapterId(text: string): string {
  return normalizeWidth(text)
    .replace(/[\s:\-‐-―−ー]/g, "")
    .toUpperCase();
}

export function formatAdapterId(adapterId: string): string {
  return adapterId.replace(/(.{4})(?=.)/g, "$1 ");
}

/** Accepts "4.2" and "4,2"; returns null for anything that is not one plain number. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeWidth(text).replace(",", ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

export function checkRequired(text: string): InputProblem | undefined {
  return text.trim() === "" ? "required" : undefined;
}

export function checkEmail(text: string): InputProblem | undefined {
  const isWellFormed = /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(normalizeWidth(text));
  return checkRequired(text) ?? (isWellFormed ? undefined : "emailFormat");
}

export function checkNewPassword(text: string): InputProblem | undefined {
  if (text.length < MIN_PASSWORD_LENGTH) return "passwordTooShort";
  return text.length > MAX_PASSWORD_LENGTH ? "tooLong" : undefined;
}

export function checkName(text: string): InputProblem | undefined {
  return checkRequired(text) ?? (text.trim().length > MAX_NAME_LENGTH ? "tooLong" : undefined);
}

export function checkAdapterId(text: string): InputProblem | undefined {
  return /^[0-9A-F]{12}$/.test(normalizeAdapterId(text)) ? undefined : "adapterIdFormat";
}

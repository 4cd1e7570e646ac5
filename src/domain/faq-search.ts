import type { Schemas } from "@/domain/api-types";

export type FaqEntry = Schemas["FaqEntry"];

const GENERAL_FAULT_ENTRY_ID = "fault-general";
// Such as H54, Er15 or the four hexadecimal digits of an ECHONET Lite fault.
const ERROR_CODE_PATTERN = /^([a-z]{1,2}\d{1,3}|\d[\da-f]{3})$/;
const KATAKANA_OFFSET = 0x60;

/** Removes differences of case, accent, character width, apostrophe and kana. */
function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .normalize("NFC")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .toLowerCase();
}

function normalizeErrorCode(text: string): string {
  return normalizeForSearch(text).replace(/[\s:\-ー]/g, "");
}

/** The entry for `errorCode`, or the general one about faults. */
export function findFaultEntry(entries: FaqEntry[], errorCode: string): FaqEntry | undefined {
  const code = normalizeErrorCode(errorCode);
  return (
    entries.find((entry) => entry.errorCodes.map(normalizeErrorCode).includes(code)) ??
    entries.find((entry) => entry.id === GENERAL_FAULT_ENTRY_ID)
  );
}

export function searchFaq(entries: FaqEntry[], query: string): FaqEntry[] {
  const terms = normalizeForSearch(query).split(/[\s?]+/);
  const matches = entries.filter((entry) => {
    const text = normalizeForSearch([entry.question, entry.answer, ...entry.errorCodes].join(" "));
    return terms.every((term) => text.includes(term));
  });
  if (matches.length > 0 || !ERROR_CODE_PATTERN.test(normalizeErrorCode(query))) return matches;
  return entries.filter((entry) => entry === findFaultEntry(entries, query));
}

import { readFileSync } from "node:fs";
import { createI18n } from "@/i18n/create-i18n";
import { en } from "@/i18n/en";
import { createFormatter } from "@/i18n/formatter";
import { ja } from "@/i18n/ja";
import { chooseLanguage } from "@/i18n/language";

const { schemas } = JSON.parse(readFileSync("server/openapi.json", "utf8")).components;

function listEntries(dictionary, prefix = "") {
  return Object.entries(dictionary).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const englishTexts = new Map(listEntries(en));
const japaneseTexts = new Map(listEntries(ja));
const listPlaceholders = (text) => text.match(/\{\{\w+\}\}/g) ?? [];

test("Japanese has every English key except singular forms", () => {
  const expectedKeys = [...englishTexts.keys()].filter((key) => !key.endsWith("_one"));
  expect([...japaneseTexts.keys()].sort()).toEqual(expectedKeys.sort());
});

test("a Japanese text uses only placeholders that the English one has", () => {
  const invalidKeys = [...japaneseTexts]
    .filter(([key, text]) =>
      listPlaceholders(text).some(
        (name) => name !== "{{count}}" && !englishTexts.get(key).includes(name),
      ),
    )
    .map(([key]) => key);
  expect(invalidKeys).toEqual([]);
});

test("every error code of the API has a sentence", () => {
  expect(schemas.ErrorCode.enum.filter((code) => !(code in en.errors))).toEqual([]);
});

test.each([
  [["ja-JP"], "ja"],
  [["fr-FR", "ja"], "ja"],
  [["fr-FR"], "en"],
])("phone languages %j select %s", (tags, expected) => expect(chooseLanguage(tags)).toBe(expected));

test.each([
  ["en", "Fri 15 Jan"],
  ["ja", "1月15日(金)"],
])("a date is formatted in %s, in the heater's zone", (language, expected) => {
  const { formatDate } = createFormatter(createI18n(language).t, language, "Asia/Tokyo");
  expect(formatDate("2027-01-14T16:00:00Z")).toBe(expected);
});

// Node's Intl is complete, so these tests first reduce it to what Hermes has on iOS.
for (const name of [
  "DateTimeFormat",
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;

require("@/i18n/intl-polyfills");
const { createI18n } = require("@/i18n/create-i18n");
const { createFormatter } = require("@/i18n/formatter");

test.each([
  ["Asia/Tokyo", "2027-01-11T03:00:00Z", "12:00"],
  ["Asia/Kolkata", "2027-01-11T03:00:00Z", "08:30"],
  ["US/Eastern", "2027-07-11T03:00:00Z", "23:00"],
  ["Europe/London", "2027-03-28T01:00:00Z", "02:00"],
  ["UTC", "2027-01-11T03:00:00Z", "03:00"],
])("the time in %s at %s is %s", (timezone, instant, expected) => {
  expect(createFormatter(createI18n("en").t, "en", timezone).formatTime(instant)).toBe(expected);
});

test.each([
  ["en", "Hot water for 1 bath"],
  ["ja", "お風呂1回分"],
])("a count of 1 is pluralized in %s", (language, expected) => {
  expect(createI18n(language).t("home.bath.available", { count: 1 })).toBe(expected);
});

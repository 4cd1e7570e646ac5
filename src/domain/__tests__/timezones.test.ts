import { formatUtcOffset, searchTimezones } from "@/domain/timezones";

const TIMEZONES = ["America/New_York", "America/Sao_Paulo", "Asia/Tokyo", "Europe/Berlin"].map(
  (name) => ({ name, utcOffsetMinutes: 0 }),
);

const searchNames = (search, pinnedNames = []) =>
  searchTimezones(TIMEZONES, search, pinnedNames).map(({ name }) => name);

test.each([
  [" new york ", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["ＴＯＫＹＯ", "Asia/Tokyo"],
  ["europe/berlin", "Europe/Berlin"],
])("searching for %j finds %s", (search, expected) => {
  expect(searchNames(search)).toEqual([expected]);
});

test("pinned zones come first and once, and the rest by city", () => {
  expect(searchNames("", ["Asia/Tokyo", "Asia/Tokyo"])).toEqual([
    "Asia/Tokyo",
    "Europe/Berlin",
    "America/New_York",
    "America/Sao_Paulo",
  ]);
});

test.each([
  [345, "+05:45"],
  [0, "+00:00"],
  [-210, "−03:30"],
])("an offset of %d minutes is written %s", (minutes, expected) => {
  expect(formatUtcOffset(minutes)).toBe(expected);
});

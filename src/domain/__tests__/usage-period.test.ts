import { getLastTwelveMonths, getPeriod, shiftDate } from "@/domain/usage-period";

test("a week runs from Monday to Sunday, across a new year", () => {
  expect(getPeriod("week", "2027-01-03")).toEqual({ from: "2026-12-28", to: "2027-01-03" });
});

test("a month includes its leap day", () => {
  expect(getPeriod("month", "2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test("stepping back from the 31st skips no month", () => {
  expect(shiftDate("2027-03-31", "month", -1)).toBe("2027-02-28");
});

test("twelve months stay within 366 days on a leap day", () => {
  expect(getLastTwelveMonths("2028-02-29").from).toBe("2027-03-01");
});

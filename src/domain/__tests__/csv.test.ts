import { formatCsv } from "@/domain/csv";

test("rows follow a byte order mark and end in CRLF", () => {
  expect(formatCsv([["a", 0, null], ["家"]])).toBe("\uFEFFa,0,\r\n家\r\n");
});

test.each([
  ["=1+1", "'=1+1"],
  ["+1", "'+1"],
  ["-1", "'-1"],
  ["@home", "'@home"],
  ["\t=1", "'\t=1"],
  ["＝1", "'＝1"],
  ["a;=1", `"a;'=1"`],
  ['Mum, "Rose"', '"Mum, ""Rose"""'],
  ["2027-01-11", "2027-01-11"],
])("%j is written as %j", (cell, expected) => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF${expected}\r\n`);
});

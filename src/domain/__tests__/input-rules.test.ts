import { resolveApiUrl } from "@/domain/api-address";
import { normalizeAdapterId, parseDecimal } from "@/domain/input-rules";

test.each([
  "a4c1 38f0 2b7e",
  "A4:C1:38:F0:2B:7E",
  " a4c1-38f0–2b7e ",
  "Ａ４Ｃ１ー３８Ｆ０　２Ｂ７Ｅ",
])("adapter ID %s is normalized", (text) => expect(normalizeAdapterId(text)).toBe("A4C138F02B7E"));

test.each(["4.2", "4,2", " ４．２ "])("%s parses as 4.2", (text) =>
  expect(parseDecimal(text)).toBe(4.2),
);

test.each(["", "4.2.1", "1e3", "four"])("%p is not a decimal", (text) =>
  expect(parseDecimal(text)).toBeNull(),
);

test("a release build refuses a non-HTTPS API address", () => {
  expect(() => resolveApiUrl("http://api.example.com", true)).toThrow("must use https");
});

test("a development build accepts an HTTP API address", () => {
  expect(resolveApiUrl("http://192.0.2.1:5050/", false)).toBe("http://192.0.2.1:5050");
});

import { searchFaq } from "@/domain/faq-search";

const ENTRIES = [
  { id: "fill", question: "Why won't the bath fill?", answer: "タンクのお湯", errorCodes: [] },
  { id: "no-water", question: "No water supply", answer: "Check the valve", errorCodes: ["U22"] },
  { id: "fault-general", question: "A fault code", answer: "See the manual", errorCodes: [] },
];

const searchIds = (query) => searchFaq(ENTRIES, query).map((entry) => entry.id);

test.each(["BATH", "bâth", "ｂａｔｈ", " fill  bath ", "won’t", "wont", "ﾀﾝｸ", "たんく"])(
  "%p finds the entry regardless of its spelling",
  (query) => expect(searchIds(query)).toEqual(["fill"]),
);

test.each(["U22", "u-22", "Ｕ ２２"])("error code %p finds its entry", (query) => {
  expect(searchIds(query)).toEqual(["no-water"]);
});

test("an unlisted error code finds the general fault entry", () => {
  expect(searchIds("H54")).toEqual(["fault-general"]);
});

test("an empty query lists every entry", () => {
  expect(searchIds("")).toHaveLength(ENTRIES.length);
});

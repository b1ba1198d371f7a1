import { expect, test } from "vitest";

import { formatAmount, splitAtUnits, spokenYearsMonthsDays } from "./amount";

test("an amount has its plural, and its thousands marked", () => {
  const amounts = [0, 1, 1000].map((count) => formatAmount(count, "day", "en-US"));
  expect(amounts).toEqual(["0 days", "1 day", "1,000 days"]);
});

test("a span is spoken from its first unit that isn't zero", () => {
  expect(spokenYearsMonthsDays({ years: 0, months: 1, days: 0 }, "en-US")).toBe("1 month, 0 days");
});

test.each([
  ["1,000 days", "1,000| days|"],
  ["1.000 Tage", "1.000| Tage|"],
  ["1\u202f000\u00a0jours", "1\u202f000|\u00a0jours|"],
  ["2 J. 6 M.", "2| J.| 6| M.|"],
  ["1년 6개월", "1|년| 6|개월|"],
])("the units of %s are told from its numbers", (amount, runs) => {
  expect(splitAtUnits(amount).join("|")).toBe(runs);
});

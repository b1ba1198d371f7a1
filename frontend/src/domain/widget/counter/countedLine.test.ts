import { expect, it } from "vitest";

import { msg, translator } from "@/locales";
import { LANGUAGES } from "@sincewe/protocol/language";

import { withCount } from "./countedLine";
import { DAYS, DAYS_ELAPSED, DAYS_TO_GO, DAYS_UNTIL } from "./wordings";

const COUNTS = [0, 1, 2, 3, 11, 21, 100, 101, 112, 1000, 21_391];

it.each(LANGUAGES)("gives in %s what translating each count afresh would", (locale) => {
  const wordings = [DAYS, DAYS_TO_GO, ...Object.values(DAYS_ELAPSED), ...Object.values(DAYS_UNTIL)];
  for (const message of wordings.flatMap(Object.values)) {
    expect(COUNTS.map((count) => withCount(message, count, locale, 100).join(""))).toEqual(
      COUNTS.map((count) => translator(locale)(message, { count, amount: 100 })),
    );
  }
});

it("follows a language with more plurals than ours have", () => {
  const days = msg("{count, plural, one {# день} few {# дня} other {# дней}}");
  expect([5, 21, 22, 111, 121].map((count) => withCount(days, count, "ru").join(""))).toEqual([
    "5 дней",
    "21 день",
    "22 дня",
    "111 дней",
    "121 день",
  ]);
});

it("parts a line at its number, wherever that stands", () => {
  const line = msg("{count, plural, other {在一起#天}}");
  expect(withCount(line, 1000, "zh-Hans")).toEqual(["在一起", "1,000", "天"]);
});

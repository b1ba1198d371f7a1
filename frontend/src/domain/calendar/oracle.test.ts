import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { dayAt, daysTogether, yearsMonthsDays } from ".";

// The oracle turns the pages of a paper calendar. It shares no code or library with the app.

function monthLength(year, month) {
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
}

const pages = [];
for (let year = 2019; year <= 2029; year++) {
  for (let month = 1; month <= 12; month++) {
    for (let date = 1; date <= monthLength(year, month); date++) {
      const name = [year, month, date].map((part) => String(part).padStart(2, "0")).join("-");
      pages.push({ year, month, date, name });
    }
  }
}

function* turnPages(first) {
  const start = pages[first];
  let [years, months, days] = [0, 0, 0];
  for (let total = 0; total <= 1500; total++) {
    const page = pages[first + total];
    if (total > 0) days += 1;
    if (total > 0 && page.date === Math.min(start.date, monthLength(page.year, page.month))) {
      [years, months, days] = months === 11 ? [years + 1, 0, 0] : [years, months + 1, 0];
    }
    yield { index: first + total, expected: [total, years, months, days].join() };
  }
}

const everyStart = [...pages.keys()].filter((index) => pages[index].year <= 2024);
const starts = process.env.THOROUGH
  ? everyStart
  : [
      ...everyStart.filter((index) => pages[index].year === 2020 && pages[index].date > 28),
      ...fc.sample(fc.nat(everyStart.length - 1), { seed: 2019, numRuns: 30 }),
    ];

afterEach(() => vi.unstubAllEnvs());

test.each(["UTC", "America/Santiago", "Australia/Lord_Howe"])(
  "the count matches the oracle in %s",
  { timeout: 600_000 },
  (zone) => {
    vi.stubEnv("TZ", zone);
    const todays = pages.map(({ year, month, date }) =>
      dayAt(new Date(year, month - 1, date).getTime(), zone),
    );

    const wrong = [];
    for (const first of starts) {
      const start = pages[first].name;
      for (const { index, expected } of turnPages(first)) {
        const { years, months, days } = yearsMonthsDays(start, todays[index]);
        const found = [daysTogether(start, todays[index]), years, months, days].join();
        if (found !== expected) wrong.push({ start, today: pages[index].name, found, expected });
      }
    }
    expect(wrong.slice(0, 5)).toEqual([]);
  },
);

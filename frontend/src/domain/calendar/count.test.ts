import { describe, expect, test } from "vitest";

import {
  dayAt,
  dayCount,
  daysTogether,
  formatDay,
  formatYearsMonthsDays,
  hoursTogether,
  instantAt,
  isDay,
  yearsMonthsDays,
} from ".";

describe("days", () => {
  test.each([
    ["a start picked late at night", "2026-01-31", "2026-02-24T08:00+01:00", "Europe/Berlin", 24],
    ["a 23-hour day", "2019-03-31", "2019-04-01T00:30+02:00", "Europe/Berlin", 1],
    [
      "a start day with no midnight",
      "2024-09-08",
      "2027-03-14T00:00-03:00",
      "America/Santiago",
      917,
    ],
    ["a start before 1970", "1968-06-15", "2027-01-07T12:00Z", "UTC", 21_390],
    ["the start day itself", "2027-01-07", "2027-01-07T23:59Z", "UTC", 0],
    [
      "a start that is still tomorrow here",
      "2027-01-08",
      "2027-01-08T01:00Z",
      "America/Los_Angeles",
      0,
    ],
  ])("%s", (_, startDate, now, zone, days) => {
    expect(daysTogether(startDate, dayAt(Date.parse(now), zone))).toBe(days);
  });

  test("the first day can count as day 1", () => {
    const counter = { startDate: "2026-01-01", firstDayIsOne: true };
    expect(["2025-12-31", "2026-01-01", "2026-04-10"].map((day) => dayCount(counter, day))).toEqual(
      [0, 1, 100],
    );
  });
});

test.each([
  ["1968-06-15", "2027-01-07", "58y 6m 23d"],
  ["2024-01-31", "2024-02-28", "28d"],
  ["2024-01-31", "2024-02-29", "1m 0d"],
  ["2023-01-31", "2023-03-01", "1m 1d"],
  ["2023-01-31", "2023-04-30", "3m 0d"],
  ["2024-02-29", "2025-02-28", "1y 0m 0d"],
  ["2020-02-29", "2024-02-28", "3y 11m 30d"],
  ["2027-01-08", "2027-01-07", "0d"],
])("%s to %s is %s", (start, today, reading) => {
  expect(formatYearsMonthsDays(yearsMonthsDays(start, today), "en")).toBe(reading);
});

test("hours are real hours, across a change of the clocks", () => {
  expect(hoursTogether("2019-03-31", Date.parse("2019-04-01T00:30+02:00"), "Europe/Berlin")).toBe(
    23,
  );
});

test.each([
  ["a skipped midnight", "2024-09-08", 0, "America/Santiago", "2024-09-08T01:00-03:00"],
  ["a repeated half hour", "2025-04-06", 105, "Australia/Lord_Howe", "2025-04-06T01:45+11:00"],
  ["the morning after a change", "2019-03-31", 540, "Europe/Berlin", "2019-03-31T09:00+02:00"],
  [
    "the far side of the date line",
    "2027-01-01",
    0,
    "Pacific/Kiritimati",
    "2027-01-01T00:00+14:00",
  ],
])("a local time at %s", (_, day, minute, zone, instant) => {
  expect(instantAt(day, minute, zone)).toBe(Date.parse(instant));
});

test("a day reads the same in every zone, and stays Gregorian on a Buddhist phone", () => {
  expect(formatDay("2023-08-27", "en-GB")).toBe("27 August 2023");
  expect(formatDay("2024-02-14", "en-GB-u-ca-buddhist")).toBe("14 February 2024");
  expect(formatDay("2024-02-14", "th-TH")).toContain("2024");
});

test.each(["2023-02-29", "2023-02-30", "2023-13-01", "2023-1-1", "2023-01-01T00:00", "", null])(
  "%s is not a day",
  (value) => {
    expect(isDay(value)).toBe(false);
  },
);

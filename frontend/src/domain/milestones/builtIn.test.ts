import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { dayAt, dayCount, instantAt, plusDays, yearsMonthsDays } from "../calendar";
import { milestonesBetween } from "./builtIn";

const counting = (startDate: string, rest = {}) => ({
  startDate,
  firstDayIsOne: false,
  everyHundredDays: false,
  ...rest,
});

function daysByKey(counter: ReturnType<typeof counting>, hasPlus: boolean, days = 2200) {
  const end = plusDays(counter.startDate, days);
  const milestones = milestonesBetween(counter, hasPlus, counter.startDate, end);
  return Object.fromEntries(milestones.map(({ key, day }) => [key, day]));
}

describe("built-in milestones", () => {
  it("are 100 days, months 1 to 11 and each anniversary", () => {
    expect(Object.keys(daysByKey(counting("2025-01-15"), false, 1100)).join(" ")).toBe(
      "month_1 month_2 month_3 d100 month_4 month_5 month_6 month_7 month_8 month_9 month_10 " +
        "month_11 year_1 year_2 year_3",
    );
  });

  it("gain 500 days, each 1,000 days and 10,000 hours with Plus", () => {
    const free = daysByKey(counting("2025-01-15"), false);
    const plus = Object.keys(daysByKey(counting("2025-01-15"), true));
    expect(plus.filter((key) => !free[key])).toEqual(["h10000", "d500", "d1000", "d2000"]);
  });

  it("come every 100 days only with Plus", () => {
    const counter = counting("2025-01-15", { everyHundredDays: true });
    expect(daysByKey(counter, true)).toMatchObject({ d200: "2025-08-03", d300: "2025-11-11" });
    expect(daysByKey(counter, false)).not.toHaveProperty("d200");
  });

  it("fall on the last day of a shorter month, and don't drift", () => {
    expect(daysByKey(counting("2023-01-31"), false)).toMatchObject({
      month_1: "2023-02-28",
      month_2: "2023-03-31",
      month_3: "2023-04-30",
    });
    expect(daysByKey(counting("2024-02-29"), false)).toMatchObject({
      year_1: "2025-02-28",
      year_4: "2028-02-29",
    });
  });

  it("move only their day counts when the first day is day 1", () => {
    const usual = daysByKey(counting("2026-01-01"), true, 600);
    expect(daysByKey(counting("2026-01-01", { firstDayIsOne: true }), true, 600)).toEqual({
      ...usual,
      d100: "2026-04-10",
      d500: "2027-05-15",
    });
    expect(usual).toMatchObject({ d100: "2026-04-11", d500: "2027-05-16" });
  });

  it.each(["Europe/Berlin", "America/Santiago", "Australia/Lord_Howe"])(
    "put 10,000 hours on the day that the hour ends in %s",
    (zone) => {
      for (let offset = 0; offset < 366; offset += 5) {
        const start = plusDays("2024-01-01", offset);
        const reached = dayAt(instantAt(start, 0, zone) + 10_000 * 3_600_000, zone);
        expect(daysByKey(counting(start), true, 500).h10000).toBe(reached);
      }
    },
  );

  it("match what the counter reads, day by day", () => {
    const counters = fc.record({
      startDate: fc.nat(20_000).map((days) => plusDays("1975-01-01", days)),
      firstDayIsOne: fc.boolean(),
      everyHundredDays: fc.constant(true),
    });
    const property = fc.property(counters, fc.integer({ min: -5, max: 1500 }), (counter, skip) => {
      const from = plusDays(counter.startDate, skip);
      const read = Array.from({ length: 201 }, (_, index) => plusDays(from, index)).flatMap(
        (day) => {
          const { years, months, days } = yearsMonthsDays(counter.startDate, day);
          const count = dayCount(counter, day);
          return [
            years > 0 && months === 0 && days === 0 && `year_${years} ${day}`,
            years === 0 && months > 0 && days === 0 && `month_${months} ${day}`,
            count > 0 && count % 100 === 0 && `d${count} ${day}`,
          ].filter(Boolean);
        },
      );
      const listed = milestonesBetween(counter, true, from, plusDays(from, 200))
        .filter(({ unit }) => unit !== "hour")
        .map(({ key, day }) => `${key} ${day}`);
      expect(listed).toEqual(read);
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

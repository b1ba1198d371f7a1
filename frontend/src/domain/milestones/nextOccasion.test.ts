import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { nextOccasion, nextOccasionFinder } from "./nextOccasion";
import { occasionsBetween } from "./occasions";
import { ownDate } from "../../../../dev/samples/dates";
import { plusDays } from "../calendar";

const counting = { startDate: "2026-01-01", firstDayIsOne: false, everyHundredDays: false };
const addedAt = Date.parse("2026-03-01T12:00Z");
const visit = ownDate({ id: "visit", title: "Visit", date: "2026-04-05", kind: "countdown" });
const move = ownDate({ ...visit, id: "move", date: "2026-06-09", createdAt: addedAt });
const met = ownDate({ id: "met", title: "We met", date: "2025-04-11" });
const source = { counting, hasPlus: false, dates: [visit, move, met] };

describe("the next occasion", () => {
  it.each([
    ["2025-12-31", undefined, "month_1", 32, 0],
    ["2026-01-01", undefined, "month_1", 31, 0],
    ["2026-04-10", "month_3", "d100", 1, 0.9],
    ["2026-04-11", "month_3", "d100", 0, 1],
    ["2026-04-12", "d100", "month_4", 19, 0.05],
    ["2029-01-01", "year_2", "year_3", 0, 1],
  ])("with no own dates, on %s runs from %s to %s", (day, previous, key, daysLeft, progress) => {
    const next = nextOccasion({ ...source, dates: [] }, day);
    expect(next).toMatchObject({ occasion: { key }, daysLeft, progress });
    expect(next.previous?.key).toBe(previous);
  });

  it.each([
    ["2026-01-02", undefined, "month_1", 30],
    ["2026-04-03", "month_3", "visit", 2],
    ["2026-04-05", "month_3", "visit", 0],
    ["2026-04-06", "visit", "d100", 5],
    ["2026-04-12", "d100", "month_4", 19],
    ["2027-01-02", "year_1", "met", 99],
  ])("with own dates, on %s runs from %s to %s", (day, previous, key, daysLeft) => {
    const next = nextOccasion(source, day);
    expect(next).toMatchObject({ occasion: { key }, daysLeft });
    expect(next.previous?.key).toBe(previous);
  });

  it("is a chosen date until that has gone, and then the soonest again", () => {
    expect(nextOccasion(source, "2026-03-26", "move")).toMatchObject({
      occasion: { key: "move" },
      daysLeft: 75,
      previous: null,
      progress: 0.25,
    });
    expect(nextOccasion(source, "2026-06-09", "move")).toMatchObject({ daysLeft: 0, progress: 1 });
    expect(nextOccasion(source, "2026-06-10", "move").occasion.key).toBe("month_6");
    expect(nextOccasion(source, "2026-06-10", "deleted").occasion.key).toBe("month_6");
  });

  it("stays with a chosen date that comes round each year", () => {
    expect(nextOccasion(source, "2026-04-12", "met").occasion).toMatchObject({
      key: "met",
      day: "2027-04-11",
      years: 2,
    });
  });

  it("skips nothing, and is the same whether asked for one day or for many", () => {
    const find = nextOccasionFinder(source, "2025-12-01", "2028-12-01");
    const property = fc.property(fc.integer({ min: 0, max: 1096 }), (offset) => {
      const day = plusDays("2025-12-01", offset);
      const next = nextOccasion(source, day);
      expect(next.occasion).toEqual(occasionsBetween(source, day, plusDays(day, 400))[0]);
      expect(find(day)).toEqual(next);
    });
    fc.assert(property, { seed: 17, numRuns: 100 });
  });
});

import { describe, expect, it } from "vitest";

import { translator } from "@/locales";

import { memorableOccasions, memoryDays, occasionKeyOf, subjectFinder } from "./memoryDays";
import { monthsAgo, recall } from "./onThisDay";
import { withStory } from "./story";
import { ownDate } from "../../../../dev/samples/dates";
import { timelineOn } from "../milestones/timeline";

describe("Our story", () => {
  it("runs back through the years, with each memory in its place", () => {
    const today = "2026-02-15";
    const counting = { startDate: "2025-11-10", firstDayIsOne: false, everyHundredDays: false };
    const dates = [ownDate({ id: "met", title: "We met", date: "2024-12-31" })];
    const memories = ["month_2", "met", "met.2025", "deleted"].map((occasionKey) => ({
      occasionKey,
      title: "As saved",
      day: "2025-12-20",
    }));
    const days = memoryDays(memories, subjectFinder(counting, dates, today, "en-US"), "en-US");
    const timeline = timelineOn(today, { counting, hasPlus: false, dates }, dates, new Set());
    const lines = withStory(timeline, days).map((item) =>
      item.memories ? `${item.title}, ${item.day}` : (item.occasion?.key ?? item),
    );
    expect(lines.slice(lines.indexOf("over") + 1)).toEqual([
      2026,
      "month_3",
      "month_2",
      "2 months, 2026-01-10",
      2025,
      "We met, 2025-12-31",
      "As saved, 2025-12-20",
      "month_1",
      2024,
      "We met, 2024-12-31",
    ]);
  });

  it.each([
    ["birthday", "1904-06-01", "1994-06-01"],
    ["birthday", "1994-06-01", "1904-06-01"],
    ["birthday", "2026-06-01", "1904-06-01"],
    ["anniversary", "2020-06-01", "2019-06-01"],
  ])("keeps a memory in its year when the %s moves from %s to %s", (kind, before, after) => {
    const today = "2026-06-15";
    const occasion = memorableOccasions(ownDate({ id: "a", kind, date: before }), today).at(-1);
    const dates = [{ ...occasion.own, date: after }];
    const find = subjectFinder({ startDate: "2025-11-10" }, dates, today, "en-US");
    expect(find(occasionKeyOf(occasion)).day).toBe("2026-06-01");
  });
});

describe("On this day", () => {
  it.each([
    ["2024-06-15", "2026-06-15", 24],
    ["2026-03-15", "2026-06-15", 3],
    ["2024-02-29", "2025-02-28", 12],
    ["2026-05-31", "2026-06-30", 1],
    ["2025-03-15", "2026-06-15", null],
    ["2026-06-15", "2026-06-15", null],
    ["2027-06-15", "2026-06-15", null],
  ])("finds %s, on %s, %s months back", (day, today, months) => {
    expect(monthsAgo(day, today)).toBe(months);
  });

  it("brings the oldest", () => {
    const items = ["2026-05-15", "2024-06-15", "2020-06-16"].map((day) => ({ day }));
    expect(translator("en")(recall(items, "2026-06-15").when)).toBe("2 years ago today");
    expect(recall(items, "2026-06-17")).toBeNull();
  });
});

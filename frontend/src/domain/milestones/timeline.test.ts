import { describe, expect, it } from "vitest";

import { cardRoute, occasionAt } from "./cardRoute";
import { occasionsBetween } from "./occasions";
import { readOwnDate } from "./ownDates";
import { timelineOn } from "./timeline";
import { entryWords } from "./words";
import { ownDate } from "../../../../dev/samples/dates";

const counting = { startDate: "2023-03-10", firstDayIsOne: false, everyHundredDays: false };
const kiss = ownDate({ id: "kiss", title: "First kiss", date: "2024-02-29" });
const trip = ownDate({ id: "trip", title: "Lisbon", date: "2026-06-10", kind: "countdown" });
const home = ownDate({ id: "home", title: "Moved in", date: "2026-06-01", kind: "milestone" });
const dates = [kiss, trip, home];

describe("an own date", () => {
  it.each([
    [kiss, "2024-02-01", { phase: "ahead", days: 28, years: 0 }],
    [kiss, "2025-02-28", { phase: "today", days: 0, years: 1 }],
    [kiss, "2025-03-01", { phase: "ahead", days: 364, years: 2 }],
    [kiss, "2028-02-28", { phase: "ahead", days: 1, years: 4 }],
    [trip, "2026-06-10", { phase: "today", days: 0 }],
    [trip, "2027-06-10", { phase: "over", days: 365 }],
    [home, "2026-05-31", { phase: "ahead", days: 1 }],
    [home, "2026-06-02", { phase: "since", days: 1 }],
  ])("$title reads rightly on %s", (own, today, reading) => {
    expect(readOwnDate(own, today)).toMatchObject(reading);
  });
});

describe("the timeline", () => {
  const lines = (active: typeof dates, muted: string[] = []) =>
    timelineOn(
      "2026-06-15",
      { counting, hasPlus: false, dates: active },
      dates,
      new Set(muted),
    ).map((item) => (typeof item === "string" ? item : entryWords(item, "en-US").spoken));

  it("lists what is coming, what counts up and then the past", () => {
    expect(lines(dates).slice(0, 10)).toEqual([
      "ahead",
      "First kiss, Feb 28, 2027 · 3\u00a0years, 258 days to go",
      "4 years, Wed, Mar 10, 2027, 268 days to go",
      "5 years, Fri, Mar 10, 2028, 634 days to go",
      "6 years, Sat, Mar 10, 2029, 999 days to go",
      "since",
      "Moved in, Mon, Jun 1, 2026, 14 days since",
      "over",
      "Lisbon, Wed, Jun 10, 2026, 5 days ago",
      "3 years, Tue, Mar 10, 2026, 97 days ago",
    ]);
    expect(lines(dates).at(-1)).toBe("1 month, Mon, Apr 10, 2023, 1,162 days ago");
  });

  it("keeps what is switched off or over the free limit, and says so", () => {
    expect(lines([trip], ["year_4"]).slice(1, 3)).toEqual([
      "First kiss, Feb 28, 2027 · Paused, 258 days to go",
      "4 years, Mar 10, 2027 · Off, 268 days to go",
    ]);
  });
});

describe("a card's route", () => {
  it("leads back to its occasion", () => {
    const all = occasionsBetween({ counting, hasPlus: true, dates }, "2023-01-01", "2030-01-01");
    expect(all.length).toBeGreaterThan(25);
    for (const occasion of all) {
      const params = Object.fromEntries(new URL(cardRoute(occasion), "app://host").searchParams);
      expect(occasionAt(params, counting, dates)).toEqual(occasion);
    }
  });

  it.each([undefined, "", "d0", "d101", "month_12", "year_9999", "deleted", "__proto__"])(
    "leads nowhere for %s",
    (key) => expect(occasionAt({ key }, counting, dates)).toBeNull(),
  );
});

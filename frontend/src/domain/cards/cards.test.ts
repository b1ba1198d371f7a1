import { describe, expect, it } from "vitest";

import { translator } from "@/locales";

import { ownDate } from "../../../../dev/samples/dates";
import { ACCENTS } from "../accents";
import type { CardDesign, CardWords } from "./card";
import { yearFigures, yearSpan } from "./ourYear";
import { withOwnLine } from "./ownLine";
import { BIRTHDAY_STYLES, MILESTONE_STYLES, YEAR_STYLES } from "./styles";
import { occasionWords, spokenCard } from "./words";
import { storyCard } from "./year/story";
import { yearMoments } from "./yearStory";
import { type CardParams, occasionAt } from "../milestones/cardRoute";
import { occasionsBetween } from "../milestones/occasions";
import type { Counter } from "../records/model";
import { fillSlots } from "../widget/slots";

const t = translator("en-US");
const counter = { startDate: "2024-02-29", label: "Together", firstDayIsOne: false } as Counter;
const dates = [
  ownDate({ id: "kiss", title: "First kiss", date: "2024-03-02" }),
  ownDate({ id: "trip", title: "Lisbon", date: "2026-06-20", kind: "countdown" }),
  ownDate({ id: "mia", title: "Mia", date: "1996-02-29", kind: "birthday" }),
  ownDate({ id: "jo", title: "Jo", date: "1904-03-03", kind: "birthday" }),
  ownDate({ id: "long", title: "The weekend we got lost in the Dolomites", date: "2026-06-15" }),
];

const wordsFor = (params: CardParams, today = "2026-06-15", label = "Together") =>
  occasionWords(occasionAt(params, counter, dates)!, { ...counter, label }, today, "en-US");

function year(number: number, now: string, notesSent = 0, photosAdded = 0, counting = counter) {
  const span = yearSpan(counting.startDate, number, "Europe/Berlin");
  const figures = yearFigures(counting, span, { notesSent, photosAdded }, Date.parse(now), "en-US");
  return { ...figures, photos: [], moments: [] };
}

describe("a milestone card", () => {
  it.each([
    [{ key: "d100" }, "You and me: 100 days together, Feb 29, 2024 – Jun 8, 2024"],
    [{ key: "year_1" }, "You and me: 1 year together, Feb 29, 2024 – Feb 28, 2025"],
    [{ key: "kiss", years: "2" }, "First kiss: 2 years and counting, Mar 2, 2024 – Mar 2, 2026"],
    [{ key: "trip" }, "Lisbon: 5 days to go, Jun 15, 2026 – Jun 20, 2026"],
  ])("for %j reads %s", (params, spoken) => {
    expect(spokenCard(wordsFor(params))).toBe(spoken);
  });

  it.each([
    [{ key: "d100" }, "2024-06-01", "100 days together: 7 days to go, Jun 1, 2024 – Jun 8, 2024"],
    [
      { key: "kiss", years: "2" },
      "2026-03-01",
      "First kiss: 1 day to go, Mar 1, 2026 – Mar 2, 2026",
    ],
  ])("for %j says on %s that the day is still ahead", (params, today, spoken) => {
    expect(spokenCard(wordsFor(params, today))).toBe(spoken);
  });

  it.each([
    ["Married", "You and me: 100 days married"],
    ["Since we met", "You and me: 100 days since we met"],
    ["Inês & João", "Inês & João: 100 days and counting"],
    ["TOGETHER", "TOGETHER: 100 days and counting"],
  ])("with the label %s reads %s", (label, spoken) => {
    expect(spokenCard(wordsFor({ key: "d100" }, "2026-06-15", label))).toContain(`${spoken},`);
  });

  it.each(MILESTONE_STYLES)("in $id shows the couple's words as typed", ({ design }) => {
    const words = wordsFor({ key: "d100" }, "2026-06-15", "In-Soo & Mia");
    const texts = design(ACCENTS.red, words, t).inFront.filter((layer) => layer.kind === "text");
    expect(texts.map(({ text }) => fillSlots(text, words))).toContain("In-Soo & Mia");
  });

  it("for a countdown follows it to its day and past it", () => {
    const on = (today: string) => spokenCard(wordsFor({ key: "trip" }, today));
    expect(on("2026-06-20")).toBe("Lisbon: Today is the day, June 20, 2026");
    expect(on("2026-06-21")).toContain("1 day ago");
  });
});

describe("a birthday card", () => {
  it.each([
    [{ key: "mia", years: "30" }, "Mia: 30 trips round the sun, February 28, 2026"],
    [{ key: "mia", years: "31" }, "Mia: 258 days to go, February 28, 2027"],
    [{ key: "jo", years: "122" }, "Jo: Happy birthday, March 3, 2026"],
  ])("for %j reads %s, with no span of years", (params, spoken) => {
    expect(spokenCard(wordsFor(params))).toBe(spoken);
  });
});

describe("Our Year", () => {
  const figures = (...args: Parameters<typeof year>) =>
    year(...args).figures.map(({ line }) => line);

  it("is whole on 28 February for a 29 February couple", () => {
    const { words, progress } = year(1, "2025-02-28T00:00+01:00");
    expect(spokenCard(words)).toBe("Year 1: 365 days together, Feb 29, 2024 – Feb 28, 2025");
    expect(progress).toBe(1);
  });

  it("counts that year alone, beside all the days together", () => {
    expect(year(4, "2030-01-01").words.number).toBe("1,461");
    expect(figures(4, "2030-01-01", 1204, 1)).toEqual([
      "366 days",
      "8,784 hours",
      "1,204 notes sent",
      "1 photo added",
    ]);
  });

  it("counts a running year up to now, and leaves out a figure of zero", () => {
    expect(year(1, "2024-04-01T00:30+02:00").words.title).toBe("Year 1, so far");
    expect(figures(1, "2024-04-01T00:30+02:00")).toEqual(["32 days", "767 hours"]);
    expect(figures(1, "2024-02-28T12:00+01:00")).toEqual([]);
  });

  it("agrees with a counter whose first day is day 1", () => {
    const ourWay = { ...counter, firstDayIsOne: true };
    const content = year(1, "2024-04-01T12:00Z", 0, 0, ourWay);
    expect([content.words.number, content.figures[0]?.number]).toEqual(["33", "33"]);
  });

  it("counts a first day that is day 1 in the first year alone", () => {
    const counts = (number: number, now: string) => {
      const content = year(number, now, 0, 0, { ...counter, firstDayIsOne: true });
      return [content.words.number, content.figures[0]?.number, content.progress];
    };
    expect(counts(1, "2030-01-01")).toEqual(["366", "366", 1]);
    expect(counts(2, "2025-03-10T12:00Z")).toEqual(["376", "10", 10 / 365]);
    expect(counts(2, "2030-01-01")).toEqual(["731", "365", 1]);
  });

  it("says married to a couple who chose that label", () => {
    const { words } = year(1, "2030-01-01", 0, 0, { ...counter, label: "Married" });
    expect(words.phrase).toBe("days married");
  });
});

describe("every design", () => {
  const STORY_BAR = 250;

  function expectFitForAStory({ photo, inFront, slots }: CardDesign, cardWords: CardWords) {
    const words = { ...cardWords, ...slots };
    const texts = inFront.filter((layer) => layer.kind === "text");
    for (const { frame } of [photo, ...texts]) {
      expect(frame.y).toBeGreaterThanOrEqual(STORY_BAR);
      expect(frame.y + frame.height).toBeLessThanOrEqual(1920 - STORY_BAR);
    }
    expect(photo.frame.height).toBeGreaterThan(450);
    expect(texts.map(({ text }) => fillSlots(text, words)).join()).toContain(words.number);
  }

  it.each(MILESTONE_STYLES)("$id stays clear of a story's bars", ({ design }) => {
    for (const key of ["year_1", "month_11", "d100", "d1000", "h10000", "d21000", "long"]) {
      expectFitForAStory(design(ACCENTS.red, wordsFor({ key }), t), wordsFor({ key }));
    }
  });

  it.each(BIRTHDAY_STYLES)("$id stays clear of a story's bars", ({ design }) => {
    for (const key of ["mia", "jo"]) {
      const words = wordsFor({ key, years: "30" });
      expectFitForAStory(design(ACCENTS.red, words, t), words);
    }
  });

  it("Story has room for three photos, four long titles, the longest note and a line", () => {
    const moments = Array(4).fill({ date: "30 Sept", title: "会".repeat(40) });
    const content = { ...year(58, "2090", 15_000, 20), moments, photos: [{}, {}, {}] };
    const note = { text: "ЖДУ ТЕБЯ, ".repeat(14), author: "Alex" };
    expectFitForAStory(
      withOwnLine(storyCard(ACCENTS.red, content, t, note), "会".repeat(60)),
      content.words,
    );
  });

  it.each(YEAR_STYLES)("$id stays clear of a story's bars", ({ design }) => {
    const years = [
      year(1, "2024-02-28"),
      year(2, "2026-01-01", 0, 3),
      year(58, "2090", 15_000, 20),
    ];
    for (const content of years) expectFitForAStory(design(ACCENTS.red, content, t), content.words);
  });
});

it("tells a year by its memories, then its own dates, then milestones spread across it", () => {
  const source = { counting: counter, hasPlus: true, dates: dates.slice(0, 1) };
  const occasions = occasionsBetween(source, "2024-02-29", "2025-02-28");
  const remembered = [{ occasionKey: "d100", title: "100 days", day: "2024-06-08" }];
  expect(yearMoments(remembered, occasions, "en-US").map(({ title }) => title)).toEqual([
    "First kiss",
    "100 days",
    "6 months",
    "1 year",
  ]);
});

import { describe, expect, it, vi } from "vitest";

import { buildSnapshot, periodsAhead } from "./buildSnapshot";
import { lookFor, lookOf } from "./look";
import { previewOf } from "./preview";
import { jsonToBytes } from "../../bytes";
import { EARLIEST_DAY, LATEST_DAY, plusDays } from "../../calendar";
import { numberFormatter } from "../../calendar/formatters";
import { oneLine } from "../../oneLine";
import { DEFAULT_WIDGET } from "../../records/read";
import { PHOTO_SIZES, WIDGET_SIZES } from "../scene";
import { fillSlots, slotNames, visibleLayers } from "../slots";
import { snapshotFace } from "../snapshot";
import { STYLES } from "../styles";
import { textLines } from "../text/textLines";

const TODAY = "2027-01-07";
const SIZES = Object.keys(WIDGET_SIZES);
const photos = Array.from({ length: 20 }, (_, index) => ({
  id: `p${index}`,
  width: 1536,
  height: 2048,
  focus: { x: 0.5, y: 0.12 },
}));

const subject = ({ counter, config, ...rest } = {}) => ({
  counter: {
    startDate: "1968-06-15",
    label: "Together",
    countFormat: "days",
    activePhotoId: null,
    ...counter,
  },
  config: { ...DEFAULT_WIDGET, ...config },
  photos,
  dates: [],
  accent: "red",
  locale: "en-GB",
  ...rest,
});
const snapshotOf = (changes, firstFreeDay = LATEST_DAY, today = TODAY) =>
  buildSnapshot(periodsAhead(subject(changes), today, firstFreeDay));
const reads = (snapshot, day, template = "{beforeCount}{countInLine}{afterCount}") =>
  fillSlots(template, snapshotFace(snapshot, day, "small").slots);

const drawn = (snapshot, day, size = "small") => {
  const face = snapshotFace(snapshot, day, size);
  const texts = visibleLayers(face).filter(({ kind }) => kind === "text");
  const lines = texts.flatMap((layer) => textLines(layer, face.slots));
  return oneLine(lines.map(({ text }) => text).join(" "));
};
const ownDate = (id, title, daysAhead) => ({
  id,
  title,
  date: plusDays(TODAY, daysAhead),
  kind: "countdown",
  createdAt: Date.parse(TODAY),
});

// First, since the other tests' locales would fill the formatters' memory, which then starts afresh.
it("formats no number or day twice, and translates no message day by day", async () => {
  const asked = { byUs: [], byLingui: [] };
  for (const { prototype } of [Intl.NumberFormat, Intl.DateTimeFormat]) {
    const { get } = Object.getOwnPropertyDescriptor(prototype, "format");
    vi.spyOn(prototype, "format", "get").mockImplementation(function () {
      const isOurs = this instanceof Intl.DateTimeFormat || this === numberFormatter("nl-NL");
      return (value) => {
        asked[isOurs ? "byUs" : "byLingui"].push(JSON.stringify([this.resolvedOptions(), value]));
        return get.call(this)(value);
      };
    });
  }
  await snapshotOf({ locale: "nl-NL", config: { style: "calendar" } }, "2028-01-07");
  vi.restoreAllMocks();
  expect(asked.byUs.length).toBeGreaterThan(730);
  expect(new Set(asked.byUs).size).toBe(asked.byUs.length);
  // Lingui formats a plural's number each time that it translates one.
  expect(asked.byLingui.length).toBeLessThan(50);
});

describe("a snapshot's rows", () => {
  it("count every day from two days back to 729 days on, and no other", async () => {
    const snapshot = await snapshotOf({ locale: "en-DE" }, "2027-03-01");
    for (let ahead = -2; ahead < 730; ahead++) {
      expect(reads(snapshot, plusDays(TODAY, ahead))).toBe(
        `${(21_390 + ahead).toLocaleString("en-DE")} days together`,
      );
    }
    expect(snapshotFace(snapshot, plusDays(TODAY, -3), "small")).toBeNull();
    expect(snapshotFace(snapshot, plusDays(TODAY, 730), "small")).toBeNull();
  });

  it.each([
    [{ countFormat: "ymd" }, "58y 6m 23d together"],
    [{ firstDayIsOne: true, startDate: TODAY }, "1 day together"],
    [{ startDate: plusDays(TODAY, 1) }, "0 days together"],
    [{ label: "Since we met" }, "21,390 days since we met"],
    [{ label: "In-Soo & Mia" }, "21,390 days · In-Soo & Mia"],
    [{ label: "TOGETHER FOREVER" }, "21,390 days · TOGETHER FOREVER"],
    [{ label: "Indira & {count}" }, "21,390 days · Indira & {count}"],
  ])("read %j as %s", async (counter, words) => {
    expect(reads(await snapshotOf({ counter }), TODAY)).toBe(words);
  });

  it("are spoken in whole words", async () => {
    const { scene, slots } = snapshotFace(
      await snapshotOf({ counter: { countFormat: "ymd" } }),
      TODAY,
      "small",
    );
    expect(fillSlots(scene.label, slots)).toBe(
      "58 years, 6 months, 23 days together. Next: 59 years, in 159 days.",
    );
  });

  it("put today in the middle of the calendar's week, across a month's end", async () => {
    const week = [0, 1, 2, 3, 4, 5, 6].map((at) => `{weekday${at}}{day${at}}`).join(" ");
    const snapshot = await snapshotOf({ config: { style: "calendar" } });
    expect(reads(snapshot, "2028-02-29", `{monthCaps}: ${week}`)).toBe(
      "FEBRUARY 2028: S26 S27 M28 T29 W1 T2 F3",
    );
  });

  it("stay on a milestone for the whole of its day", async () => {
    const snapshot = await snapshotOf({ counter: { startDate: plusDays(TODAY, -99) } });
    const next = (ahead) => reads(snapshot, plusDays(TODAY, ahead), "{next} {nextWhen}");
    expect([0, 1, 2].map(next)).toEqual([
      "100 days tomorrow",
      "100 days today",
      "4 months in 21 days",
    ]);
  });

  it.each([
    ["countdown", "21,393 days together"],
    ["milestone", "1 day ago · Lisbon"],
    ["anniversary", "364 days to go · Lisbon"],
  ])("count down to a displayed %s, and then read %s", async (kind, after) => {
    const changes = {
      config: { displayedDateId: "d" },
      dates: [{ id: "d", title: "Lisbon", date: "2027-01-09", kind }],
    };
    const days = [TODAY, "2027-01-09", "2027-01-10"];
    const snapshot = await snapshotOf(changes);
    expect(days.map((day) => reads(snapshot, day))).toEqual([
      "2 days to go · Lisbon",
      "Today · Lisbon",
      after,
    ]);
    expect(reads(await snapshotOf(changes, EARLIEST_DAY), TODAY)).toBe("21,390 days together");
  });

  it("rotate through all 20 photos, the same whenever each phone wrote them", async () => {
    const shown = async (writtenOn) => {
      const snapshot = await snapshotOf({ config: { rotation: true } }, LATEST_DAY, writtenOn);
      return photos.map((_, ahead) => reads(snapshot, plusDays(TODAY, ahead), "{photo}"));
    };
    expect(new Set(await shown(TODAY)).size).toBe(20);
    expect(await shown("2026-11-30")).toEqual(await shown(TODAY));
  });

  it("go back to the free widget, with the chosen photo, on the day that Plus ends", async () => {
    const counter = { activePhotoId: "p7" };
    const config = {
      style: "heart",
      rotation: true,
      filter: "mono",
      caption: "Us",
      collage: "side",
    };
    const snapshot = await snapshotOf({ counter, config, accent: "jade" }, "2027-02-06");
    const free = snapshotFace(
      await snapshotOf({ counter, photos: [photos[7]] }, EARLIEST_DAY),
      "2027-02-06",
      "small",
    );
    expect(reads(snapshot, "2027-02-05", "{caption}")).toBe("Us");
    expect(snapshotFace(snapshot, "2027-02-06", "small")).toMatchObject(free);
  });

  it.each(["from-the-future", "constructor"])("show Classic for choices named %s", async (name) => {
    const config = { style: name, font: name, filter: name, collage: name };
    expect((await snapshotOf({ config })).designs).toEqual((await snapshotOf()).designs);
  });
});

it("greets the occasion that Home celebrates, when two share a day", async () => {
  const greeting = async (startDate) => {
    const changes = { counter: { startDate }, dates: [ownDate("d", "Wedding", 0)] };
    return reads(await snapshotOf(changes), TODAY, "{caption}");
  };
  expect(await greeting("2026-08-07")).toBe("Today · Wedding");
  expect(await greeting("2026-01-07")).toBe("Happy 1\u00a0year!");
});

describe("what is next", () => {
  const dates = [ownDate("far", "Wedding", 200), ownDate("near", "Lisbon", 12)];
  const countdownOf = (config, firstFreeDay = LATEST_DAY) => {
    const periods = periodsAhead(subject({ dates, config }), TODAY, firstFreeDay);
    return buildSnapshot(
      periods.map((period) => ({ ...period, look: lookFor("countdown", period.look, config) })),
    );
  };
  const over = (snapshot, ...daysOn) =>
    daysOn.map((ahead) => drawn(snapshot, plusDays(TODAY, ahead), "inline"));

  it("is the soonest occasion in Next up, or the date chosen for the widget", async () => {
    const nextUp = async (displayedDateId) =>
      drawn(await snapshotOf({ dates, config: { style: "nextUp", displayedDateId } }), TODAY);
    expect(await nextUp(null)).toBe("12 days to go NEXT UP Lisbon 21,390 days together");
    expect(await nextUp("far")).toBe("200 days to go NEXT UP Wedding 21,390 days together");
  });

  it("moves on by itself on the Countdown", async () => {
    expect(over(await countdownOf({}), 0, 11, 12, 13)).toEqual([
      "12 days to go · Lisbon",
      "1 day to go · Lisbon",
      "Today · Lisbon",
      "146 days until 59 years",
    ]);
  });

  it("is the Countdown's chosen date until that has passed", async () => {
    expect(over(await countdownOf({ countdownDateId: "far" }), 0, 12, 200, 201)).toEqual([
      "200 days to go · Wedding",
      "188 days to go · Wedding",
      "Today · Wedding",
      "324 days until 60 years",
    ]);
  });

  it("is a built-in milestone, in Classic, on a Countdown without Plus", async () => {
    const snapshot = await countdownOf(
      { style: "stamp", countdownDateId: "far" },
      plusDays(TODAY, 1),
    );
    expect(drawn(snapshot, TODAY, "medium")).toMatch(/^BY AIR MAIL 200/);
    expect(drawn(snapshot, plusDays(TODAY, 1), "medium")).toBe(
      "158 days until 59 years 15 Jun 2027",
    );
  });
});

describe.each(Object.keys(STYLES))("the style %s", (style) => {
  const fullest = {
    counter: { countFormat: "ymd" },
    config: { style, caption: "Wherever you are is home to me", rotation: true, collage: "side" },
  };

  it("is saved exactly as it is previewed, with a value for every slot that it reads", async () => {
    const snapshot = await snapshotOf(fullest);
    for (const size of SIZES) {
      const { face } = previewOf(lookOf(subject(fullest), true), "2027-05-01", size, []);
      expect(snapshotFace(snapshot, "2027-05-01", size)).toMatchObject(face);
      expect(
        slotNames(face.scene).filter(
          (name) => !face.slots[name] && !/^(celebrating|before)/.test(name),
        ),
      ).toEqual([]);
    }
  });

  it("makes a snapshot of under 200 KB", async () => {
    expect(
      jsonToBytes(await snapshotOf({ ...fullest, locale: "ko-KR" }, "2028-01-07")).length,
    ).toBeLessThan(200_000);
  });

  it("marks an occasion at every size, and not when it is kept quiet", async () => {
    const changes = { counter: { startDate: plusDays(TODAY, -100) }, config: { style } };
    const [marked, quiet] = [
      await snapshotOf(changes),
      await snapshotOf({ ...changes, isQuiet: true }),
    ];
    const artOn = (snapshot, day, size) => visibleLayers(snapshotFace(snapshot, day, size)).length;
    for (const size of PHOTO_SIZES) {
      const ordinary = artOn(marked, plusDays(TODAY, 1), size);
      expect(artOn(marked, TODAY, size)).toBeGreaterThan(ordinary);
      expect(drawn(marked, TODAY, size)).toContain("Happy 100 days!");
      expect(artOn(quiet, TODAY, size)).toBe(ordinary);
      expect(drawn(quiet, TODAY, size)).not.toContain("Happy");
    }
  });

  it("shows a countdown as one beside its caption, and the user's words as typed", async () => {
    const config = { style, caption: "Same sky", displayedDateId: "d" };
    const countdown = await snapshotOf({ config, dates: [ownDate("d", "In Évora", 71)] });
    const labelled = await snapshotOf({ config: { style }, counter: { label: "Inês & João" } });
    for (const size of PHOTO_SIZES) {
      expect(drawn(countdown, TODAY, size)).toMatch(/days to go/i);
      expect(drawn(countdown, TODAY, size)).toContain("In Évora");
      expect(drawn(countdown, TODAY, size)).toContain("Same sky");
      expect(drawn(labelled, TODAY, size)).toContain("Inês & João");
    }
  });
});

import { readdirSync, readFileSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { buildSnapshot, periodsAhead } from "./buildSnapshot";
import { lookOf } from "./look";
import { COLLAGES, NUMBER_FONTS } from "../options";
import { previewOf } from "./preview";
import { jsonToBytes } from "../../bytes";
import { EARLIEST_DAY, LATEST_DAY, plusDays } from "../../calendar";
import { DEFAULT_WIDGET } from "../../records/read";
import { imageNamed, PIXEL_BUDGETS } from "../images/widgetImage";
import { PHOTO_SIZES, WIDGET_SIZES } from "../scene";
import { fillSlots, imageNames, slotNames } from "../slots";
import { snapshotFace } from "../snapshot";
import { STYLES } from "../styles";
import { fitText } from "../text/fitText";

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
const reads = (snapshot, day, template = "{count} {phrase}") =>
  fillSlots(template, snapshotFace(snapshot, day, "small").slots);

describe("a snapshot's rows", () => {
  it("count every day from yesterday to 729 days on, and no other", () => {
    const snapshot = snapshotOf({ locale: "de-DE" }, "2027-03-01");
    for (let ahead = -1; ahead < 730; ahead++) {
      expect(reads(snapshot, plusDays(TODAY, ahead))).toBe(
        `${(21_390 + ahead).toLocaleString("de-DE")} days together`,
      );
    }
    expect(snapshotFace(snapshot, plusDays(TODAY, -2), "small")).toBeNull();
    expect(snapshotFace(snapshot, plusDays(TODAY, 730), "small")).toBeNull();
  });

  it.each([
    [{ countFormat: "ymd" }, "58y 6m 23d together"],
    [{ firstDayIsOne: true, startDate: TODAY }, "1 day together"],
    [{ startDate: plusDays(TODAY, 1) }, "0 days together"],
    [{ label: "Since we met" }, "21,390 days since we met"],
    [{ label: "Indira & {count}" }, "21,390 days · Indira & {count}"],
  ])("read %j as %s", (counter, words) => {
    expect(reads(snapshotOf({ counter }), TODAY)).toBe(words);
  });

  it("are spoken in whole words", () => {
    const { scene, slots } = snapshotFace(
      snapshotOf({ counter: { countFormat: "ymd" } }),
      TODAY,
      "small",
    );
    expect(fillSlots(scene.label, slots)).toBe(
      "58 years, 6 months, 23 days together. Next: 59 years, in 159 days.",
    );
  });

  it("put today in the middle of the calendar's week, across a month's end", () => {
    const week = [0, 1, 2, 3, 4, 5, 6].map((at) => `{weekday${at}}{day${at}}`).join(" ");
    const snapshot = snapshotOf({ config: { style: "calendar" } });
    expect(reads(snapshot, "2028-02-29", `{monthCaps}: ${week}`)).toBe(
      "FEBRUARY 2028: S26 S27 M28 T29 W1 T2 F3",
    );
  });

  it("stay on a milestone for the whole of its day", () => {
    const snapshot = snapshotOf({ counter: { startDate: plusDays(TODAY, -99) } });
    const next = (ahead) => reads(snapshot, plusDays(TODAY, ahead), "{next} {nextWhen}");
    expect([0, 1, 2].map(next)).toEqual([
      "100 days tomorrow",
      "100 days today",
      "4 months in 21 days",
    ]);
  });

  it.each([
    ["countdown", "21,393 days together"],
    ["milestone", "1 day since Lisbon"],
    ["anniversary", "364 days to Lisbon"],
  ])("count down to a displayed %s, and then read %s", (kind, after) => {
    const changes = {
      config: { displayedDateId: "d" },
      dates: [{ id: "d", title: "Lisbon", date: "2027-01-09", kind }],
    };
    const days = [TODAY, "2027-01-09", "2027-01-10"];
    expect(days.map((day) => reads(snapshotOf(changes), day))).toEqual([
      "2 days to Lisbon",
      "Today Lisbon",
      after,
    ]);
    expect(reads(snapshotOf(changes, EARLIEST_DAY), TODAY)).toBe("21,390 days together");
  });

  it("rotate through all 20 photos, the same whenever each phone wrote them", () => {
    const shown = (writtenOn) => {
      const snapshot = snapshotOf({ config: { rotation: true } }, LATEST_DAY, writtenOn);
      return photos.map((_, ahead) => reads(snapshot, plusDays(TODAY, ahead), "{photo}"));
    };
    expect(new Set(shown(TODAY)).size).toBe(20);
    expect(shown("2026-11-30")).toEqual(shown(TODAY));
  });

  it("go back to the free widget, with the chosen photo, on the day that Plus ends", () => {
    const counter = { activePhotoId: "p7" };
    const config = {
      style: "heart",
      rotation: true,
      filter: "mono",
      caption: "Us",
      collage: "side",
    };
    const snapshot = snapshotOf({ counter, config, accent: "jade" }, "2027-02-06");
    const free = snapshotFace(
      snapshotOf({ counter, photos: [photos[7]] }, EARLIEST_DAY),
      "2027-02-06",
      "small",
    );
    expect(reads(snapshot, "2027-02-05", "{caption}")).toBe("Us");
    expect(snapshotFace(snapshot, "2027-02-06", "small")).toMatchObject(free);
  });

  it.each(["from-the-future", "constructor"])("show Classic for choices named %s", (name) => {
    const config = { style: name, font: name, filter: name, collage: name };
    expect(snapshotOf({ config }).designs).toEqual(snapshotOf().designs);
  });
});

describe.each(Object.keys(STYLES))("the style %s", (style) => {
  const fullest = {
    counter: { countFormat: "ymd" },
    config: { style, caption: "Wherever you are is home to me", rotation: true, collage: "side" },
  };

  it("is saved exactly as it is previewed, with a value for every slot that it reads", () => {
    const snapshot = snapshotOf(fullest);
    for (const size of SIZES) {
      const { face } = previewOf(lookOf(subject(fullest), true), "2027-05-01", size, []);
      expect(snapshotFace(snapshot, "2027-05-01", size)).toMatchObject(face);
      expect(slotNames(face.scene).filter((name) => !face.slots[name])).toEqual([]);
    }
  });

  it("makes a snapshot of under 200 KB", () => {
    expect(
      jsonToBytes(snapshotOf({ ...fullest, locale: "ko-KR" }, "2028-01-07")).length,
    ).toBeLessThan(200_000);
  });

  it("keeps the longest count and caption readable in every font", () => {
    for (const font of Object.keys(NUMBER_FONTS)) {
      const look = lookOf(subject({ ...fullest, config: { ...fullest.config, font } }), true);
      for (const size of SIZES) {
        const { scene, slots } = previewOf(look, TODAY, size, []).face;
        for (const layer of scene.layers.filter(({ kind }) => kind === "text")) {
          expect(
            fitText(layer, fillSlots(layer.text, slots)).size,
            `${size} ${layer.text}`,
          ).toBeGreaterThanOrEqual(8);
        }
      }
    }
  });

  it.each(Object.keys(COLLAGES))(
    "keeps to its pixel budget, and the focus in view: collage %s",
    (collage) => {
      const look = lookOf(subject({ config: { style, collage } }), true);
      for (const size of PHOTO_SIZES) {
        const { face, pictures } = previewOf(look, TODAY, size, ["first", "second"]);
        const names = imageNames(face);
        const pixels = names
          .map(imageNamed)
          .reduce((sum, { pixels }) => sum + pixels.width * pixels.height, 0);
        expect(pixels).toBeGreaterThan(0);
        expect(pixels).toBeLessThanOrEqual(PIXEL_BUDGETS[size]);
        for (const { crop } of names.map((name) => pictures[name].original)) {
          expect(crop.y).toBeLessThan(2048 * 0.12);
          expect(crop.y + crop.height).toBeGreaterThan(2048 * 0.12);
        }
      }
    },
  );
});

it("has no renderer that names a style", () => {
  const frontend = new URL("../../../../", import.meta.url);
  const sources = readdirSync(frontend)
    .filter((folder) => folder === "src" || folder === "targets")
    .flatMap((folder) =>
      readdirSync(new URL(folder, frontend), { recursive: true }).map(
        (name) => `${folder}/${name}`,
      ),
    );
  const renderers = sources.filter((name) =>
    /^(targets\/widgets\/.*\.swift|src\/(components|adapters)\/.*widget.*\/\w+\.tsx?)$/i.test(name),
  );
  expect(renderers.length).toBeGreaterThan(3);
  const naming = new RegExp(`"(${Object.keys(STYLES).join("|")})"|widget/styles`);
  expect(
    renderers.filter((name) => naming.test(readFileSync(new URL(name, frontend), "utf8"))),
  ).toEqual([]);
});

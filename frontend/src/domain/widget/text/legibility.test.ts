import fc from "fast-check";
import { expect, it } from "vitest";

import { measure } from "./measure";
import { textLines } from "./textLines";
import { LONG_TEXTS, NOTES, sampleLook, sampleNote, TODAY } from "../../../../../dev/sheet/samples";
import { TEXT_LIMITS } from "../../records/limits";
import { previewOf } from "../counter/preview";
import { COUNTING_KINDS } from "../kinds";
import { NUMBER_FONTS } from "../options";
import { HOME_SIZES, WIDGET_SIZES } from "../scene";
import { visibleLayers } from "../slots";
import { STYLES } from "../styles";

const RUNS = { seed: 16, numRuns: process.env.THOROUGH ? 3000 : 60 };
/** A scene is drawn at this share of its size on a small phone. */
const SMALL_PHONE = 0.9;
const ROUNDING = 0.5;

const ALPHABETS = [
  [..."WMwm@aeilgjy  "],
  [..."ÅÊçñęőềỗặẪ  "],
  [..."ЖШЩЮМЫЙжщюду  "],
  [..."愛会旅行ふたりっー、。「」사랑 "],
  ["👩‍❤️‍👨", "🥰", "❤️", "🇵🇹", "👍🏽", "1️⃣"],
];

/** As long as the limit allows, or of any length up to it, in one script or in all. */
function textOf(limit, ...more) {
  const units = [...ALPHABETS, ALPHABETS.flat()].map((each) => fc.constantFrom(...each, ...more));
  const texts = units.flatMap((unit) =>
    [limit, 1].map((minLength) => fc.string({ unit, minLength, maxLength: limit, size: "max" })),
  );
  return fc
    .oneof(...texts)
    .map((text) => text.trim())
    .filter(Boolean);
}

/** Each line's ink, in its scene. Turned layers turn together, so they are taken as upright. */
function inkIn(face) {
  const layers = visibleLayers(face).filter(({ kind }) => kind === "text");
  return layers.flatMap((layer) => {
    expect(face.slots, "the slots carry every fit").toHaveProperty([layer.fit]);
    const { frame, align } = layer;
    return textLines(layer, face.slots).map(({ text, font, size, tracking, baseline }) => {
      const characters = measure(text, font);
      const width = characters.reduce((sum, each) => sum + each.width * size + tracking, 0);
      const reach = (side) => size * Math.max(...characters.map((each) => each[side]));
      const left = frame.x + (frame.width - width) * { left: 0, center: 0.5, right: 1 }[align];
      const [top, bottom] = [
        frame.y + baseline - reach("above"),
        frame.y + baseline + reach("below"),
      ];
      return { layer, text, size, left, right: left + width, top, bottom };
    });
  });
}

function faultsIn(face) {
  const lines = inkIn(face);
  const shared = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]);
  const overlap = (a, b) =>
    shared(a, b, "left", "right") > ROUNDING && shared(a, b, "top", "bottom") > ROUNDING;
  return lines.flatMap((line) => {
    const { frame, paragraph } = line.layer;
    const { y, height } = paragraph ? frame : { y: 0, height: face.scene.height };
    const faults = {
      "is too small": line.size * SMALL_PHONE < 9,
      "is too wide": line.right - line.left > frame.width + ROUNDING,
      "is clipped": line.top < y - ROUNDING || line.bottom > y + height + ROUNDING,
      overlaps: lines.some((other) => other !== line && overlap(line, other)),
      "is a count cut short":
        /^\{(count|countHead|countTail|nextCount|age)\}$/.test(line.layer.text) &&
        line.text.endsWith("…"),
    };
    return Object.keys(faults).flatMap((fault) =>
      faults[fault] ? `${line.layer.fit} "${line.text}" ${fault}` : [],
    );
  });
}

const couples = fc.record({
  days: fc.oneof(fc.constantFrom(0, 100, 416, 1000, 21_390), fc.nat(40_000)),
  uris: fc.constant([]),
  kind: fc.constantFrom(...COUNTING_KINDS),
  title: fc.option(textOf(TEXT_LIMITS.title), { freq: 2 }),
  counter: fc.record({
    label: textOf(TEXT_LIMITS.label),
    countFormat: fc.constantFrom("days", "ymd"),
  }),
  config: fc.record({
    caption: textOf(TEXT_LIMITS.caption),
    font: fc.constantFrom(...Object.keys(NUMBER_FONTS)),
  }),
});

it.each(Object.keys(STYLES))("%s is legible at every size, whatever the words", (style) => {
  const isLegible = (couple) => {
    const look = sampleLook(couple, style);
    const faces = Object.keys(WIDGET_SIZES).map((size) => previewOf(look, TODAY, size, []).face);
    expect(faces.flatMap(faultsIn)).toEqual([]);
  };
  fc.assert(fc.property(couples, isLegible), {
    ...RUNS,
    examples: LONG_TEXTS.map((each) => [each]),
  });
});

it("a note is legible at every size, whatever its words, its sender and its age", () => {
  const isLegible = (text, name, daysOld) => {
    const faces = [...HOME_SIZES, "rectangular"].map((size) =>
      sampleNote(text, size, name, daysOld),
    );
    expect(faces.flatMap(faultsIn)).toEqual([]);
  };
  const notes = [textOf(TEXT_LIMITS.note, "\n"), textOf(TEXT_LIMITS.note)];
  fc.assert(fc.property(fc.oneof(...notes), textOf(TEXT_LIMITS.nickname), fc.nat(400), isLegible), {
    ...RUNS,
    examples: NOTES.map((text) => [text, "Alex", 0]),
  });
});

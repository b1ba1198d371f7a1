import fc from "fast-check";
import { expect, it } from "vitest";

import { LANGUAGES } from "@sincewe/protocol/language";

import { LONG_TEXTS, NOTES, sampleLook, TODAY } from "../../../../../dev/sheet/samples";
import { cutsIn, faultsIn, textOf } from "../../../../../dev/testing/legibility";
import { plusDays } from "../../calendar";
import { OFFERED_LABELS } from "../../label";
import { noteTemplates } from "../../notes/templates";
import { dated, undatedFile } from "../../notes/widgetFile";
import { TEXT_LIMITS } from "../../records/limits";
import { previewOf } from "../counter/preview";
import { COUNTING_KINDS } from "../kinds";
import { NOTE_AGES } from "../noteAges";
import { notesFace } from "../noteFiles";
import { openAppFace } from "../openAppFace";
import { NUMBER_FONTS } from "../options";
import { HOME_SIZES, PHOTO_SIZES, WIDGET_SIZES } from "../scene";
import { fillSlots, visibleLayers } from "../slots";
import { STYLES } from "../styles";

const RUNS = { seed: 16, numRuns: process.env.THOROUGH ? 3000 : 60 };
/** A scene is drawn at this share of its size on a small phone. */
const SMALL_PHONE = 0.9;
const SIZES = Object.keys(WIDGET_SIZES);
const languages = fc.constantFrom(...LANGUAGES);

function expectLegible(faces, mayBeCut = /^\w+\.(?!(count|countHead|countTail|nextCount|age) )/) {
  const unfitted = (face) =>
    visibleLayers(face).filter(
      ({ text = "", fit }) => fillSlots(text, face.slots) && !(fit in face.slots),
    );
  expect(faces.flatMap(unfitted)).toEqual([]);
  expect(faces.flatMap((face) => faultsIn(face, SMALL_PHONE))).toEqual([]);
  expect([...new Set(faces.flatMap(cutsIn))].filter((cut) => !mayBeCut?.test(cut))).toEqual([]);
}

const expectWhole = (faces) => expectLegible(faces, null);

function facesOf(couple, style, sizes = SIZES) {
  const look = sampleLook(couple, style);
  return sizes.map((size) => previewOf(look, TODAY, size, []).face);
}

function noteFaces(templates, notes, locale, daysOld = 0) {
  const sentAt = Date.parse(plusDays(TODAY, -daysOld));
  const files = notes.map((note) =>
    dated(undatedFile({ id: "a", sentAt, ...note }, locale), "UTC"),
  );
  return [...HOME_SIZES, "rectangular"].map((size) => notesFace(templates, files, TODAY, size));
}

const couples = fc.record({
  locale: languages,
  days: fc.oneof(fc.constantFrom(0, 100, 416, 1000, 21_390), fc.nat(40_000)),
  uris: fc.constant([]),
  kind: fc.constantFrom(...COUNTING_KINDS),
  title: fc.option(textOf(TEXT_LIMITS.title), { freq: 2 }),
  daysAhead: fc.constantFrom(71, 0, -4000),
  counter: fc.record({
    label: fc.oneof(textOf(TEXT_LIMITS.label), fc.constantFrom(...OFFERED_LABELS)),
    countFormat: fc.constantFrom("days", "ymd"),
  }),
  config: fc.record({
    caption: textOf(TEXT_LIMITS.caption),
    font: fc.constantFrom(...Object.keys(NUMBER_FONTS)),
  }),
});

it.each(Object.keys(STYLES))("%s is legible at every size, whatever the words", (style) => {
  fc.assert(
    fc.property(couples, (couple) => expectLegible(facesOf(couple, style))),
    { ...RUNS, examples: LONG_TEXTS.map((each) => [each]) },
  );
});

it("cuts no caption of wide Cyrillic capitals, even where a style's is bold", () => {
  expectWhole(Object.keys(STYLES).flatMap((style) => facesOf(LONG_TEXTS[1], style)));
});

it("a note is legible at every size, whatever its words, its sender and its age", () => {
  const notes = fc.oneof(
    ...[textOf(TEXT_LIMITS.note, "\n"), textOf(TEXT_LIMITS.note)].map((texts) =>
      texts.map((text) => ({ kind: "text", text })),
    ),
    textOf(TEXT_LIMITS.photoCaption).map((caption) => ({ kind: "photo", caption })),
  );
  const isLegible = (note, name, daysOld, locale) =>
    expectLegible(noteFaces(noteTemplates(name, false, locale), [note], locale, daysOld));
  fc.assert(fc.property(notes, textOf(TEXT_LIMITS.nickname), fc.nat(400), languages, isLegible), {
    ...RUNS,
    examples: NOTES.map((text) => [{ kind: "text", text }, "Alex", 0, "en"]),
  });
});

/** Between them, these show every message that a Counter or a Countdown has. */
const EVERY_WORDING = [
  ...["days", "ymd"].flatMap((countFormat) => [
    ...OFFERED_LABELS.map((label) => ({ days: 21_538, counter: { label, countFormat } })),
    { days: 99, title: "Rio", daysAhead: -4000, counter: { label: "Us", countFormat } },
  ]),
  ...[184, 416, 3652, 21_000].flatMap((days) => [{ days }, { days: days - 12, kind: "countdown" }]),
  ...[0, 171].map((daysAhead) => ({ days: 847, title: "Rio", daysAhead })),
];

it.each(LANGUAGES)("every style shows the app's own words whole in %s", (locale) => {
  // The Lock Screen's words are set alike in every style.
  const sizesOf = (style) => (style === "classic" ? SIZES : PHOTO_SIZES);
  const inStyle = (style) =>
    EVERY_WORDING.flatMap((each) => facesOf({ ...each, uris: [], locale }, style, sizesOf(style)));
  expectWhole(Object.keys(STYLES).flatMap(inStyle));
  expectWhole(SIZES.map((size) => openAppFace(size, "/", locale)));
});

it.each(LANGUAGES)("Notes shows the app's own words whole in %s", (locale) => {
  const templates = noteTemplates("", false, locale);
  const text = { kind: "text", text: "Hi" };
  expectWhole([
    ...noteFaces(noteTemplates(null, false, locale), [], locale),
    ...noteFaces(noteTemplates("", true, locale), [text], locale),
    ...["tug", "drawing", "photo"].flatMap((kind) => noteFaces(templates, [{ kind }], locale)),
    ...NOTE_AGES.flatMap(({ days }) => noteFaces(templates, [text], locale, days)),
  ]);
});

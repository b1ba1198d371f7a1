import fc from "fast-check";
import { expect, it } from "vitest";

import { translator } from "@/locales";
import { LANGUAGES } from "@sincewe/protocol/language";

import { CARD_SIZE } from "./card";
import { yearFigures, yearSpan } from "./ourYear";
import { withOwnLine } from "./ownLine";
import { BIRTHDAY_STYLES, MILESTONE_STYLES, YEAR_STYLES } from "./styles";
import { occasionWords } from "./words";
import { ownDate } from "../../../../dev/samples/dates";
import { NOTES } from "../../../../dev/sheet/samples";
import { cutsIn, faultsIn, textOf } from "../../../../dev/testing/legibility";
import { ACCENTS } from "../accents";
import { formatDay } from "../calendar";
import { OFFERED_LABELS } from "../label";
import { isBirthday } from "../milestones/birthday";
import { occasionFinder } from "../milestones/cardRoute";
import { TEXT_LIMITS } from "../records/limits";
import { withExactFits } from "../widget/text/fitSlots";

const RUNS = { seed: 18, numRuns: process.env.THOROUGH ? 3000 : 60 };
/** A card fills the width of a phone in a story. */
const ON_A_PHONE = 390 / CARD_SIZE.width;
const TODAY = "2082-09-28";
const COUNTING = { startDate: "2023-11-30", firstDayIsOne: false };
const DATES = {
  ahead: { date: "2084-09-30", kind: "countdown" },
  today: { date: TODAY, kind: "countdown" },
  over: { date: "2030-11-20", kind: "countdown" },
  since: { date: "2082-09-20", kind: "milestone" },
  yearly: { date: "2030-11-20", kind: "anniversary" },
  aged: { date: "1996-11-20", kind: "birthday" },
  ageless: { date: "1904-11-20", kind: "birthday" },
};
const KEYS = ["year_1", "month_11", "d100", "h10000", "d21000", "d30000", ...Object.keys(DATES)];

function faceOf(design, words, line) {
  const { inFront, slots } = withOwnLine(design, line);
  // A text that is drawn twice is its own shadow.
  const layers = inFront.filter(({ text }, at) => !text || text !== inFront[at + 1]?.text);
  const fitted = withExactFits(layers, { ...words, ...slots });
  return { scene: { ...CARD_SIZE, layers: fitted.layers }, slots: fitted.slots };
}

function occasionCards({ locale, label, key, title = "Rio", line = "" }) {
  const dates = DATES[key] ? [ownDate({ id: key, title, ...DATES[key] })] : [];
  const occasion = occasionFinder(COUNTING, dates, "2110-01-01")({ key, years: "30" });
  const words = occasionWords(occasion, { ...COUNTING, label }, TODAY, locale);
  return (isBirthday(occasion) ? BIRTHDAY_STYLES : MILESTONE_STYLES).map(({ id, design }) => [
    id,
    faceOf(design(ACCENTS.red, words, translator(locale)), words, line),
  ]);
}

function yearCards({ locale, label, year = 58, title = "Rio", line = "", note }) {
  const span = yearSpan(COUNTING.startDate, year, "UTC");
  const totals = { notesSent: 15_000, photosAdded: 20 };
  const content = {
    ...yearFigures({ ...COUNTING, label }, span, totals, Date.parse(TODAY), locale),
    photos: [{}, {}, {}],
    moments: Array(4).fill({ date: formatDay(TODAY, locale, "dayAndMonth"), title }),
  };
  return YEAR_STYLES.map(({ id, design }) => [
    id,
    faceOf(design(ACCENTS.red, content, translator(locale), note), content.words, line),
  ]);
}

function found(check, cards) {
  const named = ([id, face]) => check(face, ON_A_PHONE).map((fault) => `${id}: ${fault}`);
  return [...new Set(cards.flatMap(named))];
}

it("every card is legible, whatever the couple's words", () => {
  const couples = fc.record({
    locale: fc.constantFrom(...LANGUAGES),
    key: fc.constantFrom(...KEYS),
    label: fc.oneof(textOf(TEXT_LIMITS.label), fc.constantFrom(...OFFERED_LABELS)),
    title: textOf(TEXT_LIMITS.title),
    line: textOf(TEXT_LIMITS.cardLine),
    note: fc.record({ text: textOf(TEXT_LIMITS.note), author: textOf(TEXT_LIMITS.nickname) }),
  });
  const isLegible = (couple) => {
    expect(found(faultsIn, [...occasionCards(couple), ...yearCards(couple)])).toEqual([]);
  };
  fc.assert(fc.property(couples, isLegible), { ...RUNS, endOnFailure: true });
});

it.each(LANGUAGES)("every card shows the app's own words whole in %s", (locale) => {
  const cards = [...OFFERED_LABELS, "Us"].flatMap((label) => [
    ...KEYS.filter((key) => !DATES[key] || label === "Us").flatMap((key) =>
      occasionCards({ locale, label, key }),
    ),
    ...[58, 59].flatMap((year) => yearCards({ locale, label, year })),
  ]);
  expect([...found(faultsIn, cards), ...found(cutsIn, cards)]).toEqual([]);
});

it.each([
  ["Latin", NOTES[1]],
  ["Cyrillic", NOTES[4]],
  ["Japanese", NOTES[5].repeat(2)],
])("the longest title, line and note are whole in %s", (_, text) => {
  const couple = {
    locale: "en",
    label: "Together",
    key: "yearly",
    title: text.slice(0, TEXT_LIMITS.title),
    line: text.slice(0, TEXT_LIMITS.cardLine),
    note: { text: text.slice(0, TEXT_LIMITS.note), author: "Alex" },
  };
  const cards = [...occasionCards(couple), ...yearCards(couple)];
  expect([...found(faultsIn, cards), ...found(cutsIn, cards)]).toEqual([]);
});

import { expect, it } from "vitest";

import { withFits, withFitSlots } from "./fitSlots";
import { fitText } from "./fitText";
import { widthInEms } from "./measure";
import { textLines } from "./textLines";
import { FONTS, SYSTEM_FONT } from "../fonts";
import { box, line, stack } from "../layers";

/** A title over a lesser caption, both already at the smallest size. */
function linesIn(width, height, title, caption = "") {
  const texts = stack(
    box(0, 0, width, height),
    { size: 10 },
    { text: "{title}" },
    { text: "{caption}", lesser: true },
  );
  const layers = withFitSlots("small", texts);
  const slots = withFits([{ layers }], { title, caption });
  return layers.flatMap((layer) => textLines(layer, slots)).map(({ text }) => text);
}

it("leaves a short line alone, and shrinks a long one to its frame", () => {
  const layer = line("", box(0, 0, 138, 40), { font: FONTS.serif });
  const width = fitText(layer, "58y 6m 23d").size * widthInEms("58y 6m 23d", FONTS.serif);
  expect(fitText(layer, "7").size).toBe(40);
  expect(width).toBeGreaterThan(137);
  expect(width).toBeLessThanOrEqual(138);
});

it("wraps, then drops a lesser line, and only then cuts", () => {
  const texts = ["Our honeymoon in New Zealand", "Same sky"];
  expect(linesIn(100, 40, ...texts)).toEqual(["Our honeymoon in", "New Zealand", "Same sky"]);
  expect(linesIn(100, 25, ...texts)).toEqual(["Our honeymoon in", "New Zealand"]);
  expect(linesIn(100, 12, ...texts)).toEqual(["Our honeymoon in…"]);
});

it.each([
  [
    "the user's words from the app's",
    80,
    "days to go · New Zealand",
    ["days to go", "New Zealand"],
  ],
  ["typed lines, without the empty ones", 80, "One\r\n\n two ", ["One", "two"]],
  [
    "Japanese, but not before a full stop",
    52,
    "会いたいな。また明日",
    ["会いたい", "な。また明", "日"],
  ],
  ["Chinese, but not after an opening bracket", 42, "我想说「爱你」", ["我想说", "「爱你」"]],
  ["Korean at its spaces", 52, "많이 사랑해요", ["많이", "사랑해요"]],
  ["Korean, but not before its loose letters", 62, "너무 좋아ㅋㅋ", ["너무", "좋아ㅋㅋ"]],
  ["Japanese, but not between a number and its unit", 56, "今日で100日目", ["今日で", "100日目"]],
  ["Japanese, but not inside a unit", 52, "今日で6か月", ["今日で", "6か月"]],
  ["Chinese, but not inside an ordinal", 46, "在一起第9天", ["在一起", "第9天"]],
  ["Chinese, but not inside or before a dash", 42, "我想你——很想", ["我想", "你——很", "想"]],
  ["half-width Japanese, but not before its marks", 32, "ｱｲｼｰ｡", ["ｱｲ", "ｼｰ｡"]],
  ["before a rare ideograph", 34, "a b𠮷𠮷", ["a b𠮷", "𠮷"]],
  ["around D-12, and not inside it", 50, "리스본 D-12", ["리스본", "D-12"]],
  ["French, but not inside its quotes", 46, "mon dit « oui »", ["mon dit", "« oui »"]],
  [
    "at a no-break space, sooner than inside a word",
    60,
    "10.000\u00a0Stunden",
    ["10.000", "Stunden"],
  ],
  ["emoji, each kept whole", 30, "👩‍❤️‍👨🇵🇹👍🏽", ["👩‍❤️‍👨🇵🇹", "👍🏽"]],
])("breaks %s", (_, width, text, lines) => {
  expect(linesIn(width, 100, text)).toEqual(lines);
});

it.each([
  ["Inês & João 💞", FONTS.hand],
  ["Inês".normalize("NFD"), FONTS.hand],
  ["Anh yêu em nhiều", SYSTEM_FONT],
  ["Kocham Cię", SYSTEM_FONT],
  ["Love, Маша", SYSTEM_FONT],
])("sets all of %s in %s", (text, font) => {
  expect(fitText(line("", box(0, 0, 138, 20), { font: FONTS.hand }), text).font).toBe(font);
});

it.each([
  [FONTS.serif, "System-Bold"],
  [FONTS.poster, "System-Bold"],
  [FONTS.thin, "System-Light"],
  [FONTS.sans, "System"],
])(
  "sets the digits of 100일 with its letter, for %s in %s, and never spaces them",
  (font, drawn) => {
    const layer = line("", box(0, 0, 138, 20), { font, tracking: 2 });
    expect(fitText(layer, "100일")).toMatchObject({ font: drawn, tracking: 0 });
  },
);

it.each(["2J 3M 4T", "2a 3m 4j", "Aujourd’hui", "Hoje", "21\u202f390"])(
  "keeps the couple's number font for %s",
  (count) => {
    const fonts = Object.values(FONTS);
    const drawn = (font) => fitText(line("", box(0, 0, 138, 20), { font }), count).font;
    expect(fonts.map(drawn)).toEqual(fonts);
  },
);

it("gives each fixed text a fit of its own, in any script", () => {
  const texts = ["다음", "항공 우편"].map((text, row) => line(text, box(0, row * 20, 138, 12)));
  const layers = withFitSlots("small", texts);
  expect(new Set(layers.map(({ fit }) => fit)).size).toBe(2);
});

it.each([
  ["a word longer than any line", "a".repeat(140)],
  ["Thai, which has no spaces", "คิดถึงเธอมากที่สุดในโลกเลยนะที่รักของฉัน"],
])("fills a large frame with %s", (_, text) => {
  const [layer] = stack(box(0, 0, 300, 300), {}, { text: "", size: 40 });
  expect(fitText(layer, text).size).toBeGreaterThan(25);
});

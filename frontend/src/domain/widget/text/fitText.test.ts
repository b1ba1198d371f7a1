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
  ["a word longer than any line", "a".repeat(140)],
  ["Thai, which has no spaces", "คิดถึงเธอมากที่สุดในโลกเลยนะที่รักของฉัน"],
])("fills a large frame with %s", (_, text) => {
  const [layer] = stack(box(0, 0, 300, 300), {}, { text: "", size: 40 });
  expect(fitText(layer, text).size).toBeGreaterThan(25);
});

import { describe, expect, it } from "vitest";

import { fitText, widthInEms } from "./fitText";
import { FONTS } from "../fonts";
import { box, line, paragraph } from "../layers";

describe("fitting text", () => {
  it("leaves a short line alone, and shrinks a long one to its frame", () => {
    const layer = line("", box(0, 0, 138, 40), { font: FONTS.serif });
    expect(fitText(layer, "7").size).toBe(40);
    expect(fitText(layer, "58y 6m 23d").size * widthInEms("58y 6m 23d", FONTS.serif)).toBeCloseTo(
      138,
    );
  });

  it("takes an accented letter for its plain one, and a joined emoji for one character", () => {
    expect(widthInEms("Zoë à São", FONTS.sans)).toBe(widthInEms("Zoe a Sao", FONTS.sans));
    expect(widthInEms("👩‍❤️‍👨", FONTS.sans)).toBe(widthInEms("😀", FONTS.sans));
    expect(widthInEms("사랑해", FONTS.sans)).toBeCloseTo(3, 0);
  });

  it.each([
    ["words", "I miss you so much today. ".repeat(5)],
    ["one long word", "a".repeat(140)],
    ["Japanese", "会".repeat(140)],
    ["emoji", "😀".repeat(140)],
  ])("gives a paragraph of %s no more area than its frame has", (_, text) => {
    const { size, lineHeight } = fitText(paragraph("", box(0, 0, 138, 100), { size: 24 }), text);
    expect(widthInEms(text, FONTS.sans) * size * lineHeight).toBeLessThan(138 * 100);
    expect(size).toBeGreaterThan(6);
  });

  it("makes room for every line break in a paragraph", () => {
    const { lineHeight } = fitText(
      paragraph("", box(0, 0, 138, 100), { size: 24 }),
      "a\n\nb\nc\nd\ne",
    );
    expect(lineHeight * 6).toBeLessThanOrEqual(100);
  });
});

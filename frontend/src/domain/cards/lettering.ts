import { markPath, MIDDLE } from "./art";
import type { Rect } from "../geometry";
import { FONTS } from "../widget/fonts";
import { box, line, stack, type Stacked, stroked, type TextOptions } from "../widget/layers";
import type { Color, Layer, Slots, Template, TextLayer } from "../widget/scene";
import { widthInEms } from "../widget/text/measure";
import { textLines } from "../widget/text/textLines";

/** 25 of a card's pixels are 9 points when it fills a phone's width. */
export const LEGIBLE = { smallest: 25, mayBreakOnce: true } satisfies TextOptions;

/** Writes one line at a size, standing on a baseline. It shrinks to fit its column, then breaks. */
export type Pen = (
  text: Template,
  baseline: number,
  size: number,
  options?: TextOptions,
) => TextLayer;

export function column(x: number, width: number, shared?: TextOptions): Pen {
  return (text, baseline, size, options) =>
    line(text, box(x, baseline - size, width, size), { ...LEGIBLE, ...shared, ...options });
}

export function centredColumn(width: number, color: Color): Pen {
  return column(MIDDLE - width / 2, width, { align: "center", color });
}

/** The big number over its phrase, which makes room for a comma's or a letter's tail. */
export function bigCount(
  frame: Rect,
  number: Omit<Stacked, "text">,
  phrase: Omit<Stacked, "text">,
): Layer[] {
  const shared = { ...LEGIBLE, align: "center", oneLine: true } as const;
  return stack(frame, shared, { text: "{number}", ...number }, { text: "{phrase}", ...phrase });
}

/** That of its longest line, once it is fitted. */
export function widthOf(layer: TextLayer, slots: Slots = {}): number {
  return Math.max(
    ...textLines(layer, slots).map(({ text, font, size }) => widthInEms(text, font) * size),
  );
}

export const CAPITALS = { font: FONTS.sansBold, tracking: 6 } satisfies TextOptions;
export const TITLE = { font: FONTS.sansBold, tracking: 0.5 } satisfies TextOptions;

/** The mark and the app's name, small and centred. */
export function signature(baseline: number, color: Color, markColor = color): Layer[] {
  const mark = box(MIDDLE - 94, baseline - 37, 60, 50);
  return [
    stroked(mark, markColor, 3.2, markPath(mark)),
    column(MIDDLE - 24, 140)("SinceWe", baseline, 28, { font: FONTS.serif, color }),
  ];
}

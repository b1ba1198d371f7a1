import { markPath, MIDDLE } from "./art";
import { FONTS } from "../widget/fonts";
import { box, line, stroked, type TextOptions } from "../widget/layers";
import type { Color, Layer, Template, TextLayer } from "../widget/scene";

/** Writes one line at a size, standing on a baseline. It shrinks to fit its column. */
export type Pen = (
  text: Template,
  baseline: number,
  size: number,
  options?: TextOptions,
) => TextLayer;

export function column(x: number, width: number, shared?: TextOptions): Pen {
  return (text, baseline, size, options) =>
    line(text, box(x, baseline - size, width, size), { ...shared, ...options });
}

export function centredColumn(width: number, color: Color): Pen {
  return column(MIDDLE - width / 2, width, { align: "center", color });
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

import { fitText } from "./fitText";
import { heightOf } from "./measure";
import { decodeFit, ELLIPSIS } from "./TextFit";
import type { DrawnFont } from "../fonts";
import type { Slots, TextLayer } from "../scene";
import { fillSlots } from "../slots";

/** One line of a text layer, ready to draw. Lengths are in points. */
export interface TextLine {
  text: string;
  font: DrawnFont;
  size: number;
  tracking: number;
  /** From the top of the layer's frame. */
  baseline: number;
}

/** Follows the fit that the slots carry. A text with none, as in an older file, is fitted here. */
export function textLines(layer: TextLayer, slots: Slots): TextLine[] {
  const text = fillSlots(layer.text, slots);
  const carried = layer.fit && slots[layer.fit];
  const fit = carried === undefined ? fitText(layer, text) : decodeFit(carried);
  if (!fit || text === "") return [];
  const { font, size, tracking, baseline, leading, lines, isCut } = fit;
  return lines.map(({ start, end }, index) => ({
    text: text.slice(start, end) + (isCut && index === lines.length - 1 ? ELLIPSIS : ""),
    font,
    size,
    tracking,
    baseline: baseline + index * leading,
  }));
}

/** Where a text view goes so that the line stands on its baseline. */
export function lineBox({ font, size, baseline }: TextLine): { top: number; height: number } {
  const ascent = heightOf(font, "ascent") * size;
  return { top: baseline - ascent, height: ascent + heightOf(font, "descent") * size };
}

import { MARK } from "@/constants/mark";

import { mixed, withAlpha } from "../color";
import type { Rect } from "../geometry";
import { CARD_SIZE } from "./card";
import { box, filled, inset, stroked } from "../widget/layers";
import { PALETTE } from "../widget/palette";
import { stretched } from "../widget/path";
import type { Color, Layer, Path, PathLayer } from "../widget/scene";
import { circlePath, heartPath, rectanglePath } from "../widget/shapes";

export const WHOLE_CARD = box(0, 0, CARD_SIZE.width, CARD_SIZE.height);
export const MIDDLE = CARD_SIZE.width / 2;
export const BUTTER = "#FFD98A";

export function repeated<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Reads SVG path data made of M, L, C and Z. */
export function traced(data: string): Path {
  const numbers = data.match(/-?[\d.]+/g) ?? [];
  return { steps: data.replace(/[^MLCZ]/g, ""), numbers: numbers.map(Number) };
}

export function disc(x: number, y: number, radius: number, color: Color): PathLayer {
  return filled(box(x - radius, y - radius, radius * 2, radius * 2), color, circlePath(radius * 2));
}

export function heartFrame(x: number, y: number, width: number): Rect {
  return box(x - width / 2, y - width * 0.45, width, width * 0.9);
}

export function heart(x: number, y: number, width: number, color: Color, rotation = 0): PathLayer {
  const frame = heartFrame(x, y, width);
  return { ...filled(frame, color, heartPath(frame)), rotation };
}

export function panel(frame: Rect, color: Color, radius: number): PathLayer {
  return filled(frame, color, rectanglePath(frame, radius));
}

export function dots(from: number, to: number, y: number, radius: number, color: Color): Layer[] {
  const gaps = Math.max(1, Math.round((to - from) / (radius * 6)));
  return repeated(gaps + 1, (index) => disc(from + ((to - from) * index) / gaps, y, radius, color));
}

/** Built up from faint sheets, since a captured view loses real shadows and blurs. */
export function shadow(frame: Rect, radius: number): Layer[] {
  const fallen = { ...frame, y: frame.y + 16 };
  return repeated(24, (step) => {
    const spread = step + step ** 3 / 260;
    return panel(inset(fallen, 12 - spread), withAlpha(PALETTE.ink, 0.008), radius + spread);
  });
}

export function markPath(frame: Rect): Path {
  return stretched(traced(MARK.path), MARK, frame);
}

/** With a shadow and a sheen. The path is in the whole card's coordinates. */
export function thread(color: Color, path: Path): Layer[] {
  const coat = (paint: Color, width: number, drop: number): Layer =>
    stroked({ ...WHOLE_CARD, y: drop }, paint, width, path);
  return [
    coat(withAlpha(PALETTE.black, 0.14), 10, 4),
    coat(color, 9, 0),
    coat(mixed(color, PALETTE.white, 0.22), 2.5, -1.5),
  ];
}

/** Decoration only. Its bars vary with the card's number. */
export function barcode(frame: Rect, number: string, color: Color): Layer[] {
  const count = Math.round(frame.width / 14);
  const pitch = frame.width / count;
  return repeated(count, (index) => {
    const weight = 1 + (((index * index * 7 + number.charCodeAt(index % number.length)) % 11) % 4);
    return filled(box(frame.x + index * pitch, frame.y, weight * 2.8, frame.height), color);
  });
}

import { withAlpha } from "../../color";
import type { Rect, Size } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, line, paragraph, stroked } from "../layers";
import { PALETTE } from "../palette";
import { pathOf } from "../path";
import type { Layer, Path } from "../scene";
import { QUARTER_CIRCLE } from "../shapes";
import { CENTRED, figure, heart, photo } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const INK = { color: PALETTE.ink };
const QUIET = { color: PALETTE.softInk };
const SPACED = { ...INK, tracking: 1.5 };
const HAIRLINE = withAlpha(PALETTE.ink, 0.16);

function archPath({ width: w, height: h }: Size): Path {
  const r = w / 2;
  const near = r * (1 - QUARTER_CIRCLE);
  return pathOf([
    ["M", 0, h],
    ["L", 0, r],
    ["C", 0, near, near, 0, r, 0],
    ["C", w - near, 0, w, near, w, r],
    ["L", w, h],
    ["Z"],
  ]);
}

function arch(canvas: Canvas, frame: Rect): Layer[] {
  const outline = archPath(frame);
  return [...photo(canvas, frame, outline), stroked(frame, HAIRLINE, 0.8, outline)];
}

/** Thin figures on bare paper, and the photo seen through an arch. */
export const minimal: WidgetStyle = {
  name: "Minimal",
  font: FONTS.thin,
  background: PALETTE.paper,
  small: (canvas) => [
    ...arch(canvas, box(100, 16, 54, 68)),
    heart(17, 19, 10, canvas.accent.deep),
    paragraph("{caption}", box(16, 40, 76, 46), { ...QUIET, size: 10, align: "left" }),
    figure(canvas, box(15, 100, 139, 34), INK),
    line("{phraseCaps}", box(16, 145, 138, 9), SPACED),
  ],
  medium: (canvas) => [
    ...arch(canvas, box(238, 18, 106, 134)),
    heart(22, 22, 10, canvas.accent.deep),
    line("{phraseCaps}", box(40, 20, 184, 10), SPACED),
    figure(canvas, box(20, 56, 202, 52), INK),
    filled(box(22, 130, 198, 0.6), HAIRLINE),
    line("{footnote}", box(22, 140, 198, 11), QUIET),
  ],
  large: (canvas) => [
    ...arch(canvas, box(107, 28, 150, 186)),
    figure(canvas, box(28, 238, 308, 52), { ...INK, ...CENTRED }),
    line("{phraseCaps}", box(28, 305, 308, 11), { ...SPACED, ...CENTRED }),
    ...[107, 195].map((x) => filled(box(x, 334, 62, 0.6), HAIRLINE)),
    heart(177, 330, 10, canvas.accent.deep),
    line("{footnote}", box(28, 347, 308, 12), { ...QUIET, ...CENTRED }),
  ],
  standBy: (canvas) => [
    ...arch(canvas, box(60, 6, 50, 62)),
    figure(canvas, box(4, 84, 162, 40), CENTRED),
    line("{phraseCaps}", box(8, 136, 154, 10), { ...SPACED, ...CENTRED, color: PALETTE.white }),
    line("{caption}", box(12, 152, 146, 10), { ...CENTRED, color: PALETTE.mist }),
  ],
  emblem: ({ x, y, width, height }) => {
    const frame = box(x + width * 0.13, y + height * 0.04, width * 0.74, height * 0.78);
    return [stroked(frame, PALETTE.white, 1, archPath(frame))];
  },
};

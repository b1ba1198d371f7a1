import { msg } from "@/locales";

import { withAlpha } from "../../color";
import type { Rect, Size } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, line, stack, stroked } from "../layers";
import { PALETTE } from "../palette";
import { pathOf } from "../path";
import type { Layer, Path } from "../scene";
import { QUARTER_CIRCLE } from "../shapes";
import { caption, CENTRED, count, figure, footnote, heart, photo, phraseInCapitals } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const INK = { color: PALETTE.ink };
const QUIET = { color: PALETTE.softInk };
const SPACED = { font: FONTS.sans, tracking: 1.5 };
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

function wideCount(canvas: Canvas): Layer[] {
  const phrase = phraseInCapitals(11, SPACED);
  if (!canvas.mayPhraseLead) return stack(box(22, 42, 200, 80), INK, count(canvas, 50), phrase);
  return [
    ...stack(box(40, 22, 184, 28), { ...INK, anchor: "top" }, phrase),
    figure(canvas, box(20, 58, 202, 50), INK),
  ];
}

/** Thin figures on bare paper, and the photo seen through an arch. */
export const minimal: WidgetStyle = {
  name: msg("Minimal|widget style"),
  font: FONTS.thin,
  background: PALETTE.paper,
  small: (canvas) => [
    ...arch(canvas, box(100, 16, 54, 68)),
    heart(17, 19, 10, canvas.accent.deep),
    ...stack(box(16, 35, 80, 52), QUIET, caption(10)),
    ...stack(
      box(16, 92, 138, 64),
      { ...INK, anchor: "bottom" },
      count(canvas, 36),
      phraseInCapitals(10, SPACED),
    ),
  ],
  medium: (canvas) => [
    ...arch(canvas, box(238, 18, 106, 134)),
    heart(22, 22, 10, canvas.accent.deep),
    ...wideCount(canvas),
    filled(box(22, 128, 198, 0.6), HAIRLINE),
    ...stack(box(22, 133, 198, 26), QUIET, footnote(11)),
  ],
  large: (canvas) => [
    ...arch(canvas, box(107, 28, 150, 186)),
    ...stack(
      box(28, 228, 308, 96),
      { ...INK, ...CENTRED },
      count(canvas, 52),
      phraseInCapitals(12, SPACED),
    ),
    ...[107, 195].map((x) => filled(box(x, 334, 62, 0.6), HAIRLINE)),
    heart(177, 330, 10, canvas.accent.deep),
    line("{footnote}", box(28, 347, 308, 12), { ...QUIET, ...CENTRED }),
  ],
  standBy: (canvas) => [
    ...arch(canvas, box(60, 6, 50, 62)),
    ...stack(
      box(6, 76, 158, 88),
      CENTRED,
      count(canvas, 40),
      phraseInCapitals(10, SPACED),
      caption(10, { color: PALETTE.mist }),
    ),
  ],
  emblem: ({ x, y, width, height }) => {
    const frame = box(x + width * 0.13, y + height * 0.04, width * 0.74, height * 0.78);
    return [stroked(frame, PALETTE.white, 1, archPath(frame))];
  },
};

import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, gradient, inset, line } from "../layers";
import { PALETTE } from "../palette";
import { pathOf, type Step } from "../path";
import type { Layer, Path } from "../scene";
import { circlePath } from "../shapes";
import { capitals, FAINT_WHITE, figure, photo, progress, strong } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const QUIET = { color: PALETTE.mist };
const RIGHT = { align: "right" } as const;
const GAUGE_STEPS = 30;

function dusk({ whole }: Canvas): Layer {
  return gradient(whole, [PALETTE.plum, PALETTE.night]);
}

function dial(canvas: Canvas, ring: Rect, width: number): Layer[] {
  const face = inset(ring, width * 1.2);
  return [
    ...photo(canvas, face, circlePath(face.width)),
    ...progress(ring, circlePath(ring.width), width, canvas.accent.light),
  ];
}

function square(canvas: Canvas, margin: number): Layer[] {
  const width = 170 - 2 * margin;
  const beside = (y: number, height: number): Rect => box(92, y, 78 - margin, height);
  return [
    ...dial(canvas, box(margin + 2, margin + 2, 82 - margin, 82 - margin), 4),
    figure(canvas, beside(25, 30), RIGHT, "{nextCount}"),
    line("{nextUnit}", beside(61, 11), { ...QUIET, ...RIGHT }),
    canvas.hasCaption
      ? strong("{caption}", box(margin, 101, width, 10), { color: canvas.accent.light })
      : capitals("NEXT UP", box(margin, 102, width, 9), { color: canvas.accent.light }),
    line("{next}", box(margin, 113, width, 21), { font: FONTS.serif }),
    line("{count} {phrase}", box(margin, 142, width, 11), QUIET),
  ];
}

/** Three quarters of a circle, open at the bottom. */
function gaugePath(diameter: number): Path {
  const radius = diameter / 2;
  return pathOf(
    Array.from({ length: GAUGE_STEPS + 1 }, (_, index): Step => {
      const angle = Math.PI * (0.75 + (1.5 * index) / GAUGE_STEPS);
      return [index ? "L" : "M", radius * (1 + Math.cos(angle)), radius * (1 + Math.sin(angle))];
    }),
  );
}

/** A ring around the photo that closes as the next milestone comes near. */
export const nextUp: WidgetStyle = {
  name: "Next up",
  font: FONTS.serif,
  background: PALETTE.night,
  small: (canvas) => [dusk(canvas), ...square(canvas, 16)],
  medium: (canvas) => [
    dusk(canvas),
    ...dial(canvas, box(22, 21, 128, 128), 6),
    capitals("NEXT UP", box(172, 19, 172, 10), { color: canvas.accent.light }),
    figure(canvas, box(172, 39, 172, 38), {}, "{nextCount}"),
    line("{nextLink} {next}", box(172, 85, 172, 18), {
      font: FONTS.serif,
      color: canvas.accent.light,
    }),
    filled(box(172, 117, 172, 0.6), FAINT_WHITE),
    strong("{count} {phrase}", box(172, 124, 172, 12)),
    line("{footnote}", box(172, 141, 172, 11), QUIET),
  ],
  large: (canvas) => [
    dusk(canvas),
    ...dial(canvas, box(74, 26, 216, 216), 8),
    capitals("NEXT UP", box(24, 256, 180, 11), { color: canvas.accent.light }),
    line("{next}", box(24, 270, 196, 29), { font: FONTS.serif }),
    line("{nextDate}", box(24, 307, 196, 13), QUIET),
    figure(canvas, box(230, 259, 110, 40), RIGHT, "{nextCount}"),
    line("{nextUnit}", box(230, 307, 110, 13), { ...QUIET, ...RIGHT }),
    filled(box(24, 336, 316, 0.6), FAINT_WHITE),
    strong("{count} {phrase}", box(24, 347, 150, 12)),
    line("{footnote}", box(184, 347, 156, 12), { ...QUIET, ...RIGHT }),
  ],
  standBy: (canvas) => square(canvas, 6),
  emblem: (frame) => {
    const gauge = inset(frame, frame.width * 0.05);
    return progress(gauge, gaugePath(gauge.width), Math.round(frame.width / 14), PALETTE.white);
  },
};

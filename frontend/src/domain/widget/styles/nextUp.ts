import { msg } from "@/locales";

import type { Rect } from "../../geometry";
import { NEXT_UP } from "../counter/wordings";
import { FONTS } from "../fonts";
import { box, filled, gradient, inset, stack, type Stacked } from "../layers";
import { PALETTE } from "../palette";
import { pathOf, type Step } from "../path";
import type { Layer, Path } from "../scene";
import { circlePath } from "../shapes";
import { count, FAINT_WHITE, footnote, photo, phraseInCapitals, progress } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const QUIET = { color: PALETTE.mist };
const RIGHT = { align: "right" } as const;
const UNDER_TOTAL = { ...QUIET, text: "{totalFootnote}" };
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

function daysLeft(canvas: Canvas, frame: Rect, digits: number, size: number): Layer[] {
  return stack(frame, RIGHT, count(canvas, digits, { text: "{nextCount}" }), {
    ...QUIET,
    text: "{nextUnit}",
    size,
  });
}

function heading({ accent, t }: Canvas, size: number, options?: Partial<Stacked>): Stacked {
  return phraseInCapitals(size, {
    text: t(NEXT_UP),
    color: accent.light,
    lesser: true,
    ...options,
  });
}

function title(size: number, options?: Partial<Stacked>): Stacked {
  return { text: "{next}", font: FONTS.serif, size, ...options };
}

function total(size: number, options?: Partial<Stacked>): Stacked {
  return { text: "{beforeTotal}{total}{afterTotal}", size, lesser: true, ...options };
}

function square(canvas: Canvas, margin: number): Layer[] {
  const width = 170 - 2 * margin;
  return [
    ...dial(canvas, box(margin + 2, margin + 2, 82 - margin, 82 - margin), 4),
    ...daysLeft(canvas, box(92, 21, 78 - margin, 58), 30, 11),
    ...stack(
      box(margin, 93, width, 78 - margin),
      { anchor: "bottom" },
      heading(canvas, 10, { text: "{nextHeading}" }),
      title(21),
      total(11, QUIET),
    ),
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

/** A ring around the photo that closes as the next occasion comes near. */
export const nextUp: WidgetStyle = {
  name: msg("Next up|widget style: the next occasion"),
  font: FONTS.serif,
  background: PALETTE.night,
  small: (canvas) => [dusk(canvas), ...square(canvas, 16)],
  medium: (canvas) => [
    dusk(canvas),
    ...dial(canvas, box(22, 21, 128, 128), 6),
    ...stack(
      box(172, 20, 172, 91),
      {},
      heading(canvas, 10),
      count(canvas, 40, { text: "{nextCount}" }),
      title(18, { text: "{nextPhrase}", color: canvas.accent.light }),
    ),
    filled(box(172, 117, 172, 0.6), FAINT_WHITE),
    ...stack(
      box(172, 122, 172, 37),
      {},
      total(12, { font: FONTS.sansBold }),
      footnote(11, UNDER_TOTAL),
    ),
  ],
  large: (canvas) => [
    dusk(canvas),
    ...dial(canvas, box(74, 26, 216, 216), 8),
    ...stack(
      box(24, 252, 196, 76),
      {},
      heading(canvas, 11),
      title(29),
      footnote(13, { ...QUIET, text: "{nextDate}" }),
    ),
    ...daysLeft(canvas, box(230, 252, 110, 76), 40, 13),
    filled(box(24, 336, 316, 0.6), FAINT_WHITE),
    ...stack(box(24, 342, 156, 26), {}, total(12, { font: FONTS.sansBold })),
    ...stack(box(190, 342, 150, 26), RIGHT, footnote(12, UNDER_TOTAL)),
  ],
  standBy: (canvas) => square(canvas, 6),
  emblem: (frame) => {
    const gauge = inset(frame, frame.width * 0.05);
    return progress(gauge, gaugePath(gauge.width), Math.round(frame.width / 14), PALETTE.white);
  },
};

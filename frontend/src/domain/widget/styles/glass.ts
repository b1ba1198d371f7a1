import { msg } from "@/locales";

import { withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, gradient, inset, stack, stroked } from "../layers";
import { PALETTE } from "../palette";
import { moved } from "../path";
import type { Layer } from "../scene";
import { rectanglePath, rulePath } from "../shapes";
import {
  caption,
  CENTRED,
  count,
  figure,
  footnote,
  heart,
  photoPanes,
  photoWithCard,
  phrase,
  progress,
  secondLine,
  SOFT_WHITE,
  unstacked,
} from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const QUIET = { color: SOFT_WHITE };

function sheen(pane: Rect, radius: number): Layer[] {
  const outline = rectanglePath(pane, radius);
  const light = [0.16, 0.02, 0.02, 0.05].map((alpha) => withAlpha(PALETTE.white, alpha));
  return [
    { ...gradient(pane, light), clip: outline },
    stroked(pane, withAlpha(PALETTE.white, 0.42), 0.8, outline),
  ];
}

/** The tint is dark enough for white text over a white photo. */
function frosted(canvas: Canvas, pane: Rect, radius: number, card: Rect): Layer[] {
  const outline = rectanglePath(pane, radius);
  return [
    ...photoWithCard(canvas, canvas.whole, card),
    ...photoPanes(unstacked(canvas), canvas.whole, { clip: moved(outline, pane), blurred: true }),
    filled(pane, withAlpha(PALETTE.night, 0.6), outline),
    ...sheen(pane, radius),
  ];
}

function square(canvas: Canvas, digits: number): Layer[] {
  return [
    ...frosted(canvas, box(9, 98, 152, 63), 16, box(104, 14, 54, 60)),
    ...stack(box(17, 105, 136, 51), CENTRED, count(canvas, digits), phrase(11), caption(10, QUIET)),
  ];
}

/** A pane of frosted glass that floats over the photo. */
export const glass: WidgetStyle = {
  name: msg("Glass|widget style: frosted glass"),
  font: FONTS.sansBold,
  background: PALETTE.night,
  small: (canvas) => square(canvas, 23),
  medium: (canvas) => [
    ...frosted(canvas, box(11, 109, 342, 50), 16, box(262, 16, 86, 80)),
    figure(canvas, box(25, 122, 130, 24), { align: "right" }),
    filled(box(167.6, 120, 0.8, 28), withAlpha(PALETTE.white, 0.42)),
    ...stack(box(180, 115, 164, 39), {}, phrase(13), footnote(11, QUIET)),
  ],
  large: (canvas) => [
    ...frosted(canvas, box(14, 240, 336, 128), 18, box(224, 24, 118, 136)),
    ...stack(box(32, 252, 270, 68), {}, count(canvas, 34), phrase(15)),
    heart(310, 257, 22, canvas.accent.light),
    ...progress(box(34, 329, 296, 0), rulePath(296), 4, PALETTE.white),
    ...stack(box(32, 336, 142, 26), QUIET, footnote(11)),
    ...stack(box(182, 336, 150, 26), { ...QUIET, align: "right" }, secondLine(11)),
  ],
  standBy: (canvas) => square(canvas, 25),
  emblem: (frame) => sheen(inset(frame, frame.width * 0.08), frame.width * 0.26),
};

import { withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, gradient, inset, line, stroked } from "../layers";
import { PALETTE } from "../palette";
import { moved } from "../path";
import type { Layer } from "../scene";
import { rectanglePath, rulePath } from "../shapes";
import { CENTRED, figure, heart, photo, photoPanes, progress, SOFT_WHITE, strong } from "./parts";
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
function frosted(canvas: Canvas, pane: Rect, radius: number): Layer[] {
  const outline = rectanglePath(pane, radius);
  return [
    ...photo(canvas, canvas.whole),
    ...photoPanes(canvas, canvas.whole, { clip: moved(outline, pane), blurred: true }),
    filled(pane, withAlpha(PALETTE.night, 0.6), outline),
    ...sheen(pane, radius),
  ];
}

function square(canvas: Canvas, digits: number): Layer[] {
  const bottom = canvas.hasCaption ? 138 : 151;
  const top = bottom - digits - 27;
  return [
    ...frosted(canvas, box(9, top, 152, 161 - top), 16),
    figure(canvas, box(19, top + 10, 132, digits), CENTRED),
    strong("{phrase}", box(19, bottom - 11, 132, 11), CENTRED),
    line("{caption}", box(17, 142, 136, 10), { ...CENTRED, ...QUIET }),
  ];
}

/** A pane of frosted glass that floats over the photo. */
export const glass: WidgetStyle = {
  name: "Glass",
  font: FONTS.sansBold,
  background: PALETTE.night,
  small: (canvas) => square(canvas, 21),
  medium: (canvas) => [
    ...frosted(canvas, box(11, 109, 342, 50), 16),
    figure(canvas, box(25, 122, 144, 24), { align: "right" }),
    filled(box(181.6, 120, 0.8, 28), withAlpha(PALETTE.white, 0.42)),
    strong("{phrase}", box(194, 118, 148, 13)),
    line("{footnote}", box(194, 136, 148, 11), QUIET),
  ],
  large: (canvas) => [
    ...frosted(canvas, box(14, 240, 336, 128), 18),
    figure(canvas, box(32, 259, 260, 34)),
    heart(310, 259, 22, canvas.accent.light),
    strong("{phrase}", box(32, 303, 300, 15)),
    ...progress(box(34, 332, 296, 0), rulePath(296), 4, PALETTE.white),
    line("{footnote}", box(32, 343, 150, 11), QUIET),
    line("{next} · {nextWhen}", box(190, 343, 142, 11), { ...QUIET, align: "right" }),
  ],
  standBy: (canvas) => square(canvas, 28),
  emblem: (frame) => sheen(inset(frame, frame.width * 0.08), frame.width * 0.26),
};

import { msg } from "@/locales";

import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, gradient, inset, stack, stroked } from "../layers";
import { PALETTE } from "../palette";
import { moved } from "../path";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import { caption, CENTRED, count, FAINT_WHITE, footnote, photo, phraseInCapitals } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const FOOTNOTE = { font: FONTS.sansBold };

/** The photo as a sun going off the poster's edge, with its rays as rings. */
function poster(canvas: Canvas, sun: Rect): Layer[] {
  const { deep } = canvas.accent;
  const { width, height } = canvas.whole;
  const top = Math.max(0, sun.y);
  const seen = box(sun.x, top, width - sun.x, height - top);
  const rays = [0.12, 0.26, 0.42].map((reach) => inset(sun, -sun.width * reach));
  return [
    gradient(canvas.whole, [deep, mixed(deep, PALETTE.plum, 0.12)], "diagonal"),
    ...rays.map((ray) => filled(ray, withAlpha(PALETTE.plum, 0.11), circlePath(ray.width))),
    ...photo(canvas, seen, moved(circlePath(sun.width), { x: 0, y: sun.y - top })),
  ];
}

function headline(canvas: Canvas, frame: Rect, phraseSize: number, digits: number): Layer[] {
  const texts = [phraseInCapitals(phraseSize), count(canvas, digits)];
  return stack(frame, { anchor: "top" }, ...(canvas.mayPhraseLead ? texts : texts.reverse()));
}

/** A poster: one flat colour, and a count as large as the widget allows. */
export const bold: WidgetStyle = {
  name: msg("Bold|widget style: a loud poster"),
  font: FONTS.poster,
  background: PALETTE.plum,
  small: (canvas) => [
    ...poster(canvas, box(92, 97, 90, 90)),
    ...headline(canvas, box(16, 20, 138, 76), 11, 52),
    ...stack(box(16, 104, 72, 54), FOOTNOTE, footnote(11)),
  ],
  medium: (canvas) => [
    ...poster(canvas, box(214, -15, 200, 200)),
    ...headline(canvas, box(20, 22, 186, 108), 13, 82),
    ...stack(box(20, 134, 190, 26), FOOTNOTE, footnote(12)),
  ],
  large: (canvas) => [
    ...poster(canvas, box(140, 180, 256, 256)),
    ...headline(canvas, box(24, 29, 316, 146), 17, 106),
    ...stack(box(24, 284, 106, 78), FOOTNOTE, footnote(16)),
  ],
  standBy: (canvas) => [
    ...photo(canvas, box(60, 2, 50, 50), circlePath(50)),
    ...stack(
      box(6, 58, 158, 106),
      CENTRED,
      count(canvas, 62, { color: canvas.accent.light }),
      phraseInCapitals(12),
      caption(10, { ...FOOTNOTE, color: PALETTE.mist }),
    ),
  ],
  emblem: (frame) => {
    const disc = inset(frame, 1);
    return [{ ...stroked(disc, PALETTE.white, 2, circlePath(disc.width)), fill: FAINT_WHITE }];
  },
};

import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, gradient, inset, paragraph, stroked } from "../layers";
import { PALETTE } from "../palette";
import { moved } from "../path";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import { capitals, CENTRED, FAINT_WHITE, figure, photo, strong } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const FOOTNOTE = { font: FONTS.sansBold, align: "left" } as const;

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

/** A poster: one flat colour, and a count as large as the widget allows. */
export const bold: WidgetStyle = {
  name: "Bold",
  font: FONTS.poster,
  background: PALETTE.plum,
  small: (canvas) => [
    ...poster(canvas, box(92, 97, 90, 90)),
    capitals("{phraseCaps}", box(16, 16, 138, 11)),
    figure(canvas, box(15, 35, 140, 50)),
    paragraph("{footnote}", box(16, 112, 70, 46), { ...FOOTNOTE, size: 11 }),
  ],
  medium: (canvas) => [
    ...poster(canvas, box(214, -15, 200, 200)),
    capitals("{phraseCaps}", box(20, 19, 190, 13)),
    figure(canvas, box(19, 44, 184, 80)),
    strong("{footnote}", box(20, 140, 190, 12)),
  ],
  large: (canvas) => [
    ...poster(canvas, box(140, 180, 256, 256)),
    capitals("{phraseCaps}", box(24, 24, 316, 17)),
    figure(canvas, box(22, 53, 320, 102)),
    paragraph("{footnote}", box(24, 284, 106, 78), { ...FOOTNOTE, size: 16 }),
  ],
  standBy: (canvas) => [
    ...photo(canvas, box(60, 2, 50, 50), circlePath(50)),
    figure(canvas, box(4, 62, 162, 62), { ...CENTRED, color: canvas.accent.light }),
    capitals("{phraseCaps}", box(8, 135, 154, 12), CENTRED),
    strong("{caption}", box(12, 153, 146, 10), { ...CENTRED, color: PALETTE.mist }),
  ],
  emblem: (frame) => {
    const disc = inset(frame, 1);
    return [{ ...stroked(disc, PALETTE.white, 2, circlePath(disc.width)), fill: FAINT_WHITE }];
  },
};

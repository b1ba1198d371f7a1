import { msg } from "@/locales";

import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, centreOf, filled, gradient, inset, line, stack, stroked, turned } from "../layers";
import { PALETTE } from "../palette";
import type { Layer } from "../scene";
import { rectanglePath } from "../shapes";
import { caption, CENTRED, count, dropShadow, footnote, photo, phrase, thread } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const INK = { ...CENTRED, color: PALETTE.ink };
const PEN = { ...INK, font: FONTS.hand };
const FAINT_PEN = { ...PEN, color: PALETTE.softInk };

function table({ whole, accent }: Canvas): Layer {
  return gradient(whole, [PALETTE.linen, mixed(PALETTE.linen, accent.shape, 0.26)], "diagonal");
}

/** An instant photo taped on top of another, with `writing` on its wide bottom border. */
function instantPhoto(
  canvas: Canvas,
  card: Rect,
  foot: number,
  tilt: number,
  writing: Layer[],
): Layer[] {
  const border = card.width * 0.055;
  const sheet = [...dropShadow(card), filled(card, PALETTE.paper, rectanglePath(card, 2))];
  const window = box(
    card.x + border,
    card.y + border,
    card.width - 2 * border,
    card.height - border - foot,
  );
  const tape = box(
    card.x + card.width * 0.35,
    card.y - border * 0.8,
    card.width * 0.3,
    border * 1.7,
  );
  const top = [
    ...sheet,
    ...photo(canvas, window),
    { ...filled(tape, withAlpha(canvas.accent.light, 0.78)), rotation: 2 },
    ...writing,
  ];
  return [...turned(sheet, 2 - tilt, centreOf(card)), ...turned(top, tilt, centreOf(card))];
}

function photoWithCount(canvas: Canvas, card: Rect): Layer[] {
  const [x, width, bottom] = [card.x + 5, card.width - 10, card.y + card.height];
  const words = [
    count(canvas, 21),
    phrase(16, { ...PEN, color: canvas.accent.deep }),
    caption(14, FAINT_PEN),
  ];
  return instantPhoto(canvas, card, 56, -3, stack(box(x, bottom - 53, width, 50), INK, ...words));
}

/** Instant photos on a table, written on by hand. */
export const polaroid: WidgetStyle = {
  name: msg("Polaroid|widget style"),
  font: FONTS.hand,
  background: PALETTE.linen,
  small: (canvas) => [table(canvas), ...photoWithCount(canvas, box(19, 12, 132, 147))],
  medium: (canvas) => [
    table(canvas),
    ...instantPhoto(canvas, box(24, 16, 126, 139), 25, -4, [
      line("{date}", box(31, 132, 112, 15), PEN),
    ]),
    ...stack(
      box(172, 20, 174, 83),
      { ...INK, anchor: "bottom" },
      count(canvas, 40),
      phrase(24, PEN),
    ),
    thread(box(196, 108, 126, 20), canvas.accent.deep),
    ...stack(box(172, 132, 174, 28), FAINT_PEN, caption(18)),
  ],
  large: (canvas) => [
    table(canvas),
    ...instantPhoto(
      canvas,
      box(38, 28, 288, 328),
      96,
      -3,
      stack(
        box(54, 266, 256, 84),
        INK,
        count(canvas, 28),
        phrase(22, { ...PEN, color: canvas.accent.deep }),
        footnote(17, FAINT_PEN),
      ),
    ),
  ],
  standBy: (canvas) => photoWithCount(canvas, box(16, 10, 138, 151)),
  emblem: (frame) => {
    const card = inset(frame, frame.width * 0.15);
    const foot = box(card.x, card.y + card.height * 0.92, card.width, card.height * 0.08);
    const outline = stroked(card, PALETTE.white, 2, rectanglePath(card, 1));
    return turned([outline, filled(foot, PALETTE.white)], -4, centreOf(card));
  },
};

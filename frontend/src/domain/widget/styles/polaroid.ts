import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, centreOf, filled, gradient, inset, line, stroked, turned } from "../layers";
import { PALETTE } from "../palette";
import type { Layer } from "../scene";
import { rectanglePath } from "../shapes";
import { CENTRED, dropShadow, figure, photo, thread } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const INK = { ...CENTRED, color: PALETTE.ink };
const PEN = { ...INK, font: FONTS.hand };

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
  const [x, width, bottom] = [card.x + 7, card.width - 14, card.y + card.height];
  return instantPhoto(canvas, card, 44, -3, [
    figure(
      canvas,
      box(x, bottom - 39, width, canvas.hasCaption ? 15 : 18),
      INK,
      canvas.hasCaption ? "{amount}" : "{count}",
    ),
    line(canvas.hasCaption ? "{caption}" : "{phrase}", box(x, bottom - 22, width, 15), {
      ...PEN,
      color: canvas.accent.deep,
    }),
  ]);
}

/** Instant photos on a table, written on by hand. */
export const polaroid: WidgetStyle = {
  name: "Polaroid",
  font: FONTS.hand,
  background: PALETTE.linen,
  small: (canvas) => [table(canvas), ...photoWithCount(canvas, box(22, 14, 126, 143))],
  medium: (canvas) => [
    table(canvas),
    ...instantPhoto(canvas, box(24, 16, 126, 139), 25, -4, [
      line("{date}", box(31, 132, 112, 15), PEN),
    ]),
    figure(canvas, box(176, 27, 162, 40), INK),
    line("{phrase}", box(172, 74, 174, 24), PEN),
    thread(box(196, canvas.hasCaption ? 106 : 114, 126, 22), canvas.accent.deep),
    line("{caption}", box(172, 133, 174, 18), { ...PEN, color: PALETTE.softInk }),
  ],
  large: (canvas) => [
    table(canvas),
    ...instantPhoto(canvas, box(38, 28, 288, 328), 96, -3, [
      figure(canvas, box(54, 272, 256, 28), INK),
      line("{phrase}", box(54, 305, 256, 22), { ...PEN, color: canvas.accent.deep }),
      line("{footnote}", box(54, 329, 256, 17), { ...PEN, color: PALETTE.softInk }),
    ]),
  ],
  standBy: (canvas) => photoWithCount(canvas, box(16, 10, 138, 151)),
  emblem: (frame) => {
    const card = inset(frame, frame.width * 0.15);
    const foot = box(card.x, card.y + card.height * 0.92, card.width, card.height * 0.08);
    const outline = stroked(card, PALETTE.white, 2, rectanglePath(card, 1));
    return turned([outline, filled(foot, PALETTE.white)], -4, centreOf(card));
  },
};

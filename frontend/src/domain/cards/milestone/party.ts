import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import { FONTS } from "../../widget/fonts";
import { box, centreOf, filled, gradient, stroked, turned } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { pathOf, type Step, stretched } from "../../widget/path";
import type { Color, Layer } from "../../widget/scene";
import { BUTTER, disc, MIDDLE, panel, repeated, thread, traced, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { centredColumn, signature, TITLE } from "../lettering";

interface Inks {
  ground: [Color, Color];
  text: Color;
  quiet: Color;
  accent: Color;
}

const PHOTO = box(220, 430, 640, 640);
const CENTRE = centreOf(PHOTO);
const FLAGS = 8;
const CONFETTI = 36;
const WORDS_END = 1740;

/** In a box of 100 by 300, with the string hanging from the knot. */
const BALLOON = {
  size: { width: 100, height: 300 },
  skin: traced(`M50 0 C80 0 100 24 100 54 C100 88 72 118 54 122 L59 131 L41 131 L46 122
    C28 118 0 88 0 54 C0 24 20 0 50 0 Z`),
  shine: traced("M17 50 C17 34 25 22 38 17"),
  string: traced("M50 131 C36 170 66 200 50 240 C42 262 46 282 54 300"),
};

export function partyCard(accent: Accent): CardDesign {
  return decorated(accent, {
    ground: [PALETTE.paper, mixed(PALETTE.linen, accent.shape, 0.16)],
    text: PALETTE.ink,
    quiet: PALETTE.softInk,
    accent: accent.gradient[0],
  });
}

export function midnightCard(accent: Accent): CardDesign {
  return decorated(accent, {
    ground: [mixed(PALETTE.plum, accent.gradient[1], 0.55), PALETTE.plum],
    text: PALETTE.paper,
    quiet: PALETTE.mist,
    accent: BUTTER,
  });
}

/** A round photo among balloons, under flags that hang from the thread. */
function decorated({ shape }: Accent, inks: Inks): CardDesign {
  const write = centredColumn(800, inks.text);
  const pale = mixed(shape, PALETTE.paper, 0.55);
  const colorOf = (index: number): Color => [shape, BUTTER, pale][index % 3] ?? shape;

  return {
    behind: [
      gradient(WHOLE_CARD, inks.ground),
      ...repeated(CONFETTI, (index) => confetti(index, colorOf(index))),
      ...repeated(FLAGS, (index) => flag(index, colorOf(index))),
      ...thread(shape, pathOf(repeated(57, threadStep))),
      ...balloon(150, 560, 190, -14, pale, inks.quiet),
      ...balloon(930, 520, 170, 12, BUTTER, inks.quiet),
      disc(CENTRE.x, CENTRE.y, PHOTO.width / 2 + 24, withAlpha(shape, 0.3)),
      disc(CENTRE.x, CENTRE.y, PHOTO.width / 2 + 16, PALETTE.white),
    ],
    photo: { frame: PHOTO, corners: { top: PHOTO.width / 2, bottom: PHOTO.width / 2 } },
    inFront: [
      ...balloon(170, 850, 140, -10, BUTTER, inks.quiet),
      ...balloon(900, 790, 180, 4, shape, inks.quiet),
      write("{title}", 1186, 52, TITLE),
      write("{number}", 1372, 176, { font: FONTS.serif }),
      write("{phrase}", 1518, 104, { font: FONTS.hand, color: inks.accent }),
      write("{span}", 1590, 30, { color: inks.quiet }),
      ...signature(1664, inks.quiet, shape),
    ],
  };
}

function threadHeight(x: number): number {
  return 210 - ((x - MIDDLE) / MIDDLE) ** 2 * 130;
}

function threadStep(index: number): Step {
  const x = (index - 1) * 20;
  return [index === 0 ? "M" : "L", x, threadHeight(x)];
}

function flag(index: number, color: Color): Layer {
  const left = 12 + index * 134;
  const right = left + 118;
  const [leftY, rightY] = [threadHeight(left), threadHeight(right)];
  const triangle = pathOf([
    ["M", left, leftY],
    ["L", right, rightY],
    ["L", (left + right) / 2 - (rightY - leftY), (leftY + rightY) / 2 + 130],
    ["Z"],
  ]);
  return filled(WHOLE_CARD, color, triangle);
}

/** Scattered down both edges and along the foot, clear of the words. */
function confetti(index: number, color: Color): Layer {
  const y = 1900 - (index / CONFETTI) ** 2.4 * 760;
  const fromEdge = 20 + ((index * index * 0.618) % 1) * (y > WORDS_END ? 480 : 90);
  const x = index % 2 === 0 ? fromEdge : WHOLE_CARD.width - fromEdge - 14;
  const piece = box(x, y - 50, 14, index % 4 === 0 ? 14 : 36);
  return { ...panel(piece, color, 7), rotation: (index * 67) % 180 };
}

function balloon(
  x: number,
  y: number,
  width: number,
  degrees: number,
  color: Color,
  stringColor: Color,
): Layer[] {
  const frame = box(x - width / 2, y - width / 2, width, width * 3);
  const { size, skin, shine, string } = BALLOON;
  const layers = [
    stroked(frame, withAlpha(stringColor, 0.6), 3, stretched(string, size, frame)),
    filled(frame, color, stretched(skin, size, frame)),
    stroked(frame, withAlpha(PALETTE.white, 0.55), width / 18, stretched(shine, size, frame)),
  ];
  return turned(layers, degrees, { x, y });
}

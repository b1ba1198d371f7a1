import { msg } from "@/locales";

import { mixed, withAlpha } from "../../color";
import { FONTS } from "../fonts";
import { box, gradient, stack, stroked } from "../layers";
import { PALETTE } from "../palette";
import type { Color, Layer } from "../scene";
import { heartPath } from "../shapes";
import {
  caption,
  CENTRED,
  count,
  FAINT_WHITE,
  footnote,
  heart as solidHeart,
  photo,
  phrase,
} from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

type Confetto = [x: number, y: number, width: number, rotation: number];

const INK = { ...CENTRED, color: PALETTE.ink };

function rose({ accent }: Canvas): { align: "center"; color: Color } {
  return { ...CENTRED, color: mixed(accent.deep, PALETTE.ink, 0.25) };
}

function blush({ whole, accent }: Canvas): Layer {
  return gradient(
    whole,
    [0.42, 0.14].map((amount) => mixed(PALETTE.paper, accent.light, amount)),
  );
}

function confetti({ accent }: Canvas, hearts: Confetto[]): Layer[] {
  return hearts.map(([x, y, width, rotation], index) => ({
    ...solidHeart(x, y, width, index % 2 === 0 ? accent.shape : PALETTE.white),
    rotation,
  }));
}

function locket(canvas: Canvas, x: number, y: number, width: number): Layer[] {
  const frame = box(x, y, width, width * 0.86);
  const outline = heartPath(frame);
  const rim = Math.round(2 + width / 36);
  return [
    stroked(frame, withAlpha(canvas.accent.shape, 0.2), rim * 2.4, outline),
    stroked(frame, PALETTE.white, rim, outline),
    ...photo(canvas, frame, outline),
  ];
}

/** A locket on blush, with small hearts drifting around it. */
export const heart: WidgetStyle = {
  name: msg("Heart|widget style"),
  font: FONTS.round,
  background: PALETTE.paper,
  small: (canvas) => [
    blush(canvas),
    ...confetti(canvas, [
      [17, 76, 13, -18],
      [11, 24, 10, -12],
      [146, 20, 9, 20],
      [139, 74, 15, 16],
    ]),
    ...locket(canvas, 34, 14, 102),
    ...stack(box(14, 109, 142, 52), INK, count(canvas, 24, rose(canvas)), phrase(11), caption(10)),
  ],
  medium: (canvas) => [
    blush(canvas),
    ...confetti(canvas, [
      [22, 122, 16, -18],
      [184, 16, 14, 14],
      [330, 18, 13, 18],
      [146, 126, 20, 16],
    ]),
    ...locket(canvas, 22, 22, 148),
    ...stack(
      box(186, 36, 160, 104),
      INK,
      count(canvas, 40, rose(canvas)),
      phrase(15),
      footnote(12),
    ),
  ],
  large: (canvas) => [
    blush(canvas),
    ...confetti(canvas, [
      [36, 186, 26, -18],
      [18, 28, 20, -14],
      [326, 26, 17, 20],
      [296, 184, 32, 16],
      [278, 234, 13, 24],
      [76, 228, 16, -8],
    ]),
    ...locket(canvas, 52, 28, 260),
    ...stack(box(24, 268, 316, 98), INK, count(canvas, 42, rose(canvas)), phrase(17), footnote(13)),
  ],
  standBy: (canvas) => [
    ...locket(canvas, 33, 8, 104),
    ...stack(
      box(6, 106, 158, 59),
      CENTRED,
      count(canvas, 26, { color: canvas.accent.light }),
      phrase(12),
      caption(10, { color: PALETTE.mist }),
    ),
  ],
  emblem: ({ x, y, width, height }) => {
    const frame = box(x + width * 0.05, y + height * 0.15, width * 0.9, height * 0.82);
    return [{ ...stroked(frame, PALETTE.white, 1.5, heartPath(frame)), fill: FAINT_WHITE }];
  },
};

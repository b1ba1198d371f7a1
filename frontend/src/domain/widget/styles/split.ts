import { msg } from "@/locales";

import { mixed } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, centreOf, filled, gradient, stack, stroked } from "../layers";
import { PALETTE } from "../palette";
import { pathOf, type Step } from "../path";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import {
  caption,
  CENTRED,
  count,
  FAINT_WHITE,
  footnote,
  heart,
  photo,
  phraseInCapitals,
  secondLine,
} from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const STITCH_PITCH = 12;
const CREAM = { ...CENTRED, color: PALETTE.linen };
const QUIET = { ...CENTRED, color: PALETTE.mist };

/** Slanted stitches along a line, which has no width or no height, with a button halfway. */
function seam({ accent }: Canvas, edge: Rect, button: number): Layer[] {
  const total = Math.round((edge.width + edge.height) / STITCH_PITCH);
  const stitches = Array.from({ length: total }, (_, index): Step[] => {
    const [x, y] = [(edge.width * (index + 0.5)) / total, (edge.height * (index + 0.5)) / total];
    return [
      ["M", x - 2.5, y + 2.5],
      ["L", x + 2.5, y - 2.5],
    ];
  });
  const { x, y } = centreOf(edge);
  return [
    stroked(edge, accent.light, 1.7, pathOf(stitches.flat())),
    filled(box(x - button / 2, y - button / 2, button, button), PALETTE.linen, circlePath(button)),
    heart(x - button * 0.27, y - button * 0.21, button * 0.54, accent.deep),
  ];
}

function cloth({ whole, accent }: Canvas): Layer {
  return gradient(whole, [
    mixed(PALETTE.night, accent.deep, 0.42),
    mixed(PALETTE.night, accent.deep, 0.2),
  ]);
}

function square(canvas: Canvas): Layer[] {
  return [
    ...photo(canvas, box(0, 0, 170, 92)),
    ...seam(canvas, box(0, 92, 170, 0), 18),
    ...stack(
      box(14, 107, 142, 54),
      CREAM,
      count(canvas, 26),
      phraseInCapitals(10),
      caption(10, QUIET),
    ),
  ];
}

/** Half photo and half count, sewn together with the thread. */
export const split: WidgetStyle = {
  name: msg("Split|widget style: half photo, half count"),
  font: FONTS.serif,
  background: PALETTE.night,
  small: (canvas) => [cloth(canvas), ...square(canvas)],
  medium: (canvas) => [
    cloth(canvas),
    ...photo(canvas, box(0, 0, 176, 170)),
    ...seam(canvas, box(176, 0, 0, 170), 22),
    ...stack(
      box(198, 20, 150, 88),
      { ...CREAM, anchor: "bottom" },
      count(canvas, 40),
      phraseInCapitals(11),
    ),
    filled(box(259, 117, 28, 1), FAINT_WHITE),
    ...stack(box(196, 128, 154, 28), { ...QUIET, anchor: "top" }, footnote(11)),
  ],
  large: (canvas) => [
    cloth(canvas),
    ...photo(canvas, box(0, 0, 364, 212)),
    ...seam(canvas, box(0, 212, 364, 0), 28),
    ...stack(box(24, 234, 316, 90), CREAM, count(canvas, 44), phraseInCapitals(13)),
    filled(box(24, 331, 316, 0.6), FAINT_WHITE),
    filled(box(182, 341, 0.6, 24), FAINT_WHITE),
    ...stack(box(22, 339, 152, 28), QUIET, footnote(12)),
    ...stack(box(190, 339, 152, 28), QUIET, secondLine(12)),
  ],
  standBy: square,
  emblem: (frame) => {
    const halves = gradient(frame, []);
    const stops = [
      { at: 0.57, color: FAINT_WHITE },
      { at: 0.58, color: "#FFFFFF59" },
    ];
    return [{ ...halves, stops, clip: circlePath(frame.width) }];
  },
};

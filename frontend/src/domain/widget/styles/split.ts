import { mixed } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, centreOf, filled, gradient, line, stroked } from "../layers";
import { PALETTE } from "../palette";
import { pathOf, type Step } from "../path";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import { capitals, CENTRED, FAINT_WHITE, figure, heart, photo } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const STITCH_PITCH = 12;
const CREAM = { ...CENTRED, color: PALETTE.linen };
const QUIET = { ...CENTRED, color: PALETTE.mist };

/** Slanted stitches along a line, which has no width or no height, with a button halfway. */
function seam({ accent }: Canvas, edge: Rect, button: number): Layer[] {
  const count = Math.round((edge.width + edge.height) / STITCH_PITCH);
  const stitches = Array.from({ length: count }, (_, index): Step[] => {
    const [x, y] = [(edge.width * (index + 0.5)) / count, (edge.height * (index + 0.5)) / count];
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
  const lift = canvas.hasCaption ? 12 : 0;
  return [
    ...photo(canvas, box(0, 0, 170, 96 - lift)),
    ...seam(canvas, box(0, 96 - lift, 170, 0), 18),
    figure(canvas, box(14, 114 - lift, 142, 25), CREAM),
    capitals("{phraseCaps}", box(16, 147 - lift, 138, 9), CREAM),
    line("{caption}", box(16, 148, 138, 10), QUIET),
  ];
}

/** Half photo and half count, sewn together with the thread. */
export const split: WidgetStyle = {
  name: "Split",
  font: FONTS.serif,
  background: PALETTE.night,
  small: (canvas) => [cloth(canvas), ...square(canvas)],
  medium: (canvas) => [
    cloth(canvas),
    ...photo(canvas, box(0, 0, 176, 170)),
    ...seam(canvas, box(176, 0, 0, 170), 22),
    figure(canvas, box(198, 42, 150, 40), CREAM),
    capitals("{phraseCaps}", box(198, 95, 150, 10), CREAM),
    filled(box(259, 117, 28, 1), FAINT_WHITE),
    line("{footnote}", box(196, 126, 154, 11), QUIET),
  ],
  large: (canvas) => [
    cloth(canvas),
    ...photo(canvas, box(0, 0, 364, 212)),
    ...seam(canvas, box(0, 212, 364, 0), 28),
    figure(canvas, box(24, 241, 316, 44), CREAM),
    capitals("{phraseCaps}", box(24, 302, 316, 12), CREAM),
    filled(box(24, 331, 316, 0.6), FAINT_WHITE),
    filled(box(182, 341, 0.6, 24), FAINT_WHITE),
    line("{footnote}", box(22, 345, 152, 12), QUIET),
    line("{next} · {nextWhen}", box(190, 345, 152, 12), QUIET),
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

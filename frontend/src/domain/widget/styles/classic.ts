import { FONTS } from "../fonts";
import { box, inset, line } from "../layers";
import { PALETTE } from "../palette";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import {
  CENTRED,
  figure,
  OVER_PHOTO,
  photo,
  progress,
  scrim,
  SOFT_WHITE,
  strong,
  thread,
} from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const QUIET = { ...OVER_PHOTO, color: SOFT_WHITE };

function square(canvas: Canvas, placing?: typeof CENTRED): Layer[] {
  const lift = canvas.hasCaption ? 14 : 0;
  return [
    ...photo(canvas, canvas.whole),
    scrim(canvas.whole, 54 - lift),
    figure(canvas, box(16, 104 - lift, 138, 29), { ...OVER_PHOTO, ...placing }),
    strong("{phrase}", box(16, 141 - lift, 138, 13), { ...OVER_PHOTO, ...placing }),
    line("{caption}", box(16, 144, 138, 11), { ...QUIET, ...placing }),
  ];
}

/** The photo from edge to edge, with the count rising out of its shadow. */
export const classic: WidgetStyle = {
  name: "Classic",
  font: FONTS.serif,
  background: PALETTE.night,
  small: (canvas) => square(canvas),
  medium: (canvas) => [
    ...photo(canvas, canvas.whole),
    scrim(canvas.whole, 44),
    figure(canvas, box(20, 92, 200, 36), OVER_PHOTO),
    strong("{phrase}", box(20, 139, 160, 14), OVER_PHOTO),
    { ...thread(box(264, 112, 80, 21), canvas.accent.light, 0.66), when: "photo" },
    line("{footnote}", box(188, 141, 156, 12), { ...QUIET, align: "right" }),
  ],
  large: (canvas) => [
    ...photo(canvas, canvas.whole),
    scrim(canvas.whole, 140),
    figure(canvas, box(24, 233, 316, 54), OVER_PHOTO),
    strong("{phrase}", box(24, 304, 244, 18), OVER_PHOTO),
    { ...thread(box(24, 308, 316, 32), canvas.accent.light, 0.87), when: "photo" },
    line("{footnote}", box(24, 349, 156, 12), QUIET),
    line("{next} · {nextWhen}", box(190, 349, 150, 12), { ...QUIET, align: "right" }),
  ],
  standBy: (canvas) => square(canvas, CENTRED),
  emblem: (frame) => {
    const ring = inset(frame, frame.width * 0.04);
    return progress(ring, circlePath(ring.width), Math.round(frame.width / 18), PALETTE.white);
  },
};

import { msg } from "@/locales";

import { FONTS } from "../fonts";
import { box, inset, stack } from "../layers";
import { PALETTE } from "../palette";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import {
  caption,
  CENTRED,
  count,
  footnote,
  OVER_PHOTO,
  photoWithCard,
  phrase,
  progress,
  scrim,
  secondLine,
  SOFT_WHITE,
  thread,
} from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const QUIET = { ...OVER_PHOTO, color: SOFT_WHITE };
const RISING = { ...OVER_PHOTO, anchor: "bottom" } as const;

function square(canvas: Canvas, placing?: typeof CENTRED): Layer[] {
  return [
    ...photoWithCard(canvas, canvas.whole, box(104, 14, 54, 60)),
    scrim(canvas.whole, 48),
    ...stack(
      box(16, 90, 138, 67),
      { ...RISING, ...placing },
      count(canvas, 29),
      phrase(13),
      caption(11, QUIET),
    ),
  ];
}

/** The photo from edge to edge, with the count rising out of its shadow. */
export const classic: WidgetStyle = {
  name: msg("Classic|widget style"),
  font: FONTS.serif,
  background: PALETTE.night,
  small: (canvas) => square(canvas),
  medium: (canvas) => [
    ...photoWithCard(canvas, canvas.whole, box(262, 14, 86, 78)),
    scrim(canvas.whole, 44),
    ...stack(box(20, 84, 190, 72), RISING, count(canvas, 36), phrase(14)),
    { ...thread(box(264, 106, 80, 21), canvas.accent.light, 0.66), when: "photo" },
    ...stack(box(218, 131, 126, 25), { ...QUIET, ...RISING, align: "right" }, footnote(12)),
  ],
  large: (canvas) => [
    ...photoWithCard(canvas, canvas.whole, box(224, 24, 118, 136)),
    scrim(canvas.whole, 140),
    ...stack(box(24, 220, 252, 106), RISING, count(canvas, 54), phrase(18)),
    { ...thread(box(24, 308, 316, 32), canvas.accent.light, 0.87), when: "photo" },
    ...stack(box(24, 344, 150, 26), QUIET, footnote(12)),
    ...stack(box(184, 344, 156, 26), { ...QUIET, align: "right" }, secondLine(12)),
  ],
  standBy: (canvas) => square(canvas, CENTRED),
  emblem: (frame) => {
    const ring = inset(frame, frame.width * 0.04);
    return progress(ring, circlePath(ring.width), Math.round(frame.width / 18), PALETTE.white);
  },
};

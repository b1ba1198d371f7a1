import { msg } from "@/locales";

import { withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, inset, line, stack, stroked } from "../layers";
import { PALETTE } from "../palette";
import type { Color, Layer } from "../scene";
import { rectanglePath } from "../shapes";
import {
  capitals,
  caption,
  CENTRED,
  count,
  heart,
  photo,
  photoWithCard,
  phrase,
  strong,
} from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";
import { SMALLEST_TEXT } from "../text/fitText";

const INK = { color: PALETTE.ink };
const QUIET = { color: PALETTE.softInk };
const HAIRLINE = withAlpha(PALETTE.ink, 0.14);

/** Today is the middle one of the slots `day0` to `day6`. */
const TODAY = 3;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The page's coloured head, hung on two rings. */
function monthBand({ accent }: Canvas, band: Rect, radius = 0): Layer[] {
  const { x, y, width, height } = band;
  const size = Math.max(SMALLEST_TEXT, height * 0.42);
  const rings = [0.1, 0.9].map((share) =>
    box(x + width * share - 2, y - height * 0.25, 4, height * 0.7),
  );
  return [
    filled(band, accent.deep, rectanglePath(band, radius)),
    ...rings.map((ring) => ({
      ...stroked(ring, HAIRLINE, 1, rectanglePath(ring, 2)),
      fill: PALETTE.paper,
    })),
    capitals(
      "{monthCaps}",
      box(x + width * 0.13, y + height / 2 - size * 0.65, width * 0.74, size),
      CENTRED,
    ),
  ];
}

/** The days around today, which sits on a heart. The frame's height is the font size. */
function days({ accent }: Canvas, row: Rect, shown: number[], color: Color): Layer[] {
  const size = row.height;
  const numbers = cells(row, shown).map(([day, cell]) =>
    strong(`{day${day}}`, cell, { ...CENTRED, color: day === TODAY ? PALETTE.white : color }),
  );
  return [
    heart(row.x + row.width / 2 - size * 1.15, row.y - size * 0.33, size * 2.3, accent.deep),
    ...numbers,
  ];
}

function weekdays(row: Rect): Layer[] {
  return cells(row, WEEK).map(([day, cell]) =>
    line(`{weekday${day}}`, cell, { ...CENTRED, ...QUIET }),
  );
}

function cells({ x, y, width, height }: Rect, shown: number[]): [day: number, cell: Rect][] {
  const pitch = width / shown.length;
  return shown.map((day, index) => [day, box(x + index * pitch, y, pitch, height)]);
}

/** A wall calendar: the photo above, and today marked with a heart. */
export const calendar: WidgetStyle = {
  name: msg("Calendar|widget style"),
  font: FONTS.serif,
  background: PALETTE.paper,
  small: (canvas) => [
    ...photoWithCard(canvas, box(0, 0, 170, 64), box(112, 8, 46, 48)),
    ...monthBand(canvas, box(0, 64, 170, 19)),
    ...stack(
      box(12, 88, 146, 47),
      { ...QUIET, ...CENTRED },
      count(canvas, 22, INK),
      phrase(11, { font: FONTS.sans }),
      caption(10),
    ),
    ...days(canvas, box(18, 141, 134, 10), WEEK.slice(1, -1), PALETTE.softInk),
  ],
  medium: (canvas) => [
    ...photo(canvas, box(0, 0, 148, 170)),
    ...monthBand(canvas, box(148, 0, 216, 28)),
    ...stack(
      box(164, 35, 184, 71),
      { ...INK, ...CENTRED },
      count(canvas, 30),
      phrase(12),
      caption(11, QUIET),
    ),
    filled(box(164, 111, 184, 0.6), HAIRLINE),
    ...weekdays(box(160, 117, 192, 10)),
    ...days(canvas, box(160, 135, 192, 11), WEEK, PALETTE.ink),
  ],
  large: (canvas) => [
    ...photoWithCard(canvas, box(0, 0, 364, 186), box(238, 26, 108, 128)),
    ...monthBand(canvas, box(0, 186, 364, 30)),
    ...stack(
      box(24, 224, 316, 77),
      { ...QUIET, ...CENTRED },
      count(canvas, 36, INK),
      phrase(14),
      caption(12),
    ),
    filled(box(24, 307, 316, 0.6), HAIRLINE),
    ...weekdays(box(16, 314, 332, 11)),
    ...days(canvas, box(16, 336, 332, 15), WEEK, PALETTE.ink),
  ],
  standBy: (canvas) => [
    ...photoWithCard(canvas, box(0, 0, 170, 62), box(114, 7, 46, 48)),
    ...monthBand(canvas, box(0, 62, 170, 20)),
    ...stack(
      box(6, 87, 158, 52),
      CENTRED,
      count(canvas, 26),
      phrase(11, { font: FONTS.sans }),
      caption(10, { color: PALETTE.mist }),
    ),
    ...days(canvas, box(10, 145, 150, 11), WEEK.slice(1, -1), PALETTE.mist),
  ],
  emblem: (frame) => {
    const page = inset(frame, frame.width * 0.14);
    const head = box(page.x, page.y, page.width, page.height * 0.15);
    const rings = [0.28, 0.72].map((share) =>
      box(page.x + page.width * share - 1, page.y - head.height * 0.6, 2, head.height),
    );
    return [
      stroked(page, PALETTE.white, 1.5, rectanglePath(page, 4)),
      ...[head, ...rings].map((part) => filled(part, PALETTE.white, rectanglePath(part, 2))),
    ];
  },
};

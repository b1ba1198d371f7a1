import { withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, filled, inset, line, stroked } from "../layers";
import { PALETTE } from "../palette";
import type { Color, Layer } from "../scene";
import { rectanglePath } from "../shapes";
import { capitals, CENTRED, figure, heart, photo, strong } from "./parts";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const INK = { color: PALETTE.ink };
const QUIET = { color: PALETTE.softInk };
const HAIRLINE = withAlpha(PALETTE.ink, 0.14);

/** Today is the middle one of the slots `day0` to `day6`. */
const TODAY = 3;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The page's coloured head, hung on two rings. */
function monthBand({ accent }: Canvas, band: Rect, radius = 0): Layer[] {
  const { x, y, width, height } = band;
  const size = height * 0.42;
  const rings = [0.13, 0.87].map((share) =>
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
      box(x + width * 0.18, y + height / 2 - size * 0.65, width * 0.64, size),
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
  name: "Calendar",
  font: FONTS.serif,
  background: PALETTE.paper,
  small: (canvas) => [
    ...photo(canvas, box(0, 0, 170, 68)),
    ...monthBand(canvas, box(0, 68, 170, 20)),
    figure(
      canvas,
      box(14, 96, 142, 20),
      { ...INK, ...CENTRED },
      canvas.hasCaption ? "{amount}" : "{count}",
    ),
    line(canvas.hasCaption ? "{caption}" : "{phrase}", box(14, 121, 142, 10), {
      ...QUIET,
      ...CENTRED,
    }),
    ...days(canvas, box(18, 141, 134, 10), WEEK.slice(1, -1), PALETTE.softInk),
  ],
  medium: (canvas) => [
    ...photo(canvas, box(0, 0, 148, 170)),
    ...monthBand(canvas, box(148, 0, 216, 28)),
    figure(canvas, box(164, canvas.hasCaption ? 39 : 46, 184, 30), { ...INK, ...CENTRED }),
    strong("{phrase}", box(164, canvas.hasCaption ? 75 : 83, 184, 12), { ...INK, ...CENTRED }),
    line("{caption}", box(164, 91, 184, 11), { ...QUIET, ...CENTRED }),
    filled(box(164, 111, 184, 0.6), HAIRLINE),
    ...weekdays(box(160, 118, 192, 9)),
    ...days(canvas, box(160, 135, 192, 11), WEEK, PALETTE.ink),
  ],
  large: (canvas) => [
    ...photo(canvas, box(0, 0, 364, 186)),
    ...monthBand(canvas, box(0, 186, 364, 30)),
    figure(canvas, box(24, 231, 316, 36), { ...INK, ...CENTRED }),
    strong(canvas.hasCaption ? "{phrase} · {caption}" : "{phrase}", box(24, 278, 316, 14), {
      ...QUIET,
      ...CENTRED,
    }),
    filled(box(24, 307, 316, 0.6), HAIRLINE),
    ...weekdays(box(16, 314, 332, 11)),
    ...days(canvas, box(16, 336, 332, 15), WEEK, PALETTE.ink),
  ],
  standBy: (canvas) => [
    ...photo(canvas, box(0, 0, 170, 62)),
    ...monthBand(canvas, box(0, 62, 170, 20)),
    figure(canvas, box(4, 91, 162, 26), CENTRED, canvas.hasCaption ? "{amount}" : "{count}"),
    line(canvas.hasCaption ? "{caption}" : "{phrase}", box(8, 123, 154, 11), CENTRED),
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

import { withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, centreOf, filled, gradient, inset, line, stroked, turned } from "../layers";
import { PALETTE } from "../palette";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import { capitals, CENTRED, FAINT_WHITE, figure, heart, photo } from "./parts";
import { perforatedPath, stripesPath, wavesPath } from "./postalShapes";
import type { Canvas, WidgetStyle } from "./WidgetStyle";

const AIRMAIL_BLUE = "#2F4B7C";
const INK = { color: PALETTE.ink };
const PEN = { font: FONTS.hand, color: AIRMAIL_BLUE };

function envelope({ whole, accent }: Canvas, edge: number): Layer[] {
  const stripes = [0, whole.height - edge].flatMap((y) =>
    [accent.deep, AIRMAIL_BLUE].map((color, index) => {
      const band = box((index - 1) * edge * 4, y, whole.width + edge * 4, edge);
      return filled(band, color, stripesPath(band, edge * 8));
    }),
  );
  return [gradient(whole, [PALETTE.kraft, "#D8C2A4"], "diagonal"), ...stripes];
}

/** `foot` is the height of the blank strip under the picture, where `printing` goes. */
function postage(canvas: Canvas, paper: Rect, foot: number, printing: Layer[]): Layer[] {
  const margin = 5 + paper.width * 0.04;
  const outline = perforatedPath(paper, margin * 1.15);
  const picture = inset({ ...paper, height: paper.height - foot }, margin);
  const layers = [
    filled({ ...paper, y: paper.y + 1.5 }, withAlpha(PALETTE.ink, 0.22), outline),
    filled(paper, PALETTE.paper, outline),
    ...photo(canvas, picture),
    ...printing,
  ];
  return turned(layers, 2, centreOf(paper));
}

function postmark(ring: Rect): Layer[] {
  const ink = withAlpha(AIRMAIL_BLUE, 0.8);
  const { x, y, width } = ring;
  const inner = inset(ring, width * 0.12);
  const waves = box(x + width * 1.08, y + width * 0.3, width * 1.1, width * 0.4);
  const mark = [
    stroked(ring, ink, 1.4, circlePath(width)),
    stroked(inner, ink, 0.7, circlePath(inner.width)),
    heart(x + width * 0.31, y + width * 0.35, width * 0.38, ink),
    stroked(waves, ink, 1.1, wavesPath(waves)),
  ];
  return turned(mark, -10, centreOf(ring));
}

function valuedStamp(canvas: Canvas, paper: Rect): Layer[] {
  const [x, width, bottom] = [paper.x + 10, paper.width - 20, paper.y + paper.height];
  const small = { ...CENTRED, color: canvas.accent.deep };
  return postage(canvas, paper, 41, [
    figure(
      canvas,
      box(x, bottom - 45, width, 20),
      { ...INK, ...CENTRED },
      canvas.hasCaption ? "{amount}" : "{count}",
    ),
    canvas.hasCaption
      ? line("{caption}", box(x, bottom - 22, width, 12), { ...PEN, ...CENTRED })
      : capitals("{phraseCaps}", box(x, bottom - 19, width, 8), small),
  ]);
}

/** Airmail: the photo is the stamp, and the count is its value. */
export const stamp: WidgetStyle = {
  name: "Stamp",
  font: FONTS.italic,
  background: PALETTE.kraft,
  small: (canvas) => [
    ...envelope(canvas, 6),
    ...valuedStamp(canvas, box(23, 15, 128, 140)),
    ...postmark(box(7, 76, 32, 32)),
  ],
  medium: (canvas) => [
    ...envelope(canvas, 7),
    ...postage(canvas, box(230, 19, 114, 132), 0, []),
    ...postmark(box(200, 102, 48, 48)),
    capitals("BY AIR MAIL", box(22, 24, 170, 9), { color: AIRMAIL_BLUE }),
    figure(canvas, box(21, 44, 186, 43), INK),
    line("{phrase}", box(22, 96, 168, 21), { ...PEN, ...INK }),
    line("{footnote}", box(22, 125, 168, 18), PEN),
    ...[122, 148].map((y) => filled(box(22, y, 168, 0.6), withAlpha(PALETTE.ink, 0.3))),
  ],
  large: (canvas) => [
    ...envelope(canvas, 10),
    ...postage(canvas, box(44, 28, 280, 302), 64, [
      figure(canvas, box(62, 259, 244, 33), { ...INK, ...CENTRED }),
      capitals("{phraseCaps}", box(62, 305, 244, 11), { ...CENTRED, color: canvas.accent.deep }),
    ]),
    ...postmark(box(14, 186, 70, 70)),
    line("{footnote}", box(24, 338, 316, 21), { ...PEN, ...CENTRED }),
  ],
  standBy: (canvas) => valuedStamp(canvas, box(13, 8, 144, 154)),
  emblem: (frame) => {
    const paper = inset(frame, frame.width * 0.14);
    const outline = perforatedPath(paper, paper.width / 6);
    return [{ ...stroked(paper, PALETTE.white, 1, outline), fill: FAINT_WHITE }];
  },
};

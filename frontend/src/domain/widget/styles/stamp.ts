import { msg } from "@/locales";

import { withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { box, centreOf, filled, gradient, inset, line, stack, stroked, turned } from "../layers";
import { PALETTE } from "../palette";
import type { Layer } from "../scene";
import { circlePath } from "../shapes";
import {
  capitals,
  caption,
  CENTRED,
  count,
  FAINT_WHITE,
  footnote,
  heart,
  photo,
  phrase,
  phraseInCapitals,
} from "./parts";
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

/** `foot` is the height of the blank strip under the picture, where `words` goes. */
function postage(canvas: Canvas, paper: Rect, foot: number, words: Layer[]): Layer[] {
  const margin = 5 + paper.width * 0.04;
  const outline = perforatedPath(paper, margin * 1.15);
  const picture = inset({ ...paper, height: paper.height - foot }, margin);
  const layers = [
    filled({ ...paper, y: paper.y + 1.5 }, withAlpha(PALETTE.ink, 0.22), outline),
    filled(paper, PALETTE.paper, outline),
    ...photo(canvas, picture),
    ...words,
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

function airmailLabel({ t }: Canvas, frame: Rect): Layer {
  return capitals(t("BY AIR MAIL|on an envelope, at most 18 letters"), frame, {
    color: AIRMAIL_BLUE,
  });
}

function valuedStamp(canvas: Canvas, paper: Rect): Layer[] {
  const [x, width, bottom] = [paper.x + 8, paper.width - 16, paper.y + paper.height];
  const words = [
    count(canvas, 22, INK),
    phraseInCapitals(10, { color: canvas.accent.deep }),
    caption(13, PEN),
  ];
  return postage(canvas, paper, 48, stack(box(x, bottom - 55, width, 48), CENTRED, ...words));
}

/** Airmail: the photo is the stamp, and the count is its value. */
export const stamp: WidgetStyle = {
  name: msg("Stamp|widget style: a postage stamp"),
  font: FONTS.italic,
  background: PALETTE.kraft,
  small: (canvas) => [
    ...envelope(canvas, 6),
    ...valuedStamp(canvas, box(20, 13, 134, 144)),
    ...postmark(box(5, 66, 32, 32)),
  ],
  medium: (canvas) => [
    ...envelope(canvas, 7),
    ...postage(canvas, box(230, 19, 114, 132), 0, []),
    ...postmark(box(200, 102, 48, 48)),
    airmailLabel(canvas, box(22, 21, 170, 10)),
    ...stack(
      box(22, 38, 174, 83),
      { ...INK, anchor: "bottom" },
      count(canvas, 43),
      phrase(21, { font: FONTS.hand }),
    ),
    ...stack(box(22, 125, 168, 26), { ...PEN, anchor: "bottom" }, footnote(18)),
    ...[123, 152].map((y) => filled(box(22, y, 168, 0.6), withAlpha(PALETTE.ink, 0.3))),
  ],
  large: (canvas) => [
    ...envelope(canvas, 10),
    ...postage(
      canvas,
      box(44, 28, 280, 302),
      64,
      stack(
        box(62, 255, 244, 63),
        CENTRED,
        count(canvas, 33, INK),
        phraseInCapitals(12, { color: canvas.accent.deep }),
      ),
    ),
    ...postmark(box(14, 180, 70, 70)),
    line("{footnote}", box(24, 338, 316, 21), { ...PEN, ...CENTRED }),
  ],
  standBy: (canvas) => valuedStamp(canvas, box(13, 8, 144, 154)),
  emblem: (frame) => {
    const paper = inset(frame, frame.width * 0.14);
    const outline = perforatedPath(paper, paper.width / 6);
    return [{ ...stroked(paper, PALETTE.white, 1, outline), fill: FAINT_WHITE }];
  },
};

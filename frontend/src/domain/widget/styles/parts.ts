import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../fonts";
import { imageFor, imageName } from "../images/widgetImage";
import {
  box,
  centreOf,
  filled,
  gradient,
  inset,
  line,
  type Stacked,
  stroked,
  type TextOptions,
  turned,
} from "../layers";
import { PALETTE } from "../palette";
import { moved, rounded } from "../path";
import type { Color, Layer, Path, PathLayer, PhotoLayer, Template, TextLayer } from "../scene";
import { heartPath, rectanglePath, threadPath } from "../shapes";
import type { Canvas, Choices } from "./WidgetStyle";
import { sizeForDigits } from "../text/measure";

export const OVER_PHOTO = { shadow: { color: withAlpha(PALETTE.night, 0.45), radius: 5 } };
export const SOFT_WHITE = withAlpha(PALETTE.white, 0.88);
export const FAINT_WHITE = withAlpha(PALETTE.white, 0.22);
export const CENTRED = { align: "center" } as const;

/** Eased, so that a scrim has no visible edge. */
const SCRIM_ALPHAS = [0, 0.1, 0.34, 0.56, 0.68, 0.76, 0.8];

/** The frame's height is that of the digits, so every font looks equally large. */
export function figure(
  { font }: Choices,
  frame: Rect,
  options?: TextOptions,
  text: Template = "{count}",
): TextLayer {
  return line(text, frame, { font, size: rounded(sizeForDigits(font, frame.height)), ...options });
}

export function strong(text: Template, frame: Rect, options?: TextOptions): TextLayer {
  return line(text, frame, { font: FONTS.sansBold, ...options });
}

export function capitals(text: Template, frame: Rect, options?: TextOptions): TextLayer {
  return strong(text, frame, { tracking: rounded(frame.height / 10), ...options });
}

/** The count in a stack, with digits up to `height` points tall. */
export function count({ font }: Choices, height: number, options?: Partial<Stacked>): Stacked {
  return {
    text: "{count}",
    font,
    size: rounded(sizeForDigits(font, height)),
    oneLine: true,
    ...options,
  };
}

/** What the count counts. It is never dropped, so a countdown can't pass for days together. */
export function phrase(size: number, options?: Partial<Stacked>): Stacked {
  return { text: "{phrase}", font: FONTS.sansBold, size, ...options };
}

export function phraseInCapitals(size: number, options?: Partial<Stacked>): Stacked {
  return phrase(size, { text: "{phraseCaps}", tracking: rounded(size / 10), ...options });
}

export function caption(size: number, options?: Partial<Stacked>): Stacked {
  return { text: "{caption}", size, lesser: true, ...options };
}

/** The caption, or else the date. */
export function footnote(size: number, options?: Partial<Stacked>): Stacked {
  return caption(size, { text: "{footnote}", ...options });
}

export function secondLine(size: number, options?: Partial<Stacked>): Stacked {
  return caption(size, { text: "{beforeSecond}{second}{afterSecond}", ...options });
}

export function heart(x: number, y: number, width: number, color: Color): PathLayer {
  const frame = box(x, y, width, width * 0.9);
  return filled(frame, color, heartPath(frame));
}

/** `knot` is how far along the heart sits, from 0 to 1. */
export function thread(frame: Rect, color: Color, knot = 0.5): PathLayer {
  const width = rounded(1 + frame.height / 30);
  return stroked(frame, color, width, threadPath(frame, frame.width * knot));
}

/** The way from the last milestone to the next, along any path. */
export function progress(frame: Rect, path: Path, width: number, color: Color): Layer[] {
  return [
    stroked(frame, FAINT_WHITE, width, path),
    { ...stroked(frame, color, width, path), progress: "progress" },
  ];
}

/** Darkens from `top` to the frame's bottom, enough for white text on a white photo. */
export function scrim(
  { x, y, width, height }: Rect,
  top: number,
  color: Color = PALETTE.night,
): Layer {
  const colors = SCRIM_ALPHAS.map((alpha) => withAlpha(color, alpha));
  return gradient(box(x, top, width, y + height - top), colors);
}

/** Stacked outlines, since Android's widgets can't blur. */
export function dropShadow(card: Rect): Layer[] {
  const frame = inset({ ...card, y: card.y + 2 }, 2);
  const color = withAlpha(PALETTE.ink, 0.03);
  return [3, 5, 7, 9, 12, 15].map((width) => stroked(frame, color, width, rectanglePath(frame)));
}

/** The day's photo or collage, over the gradient that shows when there is none. */
export function photo(canvas: Canvas, frame: Rect, clip?: Path): Layer[] {
  const { deep } = canvas.accent;
  const glow = [deep, mixed(deep, PALETTE.plum, 0.55), PALETTE.plum];
  const loop = Math.min(frame.width, frame.height) * 0.3;
  const margin = clip ? frame.width * 0.16 : 0;
  const bleeds = frame === canvas.whole;
  const top = frame.y + frame.height * (bleeds ? 0.3 : 0.44) - loop / 2;
  const motif = box(frame.x + margin + 1, top, frame.width - 2 * margin - 2, loop);
  const loose = thread(motif, withAlpha(PALETTE.white, 0.45), bleeds ? 0.7 : 0.5);
  return [
    { ...gradient(frame, glow, "diagonal"), clip },
    // The thread would show in the gap between a collage's photos.
    ...(canvas.collage === "none" ? [loose] : []),
    ...photoPanes(canvas, frame, { clip, blurred: false }),
  ];
}

/**
 * For a frame too low to halve, or whose lower half lies under words. There, a stacked collage's
 * second photo is a small card on top of the first.
 */
export function photoWithCard(canvas: Canvas, frame: Rect, card: Rect): Layer[] {
  if (canvas.collage !== "stacked") return photo(canvas, frame);
  const second = [
    ...dropShadow(card),
    filled(card, PALETTE.paper, rectanglePath(card, 3)),
    photoLayer(unstacked(canvas), "{secondPhoto}", inset(card, 1.5 + card.width / 40), false),
  ];
  return [...photo(unstacked(canvas), frame), ...turned(second, 5, centreOf(card))];
}

/** The canvas for `photoWithCard`'s two photos, neither of which is halved. */
export function unstacked(canvas: Canvas): Canvas {
  return canvas.collage === "stacked" ? { ...canvas, collage: "none", photoCover: 1.15 } : canvas;
}

export function photoPanes(
  canvas: Canvas,
  frame: Rect,
  { clip, blurred }: { clip?: Path; blurred: boolean },
): Layer[] {
  return panes(frame, canvas.collage).map((pane, index) => ({
    ...photoLayer(canvas, index === 0 ? "{photo}" : "{secondPhoto}", pane, blurred),
    clip: clip && moved(clip, { x: frame.x - pane.x, y: frame.y - pane.y }),
  }));
}

function photoLayer(
  { size, photoCover = 1 }: Canvas,
  key: Template,
  frame: Rect,
  blurred: boolean,
): PhotoLayer {
  return {
    kind: "photo",
    frame,
    image: imageName(key, imageFor(frame, size, photoCover, blurred)),
  };
}

function panes(frame: Rect, collage: string): Rect[] {
  const { x, y, width, height } = frame;
  const [across, down] = [width / 2 - 0.75, height / 2 - 0.75];
  if (collage === "side")
    return [x, x + width - across].map((left) => box(left, y, across, height));
  if (collage === "stacked") return [y, y + height - down].map((top) => box(x, top, width, down));
  return [frame];
}

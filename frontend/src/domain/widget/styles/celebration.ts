import type { Canvas } from "./WidgetStyle";
import { withAlpha } from "../../color";
import type { Point, Rect } from "../../geometry";
import { filled, inset, stroked } from "../layers";
import { PALETTE } from "../palette";
import { pathOf, type Step } from "../path";
import type { Layer } from "../scene";

const FLAGS_IN_SWAG = 6;
const FLAG_HEIGHT = 9.5;
const SWAG_WIDTH = 88;
/** One piece of confetti to this many square points. */
const CONFETTI_AREA = 620;
/** Stepping across and down by these shares scatters points evenly, with no pattern to see. */
const SCATTER = { x: 0.754_877, y: 0.569_84 };

/** Bunting and confetti over any style, on the day of an occasion. They keep clear of its text. */
export function celebration({ whole, accent, size }: Canvas, layers: readonly Layer[]): Layer[] {
  const scale = size === "large" ? 1.4 : 1;
  const colors = [PALETTE.gold, accent.light, PALETTE.mint];
  const texts = layers
    .filter(({ kind }) => kind === "text")
    .map(({ frame }) => inset(frame, -5 * scale));
  // Where text runs along the top edge, the bunting hangs only across the backmost layer: the photo.
  const isTopTaken = texts.some(({ y }) => y < FLAG_HEIGHT);
  const span = (isTopTaken && layers[0]?.frame) || whole;
  const { string, flags } = bunting(span.width, scale);
  const pieces = [...flags, ...confetti(whole, texts, scale)];
  // The outline shows a piece against a ground of its own colour.
  const stroke = { color: withAlpha(PALETTE.ink, 0.25), width: 0.4 };
  const inEachColor = colors.map((color, turn) => {
    const path = pathOf(pieces.filter((_, index) => index % colors.length === turn).flat());
    return { ...filled(whole, color, path), stroke };
  });
  return [...inEachColor, stroked(whole, PALETTE.gold, scale, pathOf(string))].map((layer) => ({
    ...layer,
    when: "celebrating",
  }));
}

function bunting(width: number, scale: number): { string: Step[]; flags: Step[][] } {
  const count = Math.round(width / (SWAG_WIDTH * scale)) * FLAGS_IN_SWAG;
  const at = (flag: number, drop = 0): [number, number] => [
    (width * flag) / count,
    (1 + 5 * Math.abs(Math.sin((Math.PI * flag) / FLAGS_IN_SWAG)) + drop) * scale,
  ];
  return {
    string: Array.from({ length: count + 1 }, (_, flag) => [flag === 0 ? "M" : "L", ...at(flag)]),
    flags: Array.from({ length: count }, (_, flag) => [
      ["M", ...at(flag + 0.12)],
      ["L", ...at(flag + 0.88)],
      ["L", ...at(flag + 0.5, FLAG_HEIGHT)],
      ["Z"],
    ]),
  };
}

/** It falls around the edges, and leaves the middle of the photo to the couple's faces. */
function confetti({ width, height }: Rect, avoided: readonly Rect[], scale: number): Step[][] {
  const count = (width * height) / (CONFETTI_AREA * scale ** 2);
  return Array.from({ length: count }, (_, index) => ({
    x: (index * SCATTER.x) % 1,
    y: (index * SCATTER.y) % 1,
  }))
    .filter(({ x, y }) => Math.hypot(x - 0.5, y - 0.6) > 0.4 && y * height > 20 * scale && y < 0.8)
    .map(({ x, y }) => ({ x: x * width, y: y * height }))
    .filter((point) => !avoided.some((frame) => contains(frame, point)))
    .map(({ x, y }, index) => {
      const corner = (angle: number): [number, number] => [
        x + 2.8 * scale * Math.cos(index * 2.4 + angle),
        y + 2.8 * scale * Math.sin(index * 2.4 + angle),
      ];
      return [
        ["M", ...corner(0)],
        ["L", ...corner(1)],
        ["L", ...corner(Math.PI)],
        ["L", ...corner(Math.PI + 1)],
        ["Z"],
      ];
    });
}

function contains({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

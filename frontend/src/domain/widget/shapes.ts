import type { Size } from "../geometry";
import { pathOf, stretched } from "./path";
import type { Path } from "./scene";

/** How far a control point sits from its end, in radii, for a curve to pass as a quarter circle. */
export const QUARTER_CIRCLE = 0.5523;

const HEART_BOX = { width: 100, height: 90 };
const HEART = pathOf([
  ["M", 50, 90],
  ["C", 43, 84, 0, 60, 0, 28],
  ["C", 0, 12, 12, 0, 28, 0],
  ["C", 37, 0, 45, 4, 50, 12],
  ["C", 55, 4, 63, 0, 72, 0],
  ["C", 88, 0, 100, 12, 100, 28],
  ["C", 100, 60, 57, 84, 50, 90],
  ["Z"],
]);

export function heartPath(size: Size): Path {
  return stretched(HEART, HEART_BOX, size);
}

export function rectanglePath({ width: w, height: h }: Size, radius = 0): Path {
  if (radius === 0) return pathOf([["M", 0, 0], ["L", w, 0], ["L", w, h], ["L", 0, h], ["Z"]]);
  const r = Math.min(radius, w / 2, h / 2);
  const c = r * (1 - QUARTER_CIRCLE);
  return pathOf([
    ["M", r, 0],
    ["L", w - r, 0],
    ["C", w - c, 0, w, c, w, r],
    ["L", w, h - r],
    ["C", w, h - c, w - c, h, w - r, h],
    ["L", r, h],
    ["C", c, h, 0, h - c, 0, h - r],
    ["L", 0, r],
    ["C", 0, c, c, 0, r, 0],
    ["Z"],
  ]);
}

/** Clockwise from the top, so that it can show progress. */
export function circlePath(diameter: number): Path {
  const [d, r] = [diameter, diameter / 2];
  const [near, far] = [r * (1 - QUARTER_CIRCLE), r * (1 + QUARTER_CIRCLE)];
  return pathOf([
    ["M", r, 0],
    ["C", far, 0, d, near, d, r],
    ["C", d, far, far, d, r, d],
    ["C", near, d, 0, far, 0, r],
    ["C", 0, near, near, 0, r, 0],
  ]);
}

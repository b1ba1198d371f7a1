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

/** The red thread: it runs across the frame and loops into a heart at `knot` points from the left. */
export function threadPath({ width: w, height: h }: Size, knot: number): Path {
  const x = (heights: number): number => knot + heights * h;
  return pathOf([
    ["M", 0, 0.9 * h],
    ["C", knot * 0.4, 0.72 * h, x(-0.62), 1.2 * h, knot, 0.82 * h],
    ["C", x(0.3), 0.63 * h, x(0.52), 0.42 * h, x(0.46), 0.2 * h],
    ["C", x(0.4), -0.04 * h, x(0.06), -0.02 * h, x(0.01), 0.27 * h],
    ["C", x(-0.06), 0.02 * h, x(-0.38), 0.01 * h, x(-0.43), 0.23 * h],
    ["C", x(-0.48), 0.44 * h, x(-0.3), 0.63 * h, knot, 0.82 * h],
    ["C", x(0.62), 1.2 * h, knot + (w - knot) * 0.6, 0.7 * h, w, 0.86 * h],
  ]);
}

export function rulePath(length: number): Path {
  return pathOf([
    ["M", 0, 0],
    ["L", length, 0],
  ]);
}

import type { Point, Size } from "../geometry";
import type { Layer, Path } from "./scene";

export type Step =
  | ["M" | "L", x: number, y: number]
  | ["C", x1: number, y1: number, x2: number, y2: number, x: number, y: number]
  | ["Z"];

const NUMBERS_TAKEN: Record<string, number> = { M: 2, L: 2, C: 6 };
const CURVE_SAMPLES = 16;

/** Hundredths of a point are finer than any screen, and keep the files short. */
export function rounded(value: number): number {
  return Math.round(value * 100) / 100 + 0;
}

export function pathOf(steps: readonly Step[]): Path {
  return {
    steps: steps.map(([letter]) => letter).join(""),
    numbers: steps.flatMap(([, ...numbers]) => numbers.map(rounded)),
  };
}

/** Stretches a path that was drawn in one box to fill another. */
export function stretched(path: Path, from: Size, to: Size): Path {
  const scaled = (value: number, index: number): number =>
    rounded(value * (index % 2 === 0 ? to.width / from.width : to.height / from.height));
  return { steps: path.steps, numbers: path.numbers.map(scaled) };
}

export function moved(path: Path, by: Point): Path {
  const shifted = (value: number, index: number): number =>
    rounded(value + (index % 2 === 0 ? by.x : by.y));
  return { steps: path.steps, numbers: path.numbers.map(shifted) };
}

export function svgPath(path: Path): string {
  return stepsOf(path)
    .map((step) => step.join(" "))
    .join(" ");
}

/** The SVG transform that puts the origin at the top left of a layer's frame. */
export function svgPlacement({ frame, rotation = 0 }: Layer): string {
  const { x, y, width, height } = frame;
  return `translate(${x} ${y}) rotate(${rotation} ${width / 2} ${height / 2})`;
}

/** SVG draws the first part of an open path as one dash, which is measured in points. */
export function progressDash(path: Path, share: number): [dash: number, gap: number] {
  const length = pathLength(path);
  return [length * share, length * 2];
}

function pathLength(path: Path): number {
  let pen: Point = { x: 0, y: 0 };
  let length = 0;
  for (const step of stepsOf(path)) {
    for (const point of pointsAlong(pen, step)) {
      if (step[0] !== "M") length += Math.hypot(point.x - pen.x, point.y - pen.y);
      pen = point;
    }
  }
  return length;
}

function stepsOf({ steps, numbers }: Path): Step[] {
  let end = 0;
  return [...steps].map((letter) => {
    const start = end;
    end += NUMBERS_TAKEN[letter] ?? 0;
    return [letter, ...numbers.slice(start, end)] as Step;
  });
}

function pointsAlong(from: Point, step: Step): Point[] {
  if (step[0] === "Z") return [];
  if (step[0] !== "C") return [{ x: step[1], y: step[2] }];
  const [, x1, y1, x2, y2, x, y] = step;
  return Array.from({ length: CURVE_SAMPLES }, (_, index) => {
    const t = (index + 1) / CURVE_SAMPLES;
    return { x: cubic(t, from.x, x1, x2, x), y: cubic(t, from.y, y1, y2, y) };
  });
}

function cubic(t: number, a: number, b: number, c: number, d: number): number {
  return (1 - t) ** 3 * a + 3 * (1 - t) ** 2 * t * b + 3 * (1 - t) * t ** 2 * c + t ** 3 * d;
}

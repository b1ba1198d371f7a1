import type { Bytes } from "../bytes";
import { clamp } from "../clamp";
import { DamagedData, type Format, unpack } from "../envelope";
import type { Point, Size } from "../geometry";
import { isPlainObject } from "../records/shape";

export const INKS = {
  red: "#F2545F",
  orange: "#FF9F5A",
  yellow: "#FFD166",
  green: "#5FD99B",
  blue: "#6DB8FF",
  violet: "#B69BFA",
  pink: "#FF9CC8",
  white: "#FFF7F0",
} as const;

/** Lengths are in thousandths of the canvas's width, so a drawing is the same on any phone. */
export const CANVAS_WIDTH = 1000;
export const NIBS = { fine: 9, medium: 20, bold: 44 } as const;

export type Ink = keyof typeof INKS;
export type Nib = keyof typeof NIBS;

export interface Pen {
  ink: Ink;
  nib: Nib;
}

export interface Stroke extends Pen {
  points: [x: number, y: number][];
}

export interface Drawing {
  size: Size;
  strokes: Stroke[];
}

const MAX_STROKES = 400;
const MAX_POINTS = 8000;
const MAX_COORDINATE = 9999;
/** Closer points add only the finger's tremble. */
const LEAST_STEP = 7;
const MARGIN = 70;
/** Keeps a single dot from being blown up to fill a widget. */
const LEAST_SIDE = 480;

/** How many more points a drawing can take. */
export function inkLeft(strokes: readonly Stroke[]): number {
  return strokes.length >= MAX_STROKES ? 0 : MAX_POINTS - pointCount(strokes);
}

/** The same stroke if the finger has hardly moved. */
export function extended(stroke: Stroke, to: Point, canvas: Size): Stroke {
  const x = Math.round(clamp(to.x, 0, canvas.width));
  const y = Math.round(clamp(to.y, 0, canvas.height));
  const last = stroke.points.at(-1);
  if (last && Math.hypot(x - last[0], y - last[1]) < LEAST_STEP) return stroke;
  return { ...stroke, points: [...stroke.points, [x, y]] };
}

/** Cuts the empty canvas away, so that the drawing is as large as it can be wherever it shows. */
export function trimmed(strokes: readonly Stroke[]): Drawing {
  const all = strokes.flatMap(({ points }) => points);
  const across = span(all.map(([x]) => x));
  const down = span(all.map(([, y]) => y));
  return {
    size: { width: across.length, height: down.length },
    strokes: strokes.map((stroke) => ({
      ...stroke,
      points: stroke.points.map(([x, y]) => [x - across.start, y - down.start]),
    })),
  };
}

/** The drawing as it stood when this share of its points, from 0 to 1, had been drawn. */
export function drawnSoFar(strokes: readonly Stroke[], share: number): Stroke[] {
  let left = Math.ceil(pointCount(strokes) * share);
  return strokes.flatMap((stroke) => {
    const taken = Math.min(left, stroke.points.length);
    left -= taken;
    if (taken === stroke.points.length) return stroke;
    return taken > 0 ? { ...stroke, points: stroke.points.slice(0, taken) } : [];
  });
}

export function pointCount(strokes: readonly Stroke[]): number {
  return strokes.reduce((count, { points }) => count + points.length, 0);
}

export const STROKES: Format<Stroke[]> = { version: 1, isValid: areStrokes };

/** Null for anything that is not a drawing. */
export function strokesFromBytes(bytes: Bytes): Stroke[] | null {
  try {
    return unpack(bytes, STROKES);
  } catch (error) {
    if (error instanceof DamagedData) return null;
    throw error;
  }
}

export function areStrokes(value: unknown): value is Stroke[] {
  if (!Array.isArray(value) || value.length > MAX_STROKES) return false;
  return value.every(isStroke) && pointCount(value) <= MAX_POINTS;
}

function isStroke(value: unknown): value is Stroke {
  return (
    isPlainObject(value) &&
    Object.keys(INKS).some((ink) => ink === value.ink) &&
    Object.keys(NIBS).some((nib) => nib === value.nib) &&
    Array.isArray(value.points) &&
    value.points.length > 0 &&
    value.points.every(isPoint)
  );
}

function isPoint(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) return false;
  return value.every((n) => Number.isInteger(n) && n >= 0 && n <= MAX_COORDINATE);
}

function span(values: number[]): { start: number; length: number } {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const length = Math.max(LEAST_SIDE, highest - lowest + 2 * MARGIN);
  return { start: Math.round((lowest + highest - length) / 2), length };
}

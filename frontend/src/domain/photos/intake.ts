import type { Point, Size } from "../geometry";

/** Enough to fill a story card, and small enough to sync twenty. */
const LONGEST_SIDE = 2048;

export const PHOTO_QUALITY = 0.85;

/** Faces are most often a little above the middle. */
export const DEFAULT_FOCUS: Point = { x: 0.5, y: 0.4 };

export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

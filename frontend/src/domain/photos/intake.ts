import { type Point, scaledDown, scaleForArea, type Size } from "../geometry";

/** Enough to fill a story card, and small enough to sync twenty. */
const USUAL_PIXELS = 2048 * 1536;
/** A widget shows a square of a panorama or a long screenshot, and the large one needs this side. */
const SHARP_SIDE = 1000;
/** Less than a camera's own photo, which any phone can decode. */
const MOST_PIXELS = 10_000_000;
/** The most that a record or a note may state. */
const LONGEST_SIDE = 16_384;

export const PHOTO_QUALITY = 0.85;

/** Faces are most often a little above the middle. */
export const DEFAULT_FOCUS: Point = { x: 0.5, y: 0.4 };

export function storedSize(size: Size): Size {
  const sides = [size.width, size.height];
  const wanted = Math.max(scaleForArea(size, USUAL_PIXELS), SHARP_SIDE / Math.min(...sides));
  const allowed = Math.min(scaleForArea(size, MOST_PIXELS), LONGEST_SIDE / Math.max(...sides));
  return scaledDown(size, Math.min(wanted, allowed));
}

import { clamp } from "../clamp";
import type { Point, Rect, Size } from "../geometry";

/** The largest part of an image that has the frame's shape, as centred on the focus as it can be. */
export function cropAround(image: Size, focus: Point, frame: Size): Rect {
  const scale = Math.min(image.width / frame.width, image.height / frame.height);
  const width = Math.max(1, Math.round(frame.width * scale));
  const height = Math.max(1, Math.round(frame.height * scale));
  return {
    x: startOfSpan(image.width, width, focus.x),
    y: startOfSpan(image.height, height, focus.y),
    width,
    height,
  };
}

function startOfSpan(whole: number, span: number, focus: number): number {
  return Math.round(clamp(whole * focus - span / 2, 0, whole - span));
}

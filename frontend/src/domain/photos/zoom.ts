import { clamp } from "../clamp";
import type { Point, Size } from "../geometry";

/** Scales a picture about its centre, and then moves it. All points count from the stage's centre. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  stage: Size;
  /** Before any zoom. */
  picture: Size;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** The largest size of this shape that fits on the stage. */
export function fitInside({ width, height }: Size, stage: Size): Size {
  const scale = Math.min(stage.width / width, stage.height / height);
  return { width: width * scale, height: height * scale };
}

/** Keeps under one or two fingers whatever was under them before they moved. */
export function followFingers(
  zoom: Zoom,
  before: readonly Point[],
  after: readonly Point[],
  layout: ZoomLayout,
): Zoom {
  if (before.length !== after.length || after.length === 0) return zoom;
  const growth = spread(before) > 0 ? spread(after) / spread(before) : 1;
  return zoomTo(zoom, zoom.scale * growth, middle(before), middle(after), layout);
}

export function toggleZoom(zoom: Zoom, at: Point, layout: ZoomLayout): Zoom {
  return zoom.scale > 1 ? NO_ZOOM : zoomTo(zoom, DOUBLE_TAP_SCALE, at, at, layout);
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** A side that overflows the stage can't be pulled off its edge, and one that fits stays centred. */
function zoomTo(zoom: Zoom, wanted: number, from: Point, to: Point, layout: ZoomLayout): Zoom {
  const scale = clamp(wanted, 1, MAX_SCALE);
  const shift = (axis: keyof Point, side: keyof Size): number => {
    const slack = (layout.picture[side] * scale - layout.stage[side]) / 2;
    const moved = to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale;
    return slack > 0 ? clamp(moved, -slack, slack) : 0;
  };
  return { scale, x: shift("x", "width"), y: shift("y", "height") };
}

function spread([first, second]: readonly Point[]): number {
  return first && second ? distance(first, second) : 0;
}

function middle(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean("x"), y: mean("y") };
}

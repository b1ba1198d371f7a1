export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** In whole pixels, and never larger than it was. */
export function scaledDown({ width, height }: Size, scale: number): Size {
  const scaled = (side: number): number => Math.max(1, Math.round(side * Math.min(1, scale)));
  return { width: scaled(width), height: scaled(height) };
}

/** The scale at which a size covers this many pixels. */
export function scaleForArea({ width, height }: Size, pixels: number): number {
  return Math.sqrt(pixels / (width * height));
}

import { sha256 } from "@noble/hashes/sha2.js";
import { hex } from "@scure/base";

import { jsonToBytes } from "../bytes";
import type { Size } from "../geometry";
import { WIDGET_FOLDERS } from "./container";
import { type PhotoSize, type Template, WIDGET_SIZES } from "./scene";
import type { Photo } from "../records/model";

/** One of the couple's photos under one filter. Its prints are the files that widgets draw. */
export interface Negative {
  photo: Photo;
  filter: string;
  /** Starts each print's name, and changes whenever the prints would. */
  key: string;
}

/** What one photo layer needs from a negative. It ends the print's name. */
export interface Cut {
  pixels: Size;
  blurred: boolean;
}

/** The most pixels of photo in one widget. An iPhone blanks a widget whose images are much larger. */
export const PIXEL_BUDGETS: Record<PhotoSize, number> = {
  small: 270_000,
  medium: 500_000,
  large: 900_000,
  standBy: 270_000,
};

/** In pixels to a point. */
const BLURRED_DENSITY = 0.5;

export function negativeOf(photo: Photo, filter: string): Negative {
  const hash = sha256(jsonToBytes([photo.id, photo.focus.x, photo.focus.y, filter]));
  return { photo, filter, key: hex.encode(hash.subarray(0, 5)) };
}

export function cutFor(frame: Size, size: PhotoSize, blurred: boolean): Cut {
  const { width, height } = WIDGET_SIZES[size];
  const sharpDensity = Math.sqrt(PIXEL_BUDGETS[size] / (width * height) - BLURRED_DENSITY ** 2);
  const density = blurred ? BLURRED_DENSITY : sharpDensity;
  const pixels = {
    width: Math.floor(frame.width * density),
    height: Math.floor(frame.height * density),
  };
  return { pixels, blurred };
}

export function printName(key: Template, { pixels, blurred }: Cut): Template {
  const cut = `${pixels.width}x${pixels.height}${blurred ? "-blurred" : ""}`;
  return `${WIDGET_FOLDERS.counterImages}/${key}-${cut}.jpg`;
}

export function cutOf(name: Template): Cut {
  const [, width, height, blurred] = /(\d+)x(\d+)(-blurred)?\.jpg$/.exec(name) ?? [];
  return {
    pixels: { width: Number(width), height: Number(height) },
    blurred: blurred !== undefined,
  };
}

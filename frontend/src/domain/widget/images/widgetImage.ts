import { sha256 } from "@noble/hashes/sha2.js";
import { hex } from "@scure/base";

import { jsonToBytes } from "../../bytes";
import type { Size } from "../../geometry";
import type { Photo } from "../../records/model";
import { WIDGET_FOLDERS } from "../container";
import { type PhotoSize, type Template, WIDGET_SIZES } from "../scene";

/** One of the couple's photos under one filter. The widgets' images are cropped from it. */
export interface FilteredPhoto {
  photo: Photo;
  filter: string;
  /** Starts each image's name, and changes whenever the images would. */
  key: string;
}

/** The image that one photo layer needs. It is spelt out at the end of the file's name. */
export interface WidgetImage {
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

export function filteredPhotoOf(photo: Photo, filter: string): FilteredPhoto {
  const hash = sha256(jsonToBytes([photo.id, photo.focus.x, photo.focus.y, filter]));
  return { photo, filter, key: hex.encode(hash.subarray(0, 5)) };
}

/** `cover` is the area of all the widget's sharp photos at most, as a share of its own. */
export function imageFor(
  frame: Size,
  size: PhotoSize,
  cover: number,
  blurred: boolean,
): WidgetImage {
  const { width, height } = WIDGET_SIZES[size];
  const sharpDensity = Math.sqrt(
    (PIXEL_BUDGETS[size] / (width * height) - BLURRED_DENSITY ** 2) / cover,
  );
  const density = blurred ? BLURRED_DENSITY : sharpDensity;
  const pixels = {
    width: Math.floor(frame.width * density),
    height: Math.floor(frame.height * density),
  };
  return { pixels, blurred };
}

export function imageName(key: Template, { pixels, blurred }: WidgetImage): Template {
  const suffix = `${pixels.width}x${pixels.height}${blurred ? "-blurred" : ""}`;
  return `${WIDGET_FOLDERS.counterImages}/${key}-${suffix}.jpg`;
}

export function imageNamed(name: Template): WidgetImage {
  const [, width, height, blurred] = /(\d+)x(\d+)(-blurred)?\.jpg$/.exec(name) ?? [];
  return {
    pixels: { width: Number(width), height: Number(height) },
    blurred: blurred !== undefined,
  };
}

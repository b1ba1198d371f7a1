import type { Bytes } from "@/domain/bytes";
import type { Rect, Size } from "@/domain/geometry";

export interface Rendering {
  /** In the upright image's pixels; the whole image if left out. */
  crop?: Rect;
  size: Size;
  /** From 0 to 1. */
  quality: number;
}

/** Each call rejects when the file is not an image that the phone can read. */
export interface ImageEditor {
  /** The size in pixels once upright. */
  measure(uri: string): Promise<Size>;
  /** An upright JPEG with none of the original's metadata, and white where that was transparent. */
  render(uri: string, rendering: Rendering): Promise<Bytes>;
  /** The same JPEG, encoded by the phone: JavaScript takes a tenth of a second over a photo. */
  renderBase64(uri: string, rendering: Rendering): Promise<string>;
}

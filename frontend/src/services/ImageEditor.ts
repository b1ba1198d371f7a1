import type { Bytes } from "@/domain/bytes";
import type { Rect, Size } from "@/domain/geometry";

export interface Rendering {
  /** In the upright image's pixels; the whole image if left out. */
  crop?: Rect;
  size: Size;
  /** From 0 to 1. */
  quality: number;
}

/** Both calls reject when the file is not an image that the phone can read. */
export interface ImageEditor {
  /** The size in pixels once upright. */
  measure(uri: string): Promise<Size>;
  /** An upright JPEG that holds none of the original's metadata. */
  render(uri: string, rendering: Rendering): Promise<Bytes>;
}

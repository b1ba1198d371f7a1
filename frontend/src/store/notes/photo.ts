import type { Bytes } from "@/domain/bytes";
import type { Size } from "@/domain/geometry";
import { MAX_FILE_BYTES } from "@/domain/notes/validate";
import type { ImageEditor } from "@/services/ImageEditor";

import type { PhotoDraft } from "../photos/intake";

const SHRINK = 0.72;
const QUALITY = 0.75;

/** Makes a photo smaller until the relay will carry it. */
export async function shrinkForNote(
  images: ImageEditor,
  photo: PhotoDraft,
): Promise<{ size: Size; jpeg: Bytes }> {
  let size: Size = { width: photo.width, height: photo.height };
  let { jpeg } = photo;
  while (jpeg.length > MAX_FILE_BYTES) {
    size = { width: Math.ceil(size.width * SHRINK), height: Math.ceil(size.height * SHRINK) };
    jpeg = await images.render(photo.uri, { size, quality: QUALITY });
  }
  return { size, jpeg };
}

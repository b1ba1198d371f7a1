import type { Bytes } from "@/domain/bytes";
import type { Size } from "@/domain/geometry";
import { MAX_FILE_BYTES } from "@/domain/notes/validate";
import { Problem } from "@/domain/Problem";
import type { ImageEditor } from "@/services/ImageEditor";

/** Tried in turn. At the last, even pure noise fits. */
const STEPS = [
  { side: 1440, quality: 0.8 },
  { side: 1280, quality: 0.65 },
  { side: 960, quality: 0.6 },
  { side: 560, quality: 0.5 },
];

/** An upright JPEG with no metadata that the relay will carry. */
export async function shrinkForNote(
  images: ImageEditor,
  uri: string,
): Promise<{ size: Size; jpeg: Bytes }> {
  const original = await images.measure(uri);
  for (const { side, quality } of STEPS) {
    const size = fitWithin(original, side);
    const jpeg = await images.render(uri, { size, quality });
    if (jpeg.length <= MAX_FILE_BYTES) return { size, jpeg };
  }
  throw new Problem("That photo has too much detail to send as a note. Try another one.");
}

import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";

import { scaledDown, scaleForArea } from "@/domain/geometry";

import { bitmaps } from "../../../modules/bitmaps";
import { temporaryFiles } from "../fileStore";
import { createImageEditor, withImage } from "../imageEditor";

/** In pixels. A small copy smooths a photographed screen, and a large one keeps a small code. */
const QR_SEARCH_AREAS = [400_000, 3_000_000];

export const images = createImageEditor(temporaryFiles, putOnWhite);

async function putOnWhite(edits: ImageManipulatorContext): Promise<ImageManipulatorContext> {
  const onWhite = await withImage(edits, (image) => bitmaps.putOnWhite(image));
  try {
    return ImageManipulator.manipulate(onWhite);
  } finally {
    onWhite.release();
  }
}

/** The text of the QR code in an image, or null if it holds none. */
export function findQrCode(uri: string): Promise<string | null> {
  return withImage(ImageManipulator.manipulate(uri), async (whole) => {
    for (const area of QR_SEARCH_AREAS) {
      const size = scaledDown(whole, scaleForArea(whole, area));
      const copy = ImageManipulator.manipulate(whole).resize(size);
      const text = await withImage(copy, (image) => bitmaps.readQrCode(image));
      if (text) return text;
    }
    return null;
  });
}

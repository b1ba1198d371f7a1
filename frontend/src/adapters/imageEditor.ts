import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import type { Bytes } from "@/domain/bytes";
import type { ImageEditor } from "@/services/ImageEditor";

/** `takeFile` reads the temporary file that the manipulator saves, and deletes it. */
export function createImageEditor(takeFile: (uri: string) => Promise<Bytes>): ImageEditor {
  return {
    measure: (uri) =>
      withImage(ImageManipulator.manipulate(uri), async ({ width, height }) => ({ width, height })),

    async render(uri, { crop, size, quality }) {
      const edits = ImageManipulator.manipulate(uri);
      if (crop) {
        edits.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      }
      const saved = await withImage(edits.resize(size), (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      );
      return takeFile(saved.uri);
    },
  };
}

/** A decoded photo takes tens of megabytes, too many to leave to the garbage collector. */
async function withImage<Result>(
  edits: ImageManipulatorContext,
  read: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await edits.renderAsync().finally(() => edits.release());
  return read(image).finally(() => image.release());
}

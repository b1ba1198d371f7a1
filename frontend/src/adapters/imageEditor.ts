import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import type { Bytes } from "@/domain/bytes";
import type { Size } from "@/domain/geometry";
import type { ImageEditor, Rendering } from "@/services/ImageEditor";

/** Each call reads a file that the manipulator saved, and deletes it. */
export interface TemporaryFiles {
  takeBytes: (uri: string) => Promise<Bytes>;
  takeBase64: (uri: string) => Promise<string>;
}

type Edit = (
  edits: ImageManipulatorContext,
  size: Size,
) => ImageManipulatorContext | Promise<ImageManipulatorContext>;

/** An iPhone's JPEG encoder puts transparent pixels on white by itself. Others need `putOnWhite`. */
export function createImageEditor(
  files: TemporaryFiles,
  putOnWhite: Edit = (edits) => edits,
): ImageEditor {
  async function save(uri: string, { crop, size, quality }: Rendering): Promise<string> {
    const edits = ImageManipulator.manipulate(uri);
    if (crop) {
      edits.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    const saved = await withImage(await putOnWhite(edits.resize(size), size), (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    return saved.uri;
  }

  return {
    measure: (uri) =>
      withImage(ImageManipulator.manipulate(uri), async ({ width, height }) => ({ width, height })),
    render: (uri, rendering) => save(uri, rendering).then(files.takeBytes),
    renderBase64: (uri, rendering) => save(uri, rendering).then(files.takeBase64),
  };
}

/** A decoded photo takes tens of megabytes, too many to leave to the garbage collector. */
export async function withImage<Result>(
  edits: ImageManipulatorContext,
  read: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await edits.renderAsync().finally(() => edits.release());
  return read(image).finally(() => image.release());
}

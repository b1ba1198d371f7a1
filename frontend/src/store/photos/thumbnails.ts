import { scaledDown, scaleForArea, type Size } from "@/domain/geometry";
import { PHOTO_QUALITY } from "@/domain/photos/intake";
import { thumbnailFile } from "@/domain/records/photoFile";

import { currentStorage } from "../records/thunks";
import type { Thunk } from "../types";

/** Sharp across a phone's width at twice its points, and an eighth of a stored photo. */
const THUMBNAIL_PIXELS = 720 * 540;

/** The address of a small copy, which is made on first use. Null until the photo has arrived. */
export function thumbnailUri(
  file: string,
  fullSize: Size,
  signal: AbortSignal,
): Thunk<Promise<string | null>> {
  return async (dispatch, _, { images, runExclusive }) => {
    const { files } = dispatch(currentStorage());
    const name = thumbnailFile(file);
    const render = async (): Promise<string | null> => {
      const original = signal.aborted ? null : await files.uri(file);
      if (!original) return null;
      const size = scaledDown(fullSize, scaleForArea(fullSize, THUMBNAIL_PIXELS));
      const jpeg = await images.render(original, { size, quality: PHOTO_QUALITY });
      await runExclusive("storage", async () => {
        // A photo that was deleted or unsent meanwhile must leave no copy behind.
        if (await files.uri(file)) await files.write(name, jpeg);
      });
      return files.uri(name);
    };
    // One at a time, since a decoded photo takes tens of megabytes.
    return (await files.uri(name)) ?? runExclusive("photos", render);
  };
}

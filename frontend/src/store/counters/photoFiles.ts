import type { Bytes } from "@/domain/bytes";
import { imageOfRecord } from "@/domain/records/chunks";
import { deletedPhotosIn, filesOfPhoto, PHOTO_FOLDER, photoFile } from "@/domain/records/photoFile";
import type { ImageRef } from "@/domain/sync/image";

import { syncRequested } from "../events";
import { selectIsOnScreen } from "../phone/slice";
import { selectLedger } from "../records/selectors";
import { currentStorage } from "../records/thunks";
import { storageOf } from "../storage/CounterStorage";
import { ImageFiles } from "../storage/ImageFiles";
import type { Thunk } from "../types";

/** Has sync fetch an image anew if its file no longer matches its digest. */
function checkImage(image: ImageRef): Thunk {
  return async (dispatch, _, { cipher }) => {
    const storage = dispatch(currentStorage());
    const isDamaged =
      !(await ImageFiles.of(storage, cipher).read(image)) && (await storage.files.uri(image.file));
    if (isDamaged) dispatch(syncRequested());
  };
}

/** Checks the couple's photos, and removes any file that a kill left behind after its record was deleted. */
export function checkPhotos(): Thunk {
  return async (dispatch, getState) => {
    const ledger = selectLedger(getState());
    if (!ledger.counter || !selectIsOnScreen(getState())) return;
    const { files } = dispatch(currentStorage());
    const deleted = deletedPhotosIn(ledger).flatMap(filesOfPhoto);
    const stored = deleted.length > 0 ? await files.list(PHOTO_FOLDER) : [];
    for (const name of stored.map((bare) => `${PHOTO_FOLDER}/${bare}`)) {
      if (deleted.includes(name)) await files.remove(name);
    }
    for (const [id, row] of Object.entries(ledger.photos ?? {})) {
      const image = imageOfRecord(["photos", id, row]);
      if (image && selectLedger(getState()).photos?.[id] === row) await dispatch(checkImage(image));
    }
  };
}

/** An address for an image that belongs to no counter here. Its file goes when storage is next tidied. */
export function previewImage(
  id: string,
  read: () => Promise<Bytes | null>,
): Thunk<Promise<string | null>> {
  return async (_, __, extra) => {
    const bytes = await read();
    const { files } = storageOf(extra, "previews");
    if (bytes) await files.write(photoFile(id), bytes);
    return files.uri(photoFile(id));
  };
}

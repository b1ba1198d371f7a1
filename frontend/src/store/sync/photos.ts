import type { Photo } from "@/domain/records/model";
import { PHOTO_FOLDER, photoFile } from "@/domain/records/photoFile";
import { digest } from "@/domain/sync/digest";

import { selectLedger, selectPhotos } from "../records/selectors";
import { currentShelf } from "../records/thunks";
import type { Thunk } from "../types";
import { type CloudFolder, UNCHANGING } from "./CloudFolder";
import { photoArrived } from "./slice";

const PREFIX = "photo_";

export function downloadPhotos(folder: CloudFolder): Thunk {
  return async (dispatch, getState) => {
    const { files } = dispatch(currentShelf());
    const here = new Set((await files.list(PHOTO_FOLDER)).map((name) => `${PHOTO_FOLDER}/${name}`));
    for (const photo of selectPhotos(getState())) {
      if (here.has(photoFile(photo.id))) continue;
      const image = await folder.fetch(itemName(photo), photo.key);
      if (!image || !selectPhotos(getState()).some(({ id }) => id === photo.id)) continue;
      await files.write(photoFile(photo.id), image);
      dispatch(photoArrived());
    }
  };
}

export function uploadPhotos(folder: CloudFolder): Thunk {
  return async (dispatch, getState) => {
    const { files } = dispatch(currentShelf());
    const known = selectLedger(getState()).photos ?? {};
    const missing = new Map(selectPhotos(getState()).map((photo) => [itemName(photo), photo]));
    const wanted = new Set(missing.keys());

    // Removing goes first, since it may be what makes room.
    for (const { name } of folder.items(PREFIX)) {
      missing.delete(name);
      // An image whose record is not here yet is kept.
      if (!wanted.has(name) && photoIdIn(name) in known) await folder.remove(name);
    }
    for (const [name, { id, key }] of missing) {
      await folder.publish(name, UNCHANGING, () => files.read(photoFile(id)), key);
    }
  };
}

/** An import gives a photo a new key, and so a new item. */
function itemName({ id, key }: Photo): string {
  return `${PREFIX}${id}_${digest(key)}`;
}

function photoIdIn(name: string): string {
  return name.slice(PREFIX.length, name.lastIndexOf("_"));
}

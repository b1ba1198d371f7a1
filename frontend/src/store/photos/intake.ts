import type { Bytes } from "@/domain/bytes";
import { DEFAULT_FOCUS, PHOTO_QUALITY, storedSize } from "@/domain/photos/intake";
import { Problem } from "@/domain/Problem";
import { type Fields, ONLY, type Photo } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import { msg } from "@/locales";
import type { PickedImage } from "@/services/PhotoLibrary";

import { selectActivePhoto } from "../plus/selectors";
import { selectMemberId, selectPhotos } from "../records/selectors";
import { currentStorage, saveChanges } from "../records/thunks";
import { digestOf, newKey } from "../sealing";
import type { Thunk } from "../types";
import { selectRoomForPhotos } from "./selectors";

/** A photo that is ready to keep: upright, scaled down and free of metadata. */
export interface PhotoDraft extends Pick<Photo, "width" | "height" | "focus"> {
  jpeg: Bytes;
  /** The original, for a preview. */
  uri: string;
}

export interface IntakeReport {
  addedIds: string[];
  unreadable: PickedImage[];
  /** How many found no room. */
  leftOut: number;
}

class UnreadablePhoto extends Problem {}

export function preparePhoto({ uri }: PickedImage): Thunk<Promise<PhotoDraft>> {
  return async (_, __, { images }) => {
    try {
      const size = storedSize(await images.measure(uri));
      const jpeg = await images.render(uri, { size, quality: PHOTO_QUALITY });
      return { ...size, focus: DEFAULT_FOCUS, jpeg, uri };
    } catch (cause) {
      throw new UnreadablePhoto(msg("That file couldn't be read as a photo. Pick another one."), {
        cause,
      });
    }
  };
}

/** Writes a photo's file, and gives the record to save for it. */
export function writePhoto(
  id: string,
  { jpeg, width, height, focus }: PhotoDraft,
): Thunk<Promise<Omit<Fields<"photos">, "order">>> {
  return async (dispatch, getState, { cipher, clock, random }) => {
    const { files } = dispatch(currentStorage());
    const digest = await digestOf(cipher, jpeg);
    await files.write(photoFile(id), jpeg);
    const addedBy = selectMemberId(getState());
    return { width, height, focus, addedBy, key: newKey(random), digest, createdAt: clock.now() };
  };
}

/** Adds a photo at the end, or in the place of one that it replaces, and gives its id. */
export function keepPhoto(draft: PhotoDraft, replaced?: Photo): Thunk<Promise<string>> {
  return async (dispatch, getState, { random }) => {
    const id = random.uuid();
    const written = await dispatch(writePhoto(id, draft));

    const state = getState();
    const order = replaced?.order ?? (selectPhotos(state).at(-1)?.order ?? -1) + 1;
    const fields = { ...written, order };
    const takesOver = replaced && replaced.id === selectActivePhoto(state)?.id;
    await dispatch(
      saveChanges({
        photos: { [id]: fields, ...(replaced && { [replaced.id]: null }) },
        ...(takesOver && { counter: { [ONLY]: { activePhotoId: id } } }),
      }),
    );
    return id;
  };
}

/** The old photo goes only once the new one is safely stored. */
export function replacePhoto(old: Photo, image: PickedImage): Thunk<Promise<string>> {
  return async (dispatch) => dispatch(keepPhoto(await dispatch(preparePhoto(image)), old));
}

/** One at a time, since a decoded photo takes tens of megabytes. */
export function addPhotos(
  picked: readonly PickedImage[],
  onProgress: (done: number) => void,
): Thunk<Promise<IntakeReport>> {
  return (dispatch, getState, { runExclusive, log }) =>
    runExclusive("photos", async () => {
      const addedIds: string[] = [];
      const unreadable: PickedImage[] = [];
      for (const [done, image] of picked.entries()) {
        if (selectRoomForPhotos(getState()) === 0)
          return { addedIds, unreadable, leftOut: picked.length - done };
        onProgress(done);
        try {
          addedIds.push(await dispatch(keepPhoto(await dispatch(preparePhoto(image)))));
        } catch (error) {
          if (!(error instanceof UnreadablePhoto)) throw error;
          log.error("A picked file is not a readable photo", error);
          unreadable.push(image);
        }
      }
      return { addedIds, unreadable, leftOut: 0 };
    });
}

import { allowanceFor } from "@/domain/plus/allowance";
import { Problem } from "@/domain/Problem";
import { type Message, msg } from "@/locales";

import { showNotice } from "../notices/thunks";
import { keepPhoto, preparePhoto } from "../photos/intake";
import { selectRoomForPhotos } from "../photos/selectors";
import { selectPhotos } from "../records/selectors";
import { digestOf } from "../sealing";
import type { Thunk } from "../types";

/** Gives the address of a photo's file, or of a drawing's capture. */
export type PictureSource = () => Promise<string>;

export function copyWords(words: string): Thunk {
  return async (dispatch, _, { shareSheet }) => {
    await shareSheet.copyText(words);
    dispatch(confirm(msg("Copied")));
  };
}

export function savePicture(source: PictureSource): Thunk<Promise<"saved" | "denied">> {
  return async (dispatch, _, { photoLibrary }) => {
    const outcome = await photoLibrary.save(await source());
    if (outcome === "saved") dispatch(confirm(msg("Saved to Photos")));
    return outcome;
  };
}

export function sharePicture(source: PictureSource): Thunk {
  return async (_, __, { shareSheet }) => shareSheet.shareImage(await source());
}

/** The album gets a copy of its own, which stays if the note is unsent. */
export function addPictureToAlbum(source: PictureSource): Thunk<Promise<"inAlbum" | "needsPlus">> {
  return (dispatch, getState, { cipher, runExclusive }) =>
    runExclusive("photos", async () => {
      const photo = await dispatch(preparePhoto({ uri: await source(), fileName: null }));
      const digest = await digestOf(cipher, photo.jpeg);
      const album = selectPhotos(getState());
      if (album.some((kept) => kept.digest === digest)) {
        dispatch(confirm(msg("It's already in your photos")));
        return "inAlbum";
      }
      if (album.length >= allowanceFor(true).photos)
        throw new Problem(msg("Your album is full. Delete a photo to add another."));
      if (selectRoomForPhotos(getState()) === 0) return "needsPlus";
      await dispatch(keepPhoto(photo));
      dispatch(confirm(msg("Added to your photos")));
      return "inAlbum";
    });
}

function confirm(text: Message): Thunk<void> {
  return (dispatch, _, { haptics }) => {
    haptics.play("success");
    dispatch(showNotice("success", text));
  };
}

import { type Format, unlessDamaged, unwrap, wrap } from "@/domain/envelope";
import { FREE_MEDIA_NOTES } from "@/domain/notes/rules";

import { notesChanged, selectFreeMediaNotes } from "./slice";
import { saving } from "../storage/CounterStorage";
import type { Thunk } from "../types";

// In the keychain, since free drawings and photos are counted by phone, whatever it erases.
const ITEM = "free-media-notes";
const IDS: Format<string[]> = { version: 1, isValid: Array.isArray };

export function loadFreeMediaNotes(): Thunk {
  return async (dispatch, _, { secrets, log }) => {
    const text = await secrets.read(ITEM);
    const ids = await unlessDamaged(
      () => (text === null ? null : unwrap(text, IDS)),
      (error) => log.error("The count of free notes is damaged", error),
    );
    dispatch(notesChanged({ freeMediaNotes: ids ?? [] }));
  };
}

/** By id, so that a note counts once however often it is met. */
export function countMediaNotes(ids: readonly string[]): Thunk {
  return async (dispatch, getState, { secrets }) => {
    const before = selectFreeMediaNotes(getState());
    const freeMediaNotes = [...new Set([...before, ...ids])].slice(0, FREE_MEDIA_NOTES);
    if (freeMediaNotes.length === before.length) return;
    dispatch(notesChanged({ freeMediaNotes }));
    await saving(secrets.write(ITEM, wrap(freeMediaNotes, IDS)));
  };
}

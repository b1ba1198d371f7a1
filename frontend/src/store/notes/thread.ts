import { DRAFT, EMPTY_DRAFT } from "@/domain/notes/draft";
import { type Stroke, strokesFromBytes } from "@/domain/notes/drawing";
import { isShown } from "@/domain/notes/note";
import type { Page } from "@/domain/notes/page";

import {
  notesChanged,
  SCREENFUL_OF_NOTES,
  selectDraft,
  selectNotesStatus,
  selectPages,
} from "./slice";
import type { NoteStore } from "./storage/NoteStore";
import { storedOutbox } from "./storage/outbox";
import { withNoteStore } from "./storage/saveNotes";
import { selectStorageId } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { currentStorage } from "../records/thunks";
import type { Thunk } from "../types";

const DRAFT_KEY = "notes/draft";

/** Reads the newest notes, the outbox and the draft, unless they have been read. */
export function openNotes(): Thunk {
  return async (dispatch, getState) => {
    if (!selectStorageId(getState())) return;
    const storage = dispatch(currentStorage());
    const isNeeded = (): boolean =>
      storage.id === selectStorageId(getState()) && selectNotesStatus(getState()) !== "ready";

    const open = async (store: NoteStore): Promise<void> => {
      if (!isNeeded()) return;
      const [shown, { entries }, draft] = await Promise.all([
        withOlderPages(store, []),
        storedOutbox(storage),
        storage.read(DRAFT_KEY, DRAFT),
      ]);
      dispatch(stampSeen(store.summaries.at(-1)?.last ?? ""));
      dispatch(
        notesChanged({ ...shown, status: "ready", outbox: entries, draft: draft ?? EMPTY_DRAFT }),
      );
    };
    try {
      if (isNeeded()) await dispatch(withNoteStore(storage, open));
    } catch (error) {
      if (isNeeded()) dispatch(notesChanged({ status: "failed" }));
      throw error;
    }
  };
}

export function readOlderNotes(): Thunk {
  return (dispatch, getState) =>
    dispatch(
      withNoteStore(dispatch(currentStorage()), async (store) => {
        if (store.storage.id !== selectStorageId(getState())) return;
        dispatch(notesChanged(await withOlderPages(store, selectPages(getState()))));
      }),
    );
}

export function keepDraft(): Thunk {
  return (dispatch, getState, { coalesce }) =>
    coalesce("draft", () =>
      dispatch(currentStorage()).write({ [DRAFT_KEY]: selectDraft(getState()) }, DRAFT),
    );
}

/** Null if the drawing's file is missing or can't be read. */
export function readStrokes(file: string): Thunk<Promise<Stroke[] | null>> {
  return async (dispatch, _, { log }) => {
    try {
      const bytes = await dispatch(currentStorage()).files.read(file);
      return bytes && strokesFromBytes(bytes);
    } catch (error) {
      log.error("A drawing couldn't be read", error);
      return null;
    }
  };
}

/** Reads back from the oldest page in view until there is another screenful. */
async function withOlderPages(
  store: NoteStore,
  shown: readonly Page[],
): Promise<{ pages: Page[]; hasOlder: boolean }> {
  const oldest = shown[0]?.prefix;
  const older = store.summaries.filter(({ prefix }) => oldest === undefined || prefix < oldest);
  const pages = [...shown];
  for (let count = 0; count < SCREENFUL_OF_NOTES;) {
    const next = older.pop();
    if (!next) break;
    const page = await store.read(next.prefix);
    count += page.notes.filter(isShown).length;
    pages.unshift(page);
  }
  return { pages, hasOlder: older.length > 0 };
}

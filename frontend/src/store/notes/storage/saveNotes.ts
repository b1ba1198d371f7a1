import { isUnsent, type Note, type NoteRef } from "@/domain/notes/note";
import { msg } from "@/locales";

import { NoteStore, type Saved } from "./NoteStore";
import { syncRequested } from "../../events";
import { showNotice } from "../../notices/thunks";
import { selectRoot, selectStorageId } from "../../records/selectors";
import { stampSeen } from "../../records/slice";
import { type CounterStorage, storageOf } from "../../storage/CounterStorage";
import { copiesIn } from "../../storage/root";
import type { Thunk } from "../../types";
import { pagesWritten } from "../slice";

const DAMAGE = msg("A few of your notes couldn't be read. The rest are safe.");

/** Runs a job that has a counter's notes and outbox to itself, and shows what it wrote. Jobs must not nest. */
export function withNoteStore<Result>(
  storage: CounterStorage,
  job: (store: NoteStore) => Promise<Result> | Result,
): Thunk<Promise<Result>> {
  return (dispatch, _, { cipher, runExclusive }) =>
    runExclusive("storage", async () => {
      const store = await NoteStore.of(storage, cipher);
      try {
        return await job(store);
      } catch (error) {
        // A write that failed may have landed in part, which only opening the store sorts out.
        NoteStore.of.forget(storage);
        throw error;
      } finally {
        dispatch(showNews(store));
      }
    });
}

export function findNote(storage: CounterStorage, ref: NoteRef): Thunk<Promise<Note | undefined>> {
  return withNoteStore(storage, async (store) => (await store.find([ref]))[0]);
}

/** Merges notes into one copy of a counter. A note that is unsent in any copy becomes so in all. */
export function saveNotes(storage: CounterStorage, notes: readonly Note[]): Thunk<Promise<Saved>> {
  return async (dispatch, getState, extra) => {
    const known: Note[] = [];
    for (const { storageId } of copiesIn(selectRoot(getState()))) {
      if (storageId === storage.id) continue;
      const tradeTombstones = async (other: NoteStore): Promise<void> => {
        const held = await other.find(notes.filter(isUnsent));
        await other.save(
          notes.filter((note) => isUnsent(note) && held.some(({ id }) => id === note.id)),
        );
        known.push(...(await other.find(notes, ({ hasUnsent }) => hasUnsent)).filter(isUnsent));
      };
      await dispatch(withNoteStore(storageOf(extra, storageId), tradeTombstones));
    }
    return dispatch(withNoteStore(storage, (store) => store.save([...notes, ...known])));
  };
}

function showNews(store: NoteStore): Thunk<void> {
  return (dispatch, getState) => {
    const { pages, foundDamage } = store.news;
    if (pages.length === 0) return;
    store.news = { pages: [], foundDamage: false };
    dispatch(stampSeen(store.summaries.at(-1)?.last ?? ""));
    if (store.storage.id === selectStorageId(getState())) dispatch(pagesWritten(pages));
    if (!foundDamage) return;
    dispatch(showNotice("error", DAMAGE));
    dispatch(syncRequested());
  };
}

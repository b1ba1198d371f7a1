import {
  type Outbox,
  OUTBOX_ENTRY,
  type OutboxEntry,
  quietEntry,
  type UndeliveredNote,
} from "@/domain/notes/delivery";
import { byStamp, type Note } from "@/domain/notes/note";

import { findNote, withNoteStore } from "./saveNotes";
import { memoize } from "../../memoize";
import { selectStorageId } from "../../records/selectors";
import type { CounterStorage } from "../../storage/CounterStorage";
import type { Thunk } from "../../types";
import { notesChanged, selectPages } from "../slice";

// One value an entry, so that the outbox has no limit and a damaged value costs one.
const OUTBOX = "thread/outbox/";

export const storedOutbox = memoize(
  async (storage: CounterStorage): Promise<{ entries: Outbox }> => {
    const { values } = await storage.readAll(OUTBOX, OUTBOX_ENTRY);
    return { entries: Object.fromEntries(values.map(([, entry]) => [entry.id, entry])) };
  },
);

/** Oldest first. The notes of all of them are stored. */
export function readOutbox(storage: CounterStorage): Thunk<Promise<OutboxEntry[]>> {
  return withNoteStore(storage, async () =>
    Object.values((await storedOutbox(storage)).entries).sort(byStamp),
  );
}

/** A new note is on a page in view, so sending it needn't queue for storage behind a sync. */
export function noteOfEntry(
  storage: CounterStorage,
  { note }: OutboxEntry,
): Thunk<Promise<Note | undefined>> {
  return async (dispatch, getState) => {
    const pages = storage.id === selectStorageId(getState()) ? selectPages(getState()) : [];
    const inView = pages.at(-1)?.notes.findLast(({ id }) => id === note.id);
    return inView ?? dispatch(findNote(storage, note));
  };
}

/** `change` gives entries by id, with null for those that are to go. */
export function changeOutbox(
  storage: CounterStorage,
  change: (outbox: Outbox) => Record<string, OutboxEntry | null>,
  note?: Note,
): Thunk {
  return (dispatch, getState) =>
    dispatch(
      withNoteStore(storage, async (store) => {
        const stored = await storedOutbox(storage);
        const changes = Object.entries(change(stored.entries));
        if (changes.length === 0) return;
        const kept = changes.flatMap(([, entry]) => entry ?? []);
        const dropped = changes.flatMap(([id, entry]) =>
          !entry && id in stored.entries ? id : [],
        );

        // An entry comes before its note, since a note with no entry would pass for delivered.
        await storage.write(
          Object.fromEntries(kept.map((entry) => [OUTBOX + entry.id, entry])),
          OUTBOX_ENTRY,
        );
        if (note) await store.save([note]);
        await storage.remove(dropped.map((id) => OUTBOX + id));

        const entries = {
          ...stored.entries,
          ...Object.fromEntries(kept.map((entry) => [entry.id, entry])),
        };
        for (const id of dropped) delete entries[id];
        stored.entries = entries;
        if (storage.id === selectStorageId(getState())) dispatch(notesChanged({ outbox: entries }));
      }),
    );
}

/** Passes over any entry that has left the outbox meanwhile. */
export function updateEntries(
  storage: CounterStorage,
  ids: readonly string[],
  change: Partial<OutboxEntry> | null,
): Thunk {
  return changeOutbox(storage, (outbox) => {
    const entries = ids.flatMap((id) => outbox[id] ?? []);
    return Object.fromEntries(
      entries.map((entry) => [entry.id, change && { ...entry, ...change }]),
    );
  });
}

/** For notes that this person sent from another phone, or that come from a backup. */
export function markUndelivered(storage: CounterStorage, notes: readonly UndeliveredNote[]): Thunk {
  return changeOutbox(storage, (outbox) => {
    const entries = notes.filter(({ note }) => !outbox[note.id]).map(quietEntry);
    return Object.fromEntries(entries.map((entry) => [entry.id, entry]));
  });
}

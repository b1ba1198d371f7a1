import { isParcel, type Parcel } from "@/domain/notes/delivery";
import { tallyOf } from "@/domain/notes/mediaTally";
import { newNoteIn } from "@/domain/notes/message";
import type { Note, NoteRef, Progress } from "@/domain/notes/note";

import type { Shelf } from "../storage/shelf";
import { syncRequested } from "../sync/slice";
import type { Thunk } from "../types";
import { addToTally } from "./mediaTally";
import { selectPair } from "./selectors";
import { parcelRemoved, parcelStored, selectOutbox } from "./slice";
import { withNotebook, withShelf } from "./withNotebook";

// One value a parcel, so that the outbox has no limit and a damaged value costs one.
const OUTBOX = "notes/outbox/";

export function readOutbox(shelf: Shelf): Thunk<Promise<Record<string, Parcel>>> {
  return async (_, __, { log }) => {
    const { values, damagedKeys } = await shelf.readAll(OUTBOX, isParcel);
    // Their notes show as not sent.
    if (damagedKeys.length > 0) log.error("Part of the outbox is damaged", damagedKeys);
    return Object.fromEntries(values.map(([, parcel]) => [parcel.message.id, parcel]));
  };
}

/** Stores a note as it now stands, together with the parcel that tells the partner. */
export function post(note: Note, parcel: Pick<Parcel, "message" | "sharedId" | "alerts">): Thunk {
  return async (dispatch) => {
    const stored: Parcel = { ...parcel, failures: 0, inCloud: false };
    await dispatch(
      withNotebook(async (notebook) => {
        await notebook.save([note], { [OUTBOX + stored.message.id]: stored });
        dispatch(parcelStored(stored));
      }),
    );
    dispatch(syncRequested());
  };
}

/** Does nothing if the parcel has left the outbox meanwhile. */
export function updateParcel(id: string, change: (parcel: Parcel) => Partial<Parcel>): Thunk {
  return (dispatch, getState) =>
    dispatch(
      withShelf(async (shelf) => {
        const parcel = selectOutbox(getState())[id];
        if (!parcel) return;
        const changed = { ...parcel, ...change(parcel) };
        await shelf.write({ [OUTBOX + id]: changed });
        dispatch(parcelStored(changed));
      }),
    );
}

export function dropParcel(id: string): Thunk {
  return (dispatch, getState) =>
    dispatch(
      withShelf(async (shelf) => {
        if (!selectOutbox(getState())[id]) return;
        await shelf.remove([OUTBOX + id]);
        dispatch(parcelRemoved(id));
      }),
    );
}

/** Only a new partner settles it: keys that are merely missing can come back. */
export function dropOldPartnersParcels(): Thunk {
  return async (dispatch, getState) => {
    const pair = selectPair(getState());
    for (const { sharedId, message } of Object.values(selectOutbox(getState()))) {
      if (pair && sharedId !== pair.sharedId) await dispatch(dropParcel(message.id));
    }
  };
}

export function retryNote(id: string): Thunk {
  return async (dispatch) => {
    await dispatch(updateParcel(id, () => ({ failures: 0 })));
    dispatch(syncRequested());
  };
}

export function markInCloud({ message }: Parcel): Thunk {
  return async (dispatch) => {
    const note = newNoteIn(message);
    if (note) await dispatch(addToTally(tallyOf([note])));
    await dispatch(updateParcel(message.id, () => ({ inCloud: true })));
  };
}

export function markSent({ message }: Parcel): Thunk {
  return async (dispatch) => {
    const note = newNoteIn(message);
    if (note) await dispatch(advance(note, "sent"));
  };
}

export function markDelivered(message: NoteRef): Thunk {
  return async (dispatch, getState) => {
    const parcel = selectOutbox(getState())[message.id];
    const note = parcel
      ? newNoteIn(parcel.message)
      : await dispatch(withNotebook((notebook) => notebook.find(message)));
    if (note) {
      await dispatch(addToTally(tallyOf([note])));
      await dispatch(advance(note, "delivered"));
    }
    await dispatch(dropParcel(message.id));
  };
}

function advance(note: Note, progress: Progress): Thunk<Promise<unknown>> {
  return withNotebook((notebook) => notebook.save([{ ...note, progress }]));
}

import type { Bytes } from "@/domain/bytes";
import type { Parcel } from "@/domain/notes/delivery";
import { messageToBytes, newNoteIn } from "@/domain/notes/message";
import { noteFile } from "@/domain/notes/note";
import type { MemberId } from "@/domain/records/model";

import { currentShelf } from "../records/thunks";
import type { Seal } from "../sealing";
import type { Thunk } from "../types";
import { dropParcel } from "./outbox";
import type { Pair } from "./selectors";

export function relaySeal({ key }: Pair, author: MemberId, noteId: string): Seal {
  return { key, author, name: `relay_${noteId}` };
}

/** What the relay and the cloud carry, before it is sealed. A parcel whose file is gone is dropped. */
export function parcelBytes({ message }: Parcel): Thunk<Promise<Bytes | null>> {
  return async (dispatch) => {
    const note = newNoteIn(message);
    const name = note && noteFile(note);
    if (!name) return messageToBytes(message);
    const file = await dispatch(currentShelf()).files.read(name);
    if (!file) await dispatch(dropParcel(message.id));
    return file && messageToBytes(message, file);
  };
}

import { concatBytes } from "@noble/hashes/utils.js";

import type { Bytes } from "../bytes";
import { type Format, objectFormat, pack, unpack } from "../envelope";
import type { Note } from "./note";
import { isStorableNote } from "./validate";
import { isItemRef, type ItemRef } from "../sync/cloudIndex";

/** What the relay or a push carries: a note as it now stands, to be merged as a chunk's would be. */
export interface Message {
  note: Note;
  /** Where its file lies in the sender's part of the shared space. */
  image?: ItemRef;
}

export const MESSAGE = objectFormat<Message>(
  2,
  // Format 1 had `type`. Its notes are taken from the shared space instead.
  ({ type, note, image }) =>
    type === undefined && isStorableNote(note) && (image === undefined || isItemRef(image)),
);

const NEWLINE = 0x0a;

/** One line of JSON, then the bytes of a drawing or a photo. */
export function messageToBytes(message: Message, file: Bytes = new Uint8Array()): Bytes {
  return concatBytes(pack(message, MESSAGE), Uint8Array.of(NEWLINE), file);
}

/** Throws `DamagedData` or `NewerFormat`. */
export function messageFromBytes<Value>(
  bytes: Bytes,
  format: Format<Value>,
): { message: Value; file: Bytes | null } {
  const end = bytes.indexOf(NEWLINE) + 1;
  const file = end < bytes.length ? bytes.slice(end) : null;
  return { message: unpack(bytes.subarray(0, end), format), file };
}

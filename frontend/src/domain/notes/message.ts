import { concatBytes } from "@noble/hashes/utils.js";

import type { Bytes } from "../bytes";
import { DamagedData, unwrap, wrap } from "../envelope";
import { hasFile, type Heart, type Note, type NoteRef } from "./note";
import { isHeart, isNote, isNoteFile, isNoteRef } from "./validate";
import type { MemberId } from "../records/model";

/**
 * What one phone tells the other. A new note travels under its own id and stamp; its tombstone,
 * or a heart on it, under new ones.
 */
export type Message = NoteRef &
  ({ type: "note"; note: Note } | { type: "heart"; on: NoteRef; heart: Heart });

const NEWLINE = 0x0a;

export function isMessage(value: unknown): value is Message {
  if (!isNoteRef(value)) return false;
  if (value.type === "note") return isNote(value.note);
  return value.type === "heart" && isNoteRef(value.on) && isHeart(value.heart);
}

/** The note that a message carries for the first time. */
export function newNoteIn(message: Message): Note | null {
  return message.type === "note" && message.note.kind !== "unsent" ? message.note : null;
}

/** One line of JSON, then the bytes of a drawing or a photo. */
export function messageToBytes(message: Message, file: Bytes = new Uint8Array()): Bytes {
  return concatBytes(new TextEncoder().encode(`${wrap(message)}\n`), file);
}

/** Throws `DamagedData` or `NewerFormat`, also when the sender speaks for someone else. */
export function messageFromBytes(
  bytes: Bytes,
  sender: MemberId,
): { message: Message; file: Bytes } {
  const end = bytes.indexOf(NEWLINE) + 1;
  const message = unwrap(new TextDecoder().decode(bytes.subarray(0, end)), isMessage);
  const file = bytes.slice(end);
  if ((message.type === "note" ? message.note.author : message.heart.by) !== sender) {
    throw new DamagedData("The message is not the sender's own");
  }
  if (message.type === "note" && hasFile(message.note.kind) && !isNoteFile(message.note, file)) {
    throw new DamagedData("The note's file is not what it claims to be");
  }
  return { message, file };
}

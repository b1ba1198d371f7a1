import { type Format, objectFormat } from "@/domain/envelope";
import type { ArchivedNote } from "@/domain/notes/delivery";
import type { Note } from "@/domain/notes/note";
import { PACKED_NOTES } from "@/domain/notes/page";
import type { CopyIds } from "@/domain/sync/catalog";
import { digest } from "@/domain/sync/digest";

// This folder alone knows format 1, and so it alone uses that format's names for things.

export const PAGE = { ...PACKED_NOTES, version: 1 };

export const LIST: Format<unknown[]> = { version: 1, isValid: Array.isArray };

export function anyObject<Value>(): Format<Value> {
  return objectFormat(1, () => true);
}

/** Format 1 kept how far a note had got in the note itself. */
export function archived(note: Note): ArchivedNote {
  const isDelivered = (note as Partial<ArchivedNote>).progress === "delivered";
  return { ...note, progress: isDelivered ? "delivered" : "sending" };
}

export function withoutProgress(old: Note): Note {
  const { progress: _, ...note } = archived(old);
  return note;
}

/** Its copy id outlasted a join. This one is a counter's own, and a phone and its cloud work out the same. */
export function copyIdOf({ copyId, counterId, memberId }: CopyIds): string {
  return digest([copyId, counterId, memberId]);
}

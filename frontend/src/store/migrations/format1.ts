import { type Format, objectFormat } from "@/domain/envelope";
import type { ArchivedNote } from "@/domain/notes/delivery";
import { PACKED_NOTES, type PackedNotes, unpackNotes } from "@/domain/notes/page";
import type { CopyIds } from "@/domain/sync/catalog";
import { digest } from "@/domain/sync/digest";

// This folder alone knows format 1, and so it alone uses that format's names for things.

export const PAGE = { ...PACKED_NOTES, version: 1 };

export const LIST: Format<unknown[]> = { version: 1, isValid: Array.isArray };

export function anyObject<Value>(): Format<Value> {
  return objectFormat(1, () => true);
}

/** A row held how far its note had got, before the note's other fields. */
export function notesOnPage({ people, rows }: PackedNotes): ArchivedNote[] {
  const delivered = new Set(rows.filter((row) => row[6] === "delivered").map(([id]) => id));
  const notes = unpackNotes({ people, rows: rows.map((row) => [...row.slice(0, 6), row[7]]) });
  return notes.map((note) => ({
    ...note,
    progress: delivered.has(note.id) ? "delivered" : "sending",
  }));
}

/**
 * Format 1 gave one copy id to all of a person's counters in turn. Format 2 gives each its own. The
 * phone and its cloud must arrive at the same one apart, so it is derived.
 */
export function copyIdOf({ copyId, counterId, memberId }: CopyIds): string {
  return digest([copyId, counterId, memberId]);
}

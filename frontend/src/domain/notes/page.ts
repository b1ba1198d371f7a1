import type { Instant } from "../calendar";
import { objectFormat } from "../envelope";
import {
  byStamp,
  hasContent,
  imageOfNote,
  isInSpan,
  isUnsent,
  mergeNote,
  type Note,
  type NoteRef,
  type Thread,
} from "./note";
import { isStorableNote } from "./validate";
import type { MemberId } from "../records/model";
import { isPlainObject } from "../records/shape";
import { type Stamp, ZERO_STAMP } from "../records/stamp";
import { bitsOf, cutIntoChunks, type Prefix } from "../sync/chunking";
import type { ImageRef } from "../sync/image";
import { MOST_NOTES_A_CHUNK } from "../sync/limits";

/** The notes of one span of time, oldest first. A page is stored as one value, and synced as one chunk. */
export interface Page {
  prefix: Prefix;
  notes: Note[];
  /** Some of its notes couldn't be read. */
  damaged: boolean;
}

/** What is known of a page without reading it. */
export interface PageSummary extends Omit<Page, "notes"> {
  digest: string;
  first: Stamp;
  last: Stamp;
  /** Texts, drawings and photos. */
  count: number;
  hasUnsent: boolean;
  images: ImageRef[];
  /** For everyone who wrote or got a note, about when their last one reaches the other's widget. */
  lastShowings: Record<MemberId, Instant>;
}

/** Rows take half the room of objects, and a phone's key-value store is small. */
export interface PackedNotes {
  people: MemberId[];
  rows: unknown[][];
}

export const PACKED_NOTES = objectFormat<PackedNotes>(
  2,
  ({ people, rows }) => Array.isArray(people) && Array.isArray(rows) && rows.every(Array.isArray),
);

export const PAGE_SUMMARY = objectFormat<PageSummary>(
  2,
  ({ prefix, digest, images, lastShowings }) =>
    typeof prefix === "string" &&
    typeof digest === "string" &&
    Array.isArray(images) &&
    isPlainObject(lastShowings),
);

/** Pages are cut by time. The end of the id only parts notes that have the same stamp. */
export function pageKeyOf({ id, stamp }: NoteRef): string {
  return bitsOf(stamp + id.slice(-4));
}

export function withNotes(held: readonly Note[], arriving: readonly Note[]): Note[] {
  const notes = new Map(held.map((note) => [note.id, note]));
  for (const note of arriving) notes.set(note.id, mergeNote(notes.get(note.id) ?? note, note));
  return [...notes.values()].sort(byStamp);
}

export function splitIfFull(page: Page): Page[] {
  if (page.notes.length <= MOST_NOTES_A_CHUNK) return [page];
  const parts = cutIntoChunks(page.notes, pageKeyOf, MOST_NOTES_A_CHUNK, page.prefix);
  return parts.map(([prefix, notes]) => ({ ...page, prefix, notes }));
}

export function summarize({ notes, ...page }: Page, digest: string): PageSummary {
  const lastShowings = Object.fromEntries(peopleIn(notes).map((member) => [member, 0]));
  const counted = notes.filter(hasContent);
  for (const { author, sentAt, opensOn } of counted) {
    const showsAt = Math.max(sentAt, opensOn ? Date.parse(opensOn) : 0);
    lastShowings[author] = Math.max(lastShowings[author] ?? 0, showsAt);
  }
  return {
    ...page,
    digest,
    first: notes[0]?.stamp ?? ZERO_STAMP,
    last: notes.at(-1)?.stamp ?? ZERO_STAMP,
    count: counted.length,
    hasUnsent: notes.some(isUnsent),
    images: notes.flatMap((note) => imageOfNote(note) ?? []),
    lastShowings,
  };
}

/** How much of a page is in a thread. With `some`, only reading the page can tell which notes. */
export function overlap(thread: Thread, page: PageSummary): "all" | "some" | "none" {
  const { self, partner, since, until = page.last } = thread;
  const { first, last, lastShowings: people } = page;
  const hasBoth = partner !== null && self in people && partner in people;
  if (!hasBoth || last < since || first > until) return "none";
  const isWithin = isInSpan(thread, first) && isInSpan(thread, last);
  return isWithin && Object.keys(people).length === 2 ? "all" : "some";
}

/** Equal notes give equal JSON, in whatever order their fields came. */
export function packNotes(notes: readonly Note[]): PackedNotes {
  const people = peopleIn(notes);
  const rows = notes.map(({ id, stamp, author, recipient, sentAt, kind, ...rest }) => {
    const fields = Object.fromEntries(Object.entries(rest).sort(([a], [b]) => (a < b ? -1 : 1)));
    return [id, stamp, people.indexOf(author), people.indexOf(recipient), sentAt, kind, fields];
  });
  return { people, rows };
}

/** Leaves out any row that is no note. */
export function unpackNotes({ people, rows }: PackedNotes): Note[] {
  const personAt = (place: unknown): unknown => typeof place === "number" && people[place];
  return rows
    .map(([id, stamp, from, to, sentAt, kind, fields]): unknown => {
      const [author, recipient] = [personAt(from), personAt(to)];
      return { ...(fields as object), id, stamp, author, recipient, sentAt, kind };
    })
    .filter(isStorableNote);
}

function peopleIn(notes: readonly Note[]): MemberId[] {
  return [...new Set(notes.flatMap(({ author, recipient }) => [author, recipient]))];
}

import type { Instant } from "../calendar";
import { byStamp, hasContent, mergeNote, type Note } from "./note";
import { isNote, knownFields } from "./validate";
import type { MemberId } from "../records/model";
import { isPlainObject } from "../records/shape";
import type { Stamp } from "../records/stamp";

/** The notes from one stamp up to the next page's, oldest first. */
export interface Page {
  from: Stamp;
  notes: Note[];
  /** Some of its notes couldn't be read. */
  damaged: boolean;
}

/** Rows take half the room of objects, and a phone's key-value store is small. */
interface PackedNotes {
  people: MemberId[];
  rows: unknown[][];
}

/** The longest note takes 7 KB, so the fullest page stays under 500 KB. */
const MOST_NOTES = 60;
/** Leaves room for notes that come late, and a screenful on the newest page. */
const NOTES_AFTER_SPLIT = 40;

export function withNotes(held: readonly Note[], arriving: readonly Note[]): Note[] {
  const notes = new Map(held.map((note) => [note.id, note]));
  for (const note of arriving.map(knownFields)) {
    notes.set(note.id, mergeNote(notes.get(note.id) ?? note, note));
  }
  return [...notes.values()].sort(byStamp);
}

export function splitIfFull(page: Page): Page[] {
  const pages: Page[] = [];
  let rest = page;
  while (rest.notes.length > MOST_NOTES) {
    const { from } = rest;
    const next = rest.notes.find(({ stamp }, index) => index >= NOTES_AFTER_SPLIT && stamp > from);
    if (!next) break;
    const [older, newer] = splitAt(rest, next.stamp);
    pages.push(older);
    rest = newer;
  }
  return [...pages, rest];
}

export function splitAt(page: Page, from: Stamp): [older: Page, newer: Page] {
  const found = page.notes.findIndex(({ stamp }) => stamp >= from);
  const cut = found < 0 ? page.notes.length : found;
  return [
    { ...page, notes: page.notes.slice(0, cut) },
    { from, notes: page.notes.slice(cut), damaged: false },
  ];
}

/** For each author, about when their last note reaches the other's widget. */
export function lastShowings(notes: readonly Note[]): Record<MemberId, Instant> {
  const last: Record<MemberId, Instant> = {};
  for (const { author, sentAt, opensOn } of notes.filter(hasContent)) {
    last[author] = Math.max(last[author] ?? 0, sentAt, opensOn ? Date.parse(opensOn) : 0);
  }
  return last;
}

export function packNotes(notes: readonly Note[]): PackedNotes {
  const people = [...new Set(notes.flatMap(({ author, recipient }) => [author, recipient]))];
  const rows = notes.map(({ id, stamp, author, recipient, sentAt, kind, progress, ...rest }) => {
    const [from, to] = [people.indexOf(author), people.indexOf(recipient)];
    return [id, stamp, from, to, sentAt, kind, progress, rest];
  });
  return { people, rows };
}

export function unpackNotes({ people, rows }: PackedNotes): Note[] {
  return rows.map(([id, stamp, from, to, sentAt, kind, progress, rest]) => {
    const [author, recipient] = [from, to].map((at) => people.find((_, index) => index === at));
    return { id, stamp, author, recipient, sentAt, kind, progress, ...(rest as object) } as Note;
  });
}

export function arePackedNotes(value: unknown): value is PackedNotes {
  if (!isPlainObject(value)) return false;
  const { people, rows } = value;
  if (!Array.isArray(people) || !Array.isArray(rows) || !rows.every(Array.isArray)) return false;
  return unpackNotes({ people: people as MemberId[], rows }).every(isNote);
}

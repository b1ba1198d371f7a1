import type { Day, Instant } from "../calendar";
import type { Size } from "../geometry";
import type { MemberId } from "../records/model";
import type { Stamp } from "../records/stamp";
import type { ImageRef } from "../sync/image";

/** An unsent note stays as a tombstone, so that no late copy can bring it back. */
export const NOTE_KINDS = ["text", "drawing", "photo", "tug", "unsent"] as const;

export type NoteKind = (typeof NOTE_KINDS)[number];

/** The id names a note, and the stamp says which page it is on. */
export interface NoteRef {
  id: string;
  stamp: Stamp;
}

export interface Heart {
  by: MemberId;
  stamp: Stamp;
  on: boolean;
}

export interface NoteContent {
  /** A stored note may be of a kind that only a newer release knows. */
  kind: NoteKind;
  text?: string;
  /** Of a photo. It is not `text`, which an earlier release refuses on a photo. */
  caption?: string;
  /** Of a drawing or a photo. */
  size?: Size;
  /** Of a drawing's or a photo's file. */
  digest?: string;
  /** The recipient sees nothing of the note before this day. */
  opensOn?: Day;
}

export interface Note extends NoteRef, NoteContent {
  author: MemberId;
  recipient: MemberId;
  sentAt: Instant;
  hearts?: Heart[];
}

/** The notes that may pass between two people: those that they wrote each other between two stamps. */
export interface Thread {
  self: MemberId;
  /** Null while an invite is open, when no note may pass. */
  partner: MemberId | null;
  since: Stamp;
  until?: Stamp;
}

const EXTENSIONS = new Map<NoteKind, string>([
  ["drawing", "json"],
  ["photo", "jpg"],
]);

/** Where a drawing's strokes or a photo's image lie among a counter's files; null for any other note. */
export function noteFile({ id, kind }: Pick<Note, "id" | "kind">): string | null {
  return hasFile(kind) ? `notes/${id}.${EXTENSIONS.get(kind)}` : null;
}

export function imageOfNote(note: Note): ImageRef | null {
  const file = noteFile(note);
  return file === null ? null : { id: note.id, stamp: note.stamp, digest: note.digest, file };
}

/** What its author wrote: a text, or a photo's caption. */
export function wordsOf({ text, caption }: NoteContent): string | undefined {
  return text ?? caption;
}

export function hasFile(kind: NoteKind): boolean {
  return EXTENSIONS.has(kind);
}

/** False for a tug and for a tombstone. */
export function hasContent({ kind }: NoteContent): boolean {
  return kind === "text" || hasFile(kind);
}

/** False for a tombstone, and for a kind that this release doesn't know. */
export function isShown(note: NoteContent): boolean {
  return hasContent(note) || note.kind === "tug";
}

export function isUnsent({ kind }: NoteContent): boolean {
  return kind === "unsent";
}

export function isOpen({ opensOn }: NoteContent, today: Day): boolean {
  return opensOn === undefined || opensOn <= today;
}

export function involves({ author, recipient }: Note, member: MemberId | null): boolean {
  return author === member || recipient === member;
}

export function isInSpan({ since, until }: Thread, stamp: Stamp): boolean {
  return stamp >= since && (until === undefined || stamp <= until);
}

export function isInThread(thread: Thread, note: Note): boolean {
  return (
    involves(note, thread.self) && involves(note, thread.partner) && isInSpan(thread, note.stamp)
  );
}

export function heartedBy({ hearts = [] }: Note): MemberId[] {
  return hearts.filter(({ on }) => on).map(({ by }) => by);
}

export function byStamp(a: NoteRef, b: NoteRef): number {
  return a.stamp + a.id < b.stamp + b.id ? -1 : 1;
}

export function tombstoneOf({ id, stamp, author, recipient, sentAt }: Note): Note {
  return { id, stamp, author, recipient, sentAt, kind: "unsent" };
}

/** Another copy of a note can unsend it or change its hearts, but never its words. */
export function mergeNote(held: Note, other: Note): Note {
  if (held.author !== other.author || held.stamp !== other.stamp) return held;
  if (isUnsent(held) || isUnsent(other)) return tombstoneOf(held);

  const { hearts: heldHearts = [], ...words } = held;
  const hearts = latestHearts([...heldHearts, ...(other.hearts ?? [])], held);
  return hearts.length > 0 ? { ...words, hearts } : words;
}

function latestHearts(hearts: Heart[], { author, recipient }: Note): Heart[] {
  hearts.sort((a, b) => (a.stamp < b.stamp ? 1 : -1));
  return [author, recipient].flatMap((member) => hearts.find(({ by }) => by === member) ?? []);
}

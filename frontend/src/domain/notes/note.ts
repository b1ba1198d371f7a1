import type { Day, Instant } from "../calendar";
import type { Size } from "../geometry";
import type { MemberId } from "../records/model";
import type { Stamp } from "../records/stamp";

/** An unsent note stays as a tombstone, so that no late copy can bring it back. */
export const NOTE_KINDS = ["text", "drawing", "photo", "tug", "unsent"] as const;

/** A note only ever moves forward through these. */
export const PROGRESS = ["sending", "sent", "delivered"] as const;

export type NoteKind = (typeof NOTE_KINDS)[number];
export type Progress = (typeof PROGRESS)[number];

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
  kind: NoteKind;
  text?: string;
  /** Of a drawing or a photo. */
  size?: Size;
  /** The recipient sees nothing of the note before this day. */
  opensOn?: Day;
}

export interface Note extends NoteRef, NoteContent {
  author: MemberId;
  recipient: MemberId;
  sentAt: Instant;
  progress: Progress;
  hearts?: Heart[];
}

const EXTENSIONS: Partial<Record<NoteKind, string>> = { drawing: "json", photo: "jpg" };

/** Where a drawing's strokes or a photo's image lie on the shelf; null for any other note. */
export function noteFile({ id, kind }: Pick<Note, "id" | "kind">): string | null {
  return hasFile(kind) ? `notes/${id}.${EXTENSIONS[kind]}` : null;
}

export function hasFile(kind: NoteKind): boolean {
  return kind in EXTENSIONS;
}

/** False for a tug and for a tombstone. */
export function hasContent({ kind }: NoteContent): boolean {
  return kind === "text" || hasFile(kind);
}

export function isOpen({ opensOn }: NoteContent, today: Day): boolean {
  return opensOn === undefined || opensOn <= today;
}

export function involves({ author, recipient }: Note, member: MemberId | null): boolean {
  return author === member || recipient === member;
}

export function heartedBy({ hearts = [] }: Note): MemberId[] {
  return hearts.filter(({ on }) => on).map(({ by }) => by);
}

export function byStamp(a: NoteRef, b: NoteRef): number {
  return a.stamp + a.id < b.stamp + b.id ? -1 : 1;
}

export function tombstoneOf({ id, stamp, author, recipient, sentAt }: Note): Note {
  return { id, stamp, author, recipient, sentAt, kind: "unsent", progress: "delivered" };
}

/** Joins two copies of a note. The order in which copies meet makes no difference. */
export function mergeNote(held: Note, other: Note): Note {
  if (held.author !== other.author) return held;
  if (held.kind === "unsent" || other.kind === "unsent") return tombstoneOf(held);
  const further = PROGRESS.indexOf(other.progress) > PROGRESS.indexOf(held.progress) ? other : held;
  const hearts = latestHearts([...(held.hearts ?? []), ...(other.hearts ?? [])], held);
  return { ...held, progress: further.progress, ...(hearts.length > 0 && { hearts }) };
}

function latestHearts(hearts: Heart[], { author, recipient }: Note): Heart[] {
  hearts.sort((a, b) => (a.stamp < b.stamp ? 1 : -1));
  return [author, recipient].flatMap((member) => hearts.find(({ by }) => by === member) ?? []);
}

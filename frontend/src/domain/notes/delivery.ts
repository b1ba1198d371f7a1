import { objectFormat } from "../envelope";
import { isInSpan, type Note, type NoteRef, type Thread } from "./note";
import { isNoteRef } from "./validate";
import type { MemberId } from "../records/model";

export interface UndeliveredNote {
  note: NoteRef;
  partner: MemberId;
}

/**
 * A change to a note that the partner's phone has yet to confirm. The note itself is replicated
 * whatever becomes of its entry, which only gets it there sooner and tells the screen how far it is.
 * A new note's entry has the note's own id and stamp.
 */
export interface OutboxEntry extends NoteRef, UndeliveredNote {
  change: "note" | "unsend" | "heart";
  /** The push that is still owed. */
  push: "alert" | "silent" | null;
  /** A push has been tried. Even one that failed may have arrived. */
  wasPushed?: boolean;
  /** How often the relay has refused it, or given no answer. */
  failures: number;
  /** The relay or the push service has taken it. */
  isForwarded: boolean;
  /** The digest of the first index that offered it in the shared space. */
  publishedIn: string | null;
}

/** By the entry's id. */
export type Outbox = Readonly<Record<string, OutboxEntry>>;

/** `abandoned` is on its way no longer: its pairing ended first, or it came from a backup. */
export type NoteState = "sending" | "sent" | "delivered" | "failed" | "abandoned";

/** A note outside the phone's storage, where no outbox says how far it got. */
export interface ArchivedNote extends Note {
  progress: "sending" | "delivered";
}

export const OUTBOX_ENTRY = objectFormat<OutboxEntry>(
  2,
  (entry) => isNoteRef(entry) && isNoteRef(entry.note) && Number.isInteger(entry.failures),
);

/** How long after an `ack` the partner's phone has to say that it saved the note. */
export const RECEIPT_WAIT_MS = 4000;

const MOST_FAILURES = 3;
const ANSWER_WAIT_MS = 10_000;
/** A poor mobile connection. */
const SLOW_BYTES_PER_MS = 15;

export function answerWait(sealedBytes: number): number {
  return ANSWER_WAIT_MS + 1000 * Math.floor(sealedBytes / SLOW_BYTES_PER_MS / 1000);
}

/** An entry for a new note. It owes no push, as suits one that another phone of this person's sent. */
export function quietEntry({ note: { id, stamp }, partner }: UndeliveredNote): OutboxEntry {
  const progress = { push: null, failures: 0, isForwarded: false, publishedIn: null };
  return { id, stamp, note: { id, stamp }, partner, change: "note", ...progress };
}

export function isEntryOf(thread: Thread, { note, partner }: OutboxEntry): boolean {
  return partner === thread.partner && isInSpan(thread, note.stamp);
}

export function hasLeft({ isForwarded, publishedIn }: OutboxEntry): boolean {
  return isForwarded || publishedIn !== null;
}

/** A heart or an unsend has no button to retry it with, so it never gives up. */
export function hasFailed(entry: OutboxEntry): boolean {
  return entry.change === "note" && entry.failures >= MOST_FAILURES && !hasLeft(entry);
}

/** `threads` are those that this phone still delivers to. */
export function noteState(entry: OutboxEntry | undefined, threads: readonly Thread[]): NoteState {
  if (!entry) return "delivered";
  if (!threads.some((thread) => isEntryOf(thread, entry))) return "abandoned";
  if (hasLeft(entry)) return "sent";
  return hasFailed(entry) ? "failed" : "sending";
}

import { isMessage, type Message, newNoteIn } from "./message";
import { hasFile, type Note, type Progress } from "./note";
import { isPlainObject } from "../records/shape";

/** A message in the outbox. */
export interface Parcel {
  message: Message;
  /** The pairing that it was written in. It goes to no other. */
  sharedId: string;
  failures: number;
  inCloud: boolean;
  /** Whether its next push shows an alert. Only the first ever does. */
  alerts: boolean;
}

/** `abandoned` never left, and never will: its pairing ended, or it came from a backup. */
export type NoteState = Progress | "failed" | "abandoned";

/** How long after an `ack` the partner's phone has to say that it saved the note. */
export const RECEIPT_WAIT_MS = 4000;

const MOST_FAILURES = 3;
const ANSWER_WAIT_MS = 10_000;
/** A poor mobile connection. */
const SLOW_BYTES_PER_MS = 15;

export function answerWait(sealedBytes: number): number {
  return ANSWER_WAIT_MS + 1000 * Math.floor(sealedBytes / SLOW_BYTES_PER_MS / 1000);
}

/** A heart or an unsend has no button to retry it with, so it never gives up. */
export function hasFailed({ message, failures }: Parcel): boolean {
  return failures >= MOST_FAILURES && newNoteIn(message) !== null;
}

export function noteState({ progress }: Note, parcel: Parcel | undefined): NoteState {
  if (progress === "delivered") return progress;
  if (parcel) return hasFailed(parcel) ? "failed" : progress;
  return progress === "sending" ? "abandoned" : progress;
}

export function holdsFreeNote(parcel: Parcel): boolean {
  const note = newNoteIn(parcel.message);
  return note !== null && hasFile(note.kind) && (parcel.inCloud || !hasFailed(parcel));
}

export function isParcel(value: unknown): value is Parcel {
  return (
    isPlainObject(value) &&
    isMessage(value.message) &&
    typeof value.sharedId === "string" &&
    Number.isInteger(value.failures)
  );
}

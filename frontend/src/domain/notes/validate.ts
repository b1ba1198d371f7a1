import { UUID } from "@sincewe/protocol/formats";
import { MAX_SEALED_BYTES } from "@sincewe/protocol/relay";
import { fitsCharacters } from "@sincewe/protocol/text";

import type { Bytes } from "../bytes";
import { isDay, LATEST_DAY } from "../calendar";
import { strokesFromBytes } from "./drawing";
import { hasFile, type Heart, type Note, NOTE_KINDS, type NoteRef, PROGRESS } from "./note";
import { isJpeg } from "../photos/isJpeg";
import { TEXT_LIMITS } from "../records/limits";
import { isName, isPlainObject } from "../records/shape";
import { isStamp } from "../records/stamp";

// These run over each page that the thread scrolls to, where a schema library would be felt.

/** Leaves room, under the relay's limit, for the note's own fields and its seal. */
export const MAX_FILE_BYTES = MAX_SEALED_BYTES - 1024;

const MAX_SIDE = 16_384;
const LAST_INSTANT = Date.parse(LATEST_DAY);

export function isNoteRef(value: unknown): value is NoteRef & Record<string, unknown> {
  if (!isPlainObject(value)) return false;
  return typeof value.id === "string" && UUID.test(value.id) && isStamp(value.stamp);
}

export function isHeart(value: unknown): value is Heart {
  if (!isPlainObject(value)) return false;
  return isName(value.by) && isStamp(value.stamp) && typeof value.on === "boolean";
}

export function isNote(value: unknown): value is Note {
  if (!isNoteRef(value)) return false;
  const { sentAt, text, size, opensOn, hearts = [] } = value;
  const kind = NOTE_KINDS.find((known) => known === value.kind);
  return (
    kind !== undefined &&
    isName(value.author) &&
    isName(value.recipient) &&
    isBetween(sentAt, 0, LAST_INSTANT) &&
    PROGRESS.some((known) => known === value.progress) &&
    (kind === "text" ? isNoteText(text) : text === undefined) &&
    (hasFile(kind) ? isSize(size) : size === undefined) &&
    (opensOn === undefined || isDay(opensOn)) &&
    Array.isArray(hearts) &&
    hearts.length <= 2 &&
    hearts.every(isHeart)
  );
}

/** Whether these bytes can be the file of this drawing or photo. */
export function isNoteFile({ kind }: Note, bytes: Bytes): boolean {
  if (bytes.length > MAX_FILE_BYTES) return false;
  if (kind === "drawing") return strokesFromBytes(bytes) !== null;
  return kind === "photo" && isJpeg(bytes);
}

/** Builds a note anew from its known fields, so that nothing else can swell a page. */
export function knownFields(note: Note): Note {
  const { id, stamp, author, recipient, sentAt, kind, progress, text, size, opensOn, hearts } =
    note;
  return {
    ...{ id, stamp, author, recipient, sentAt, kind, progress },
    ...(text && { text }),
    ...(size && { size: { width: size.width, height: size.height } }),
    ...(opensOn && { opensOn }),
    ...(hearts && { hearts: hearts.map(({ by, stamp, on }) => ({ by, stamp, on })) }),
  };
}

function isNoteText(text: unknown): boolean {
  return typeof text === "string" && text !== "" && fitsCharacters(text, TEXT_LIMITS.note);
}

function isSize(size: unknown): boolean {
  return isPlainObject(size) && [size.width, size.height].every((n) => isBetween(n, 1, MAX_SIDE));
}

function isBetween(value: unknown, lowest: number, highest: number): boolean {
  return typeof value === "number" && value >= lowest && value <= highest;
}

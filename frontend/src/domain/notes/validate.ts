import { UUID } from "@sincewe/protocol/formats";
import { MAX_SEALED_BYTES } from "@sincewe/protocol/relay";
import { fitsCharacters } from "@sincewe/protocol/text";

import { jsonToBytes } from "../bytes";
import type { Bytes } from "../bytes";
import { isDay, LATEST_DAY } from "../calendar";
import { strokesFromBytes } from "./drawing";
import {
  hasFile,
  type Heart,
  type Note,
  NOTE_KINDS,
  type NoteRef,
  type NoteContent,
  type NoteKind,
} from "./note";
import { isJpeg } from "../photos/isJpeg";
import { TEXT_LIMITS } from "../records/limits";
import { isName, isPlainObject } from "../records/shape";
import { isStamp } from "../records/stamp";

// These run over each page that the thread scrolls to, where a schema library would be felt.

/** Leaves room, under the relay's limit, for the note's own fields and its seal. */
export const MAX_FILE_BYTES = MAX_SEALED_BYTES - 1024;

const MAX_SIDE = 16_384;
const MAX_NOTE_BYTES = 8192;
const KNOWN_FIELDS = new Set<string>([
  ...(["id", "stamp", "author", "recipient", "sentAt", "hearts"] satisfies (keyof Note)[]),
  ...(["kind", "text", "caption", "size", "digest", "opensOn"] satisfies (keyof NoteContent)[]),
]);
const LAST_INSTANT = Date.parse(LATEST_DAY);

export function isNoteRef(value: unknown): value is NoteRef & Record<string, unknown> {
  if (!isPlainObject(value)) return false;
  return typeof value.id === "string" && UUID.test(value.id) && isStamp(value.stamp);
}

export function isHeart(value: unknown): value is Heart {
  if (!isPlainObject(value) || Object.keys(value).length > 3) return false;
  return isName(value.by) && isStamp(value.stamp) && typeof value.on === "boolean";
}

/** A kind or a field that only a newer release knows passes unread, within a limit of size. */
export function isStorableNote(value: unknown): value is Note {
  if (!isNoteRef(value) || !isName(value.kind)) return false;
  const { sentAt, opensOn, hearts = [] } = value;
  const kind = NOTE_KINDS.find((known) => known === value.kind);
  const isWhollyKnown = kind && Object.keys(value).every((field) => KNOWN_FIELDS.has(field));
  return (
    isName(value.author) &&
    isName(value.recipient) &&
    isBetween(sentAt, 0, LAST_INSTANT) &&
    (opensOn === undefined || isDay(opensOn)) &&
    Array.isArray(hearts) &&
    hearts.length <= 2 &&
    hearts.every(isHeart) &&
    (!kind || hasContentOf(kind, value)) &&
    (isWhollyKnown || jsonToBytes(value).length <= MAX_NOTE_BYTES)
  );
}

export function isNote(value: unknown): value is Note {
  return isStorableNote(value) && NOTE_KINDS.includes(value.kind);
}

/** Whether these bytes can be the file of this drawing or photo. */
export function isNoteFile({ kind }: Note, bytes: Bytes): boolean {
  if (bytes.length > MAX_FILE_BYTES) return false;
  if (kind === "drawing") return strokesFromBytes(bytes) !== null;
  return kind === "photo" && isJpeg(bytes);
}

/** Builds a note anew from the fields that this release knows. */
export function knownFields(note: Note): Note {
  const known = Object.entries(note).filter(([field]) => KNOWN_FIELDS.has(field));
  return Object.fromEntries(known) as unknown as Note;
}

function hasContentOf(kind: NoteKind, fields: Record<string, unknown>): boolean {
  const { text, caption, size, digest } = fields;
  return (
    (kind === "text" ? isText(text, TEXT_LIMITS.note) : text === undefined) &&
    (caption === undefined || (kind === "photo" && isText(caption, TEXT_LIMITS.photoCaption))) &&
    (hasFile(kind) ? isSize(size) : size === undefined) &&
    (digest === undefined || isName(digest))
  );
}

function isText(text: unknown, limit: number): boolean {
  return typeof text === "string" && text !== "" && fitsCharacters(text, limit);
}

function isSize(size: unknown): boolean {
  if (!isPlainObject(size) || Object.keys(size).length > 2) return false;
  return [size.width, size.height].every((n) => isBetween(n, 1, MAX_SIDE));
}

function isBetween(value: unknown, lowest: number, highest: number): boolean {
  return typeof value === "number" && value >= lowest && value <= highest;
}

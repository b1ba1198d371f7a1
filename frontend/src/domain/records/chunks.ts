import type { Format } from "../envelope";
import type { Entry, Row } from "./ledger";
import { AUTHORED_TABLES, type MemberId, PERSONAL_TABLES, type Photo, PHOTO_TABLES } from "./model";
import { photoFile } from "./photoFile";
import { exists } from "./read";
import type { Stamp } from "./stamp";
import { bitsOf, cutIntoChunks } from "../sync/chunking";
import type { ImageRef } from "../sync/image";
import { MOST_RECORDS_A_CHUNK } from "../sync/limits";

/** Each entry is checked by itself, so that a bad one costs no other. */
export const RECORD_CHUNK: Format<unknown[]> = { version: 2, isValid: Array.isArray };

/** These hold a row or two, and share a chunk. */
const SMALL_TABLES = ["counter", "widget", "members", "preferences"];

/** Each chunk with its name. Equal records give equal JSON, in whatever order their fields came. */
export function recordChunks(entries: readonly Entry[]): [name: string, entries: Entry[]][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of [...entries].sort((a, b) => (a[0] + a[1] < b[0] + b[1] ? -1 : 1))) {
    const group = SMALL_TABLES.includes(entry[0]) ? "counter" : entry[0];
    if (!groups.get(group)?.push(entry)) groups.set(group, [entry]);
  }
  const keyOf = ([, id]: Entry): string => bitsOf(id.slice(0, 8)).padEnd(32, "0");
  return [...groups].flatMap(([group, rows]) =>
    cutIntoChunks(rows, keyOf, MOST_RECORDS_A_CHUNK).map(([prefix, chunk]): [string, Entry[]] => [
      `${group}.${prefix}`,
      chunk,
    ]),
  );
}

/** An entry as it leaves the phone: its fields in order, and without this release's opinion of them. */
export function canonical([table, id, { fields, deleted }]: Entry): Entry {
  const sorted = Object.entries(fields).sort(([a], [b]) => (a < b ? -1 : 1));
  return [table, id, { fields: Object.fromEntries(sorted), deleted }];
}

export function imageOfRecord([table, id, row]: Entry): ImageRef | null {
  if (!PHOTO_TABLES.some((name) => name === table) || !exists(row)) return null;
  const [stamp = ""] = row.fields.createdAt ?? [];
  const valueOf = (field: keyof Photo): string | undefined => row.fields[field]?.[1] as string;
  return {
    id,
    stamp,
    isUrgent: table === "photos",
    file: photoFile(id),
    key: valueOf("key"),
    digest: valueOf("digest"),
  };
}

/** Whether a record may pass between these members. An earlier partner's never does. */
export function isSharedBetween(
  members: readonly (MemberId | null)[],
  [table, id, { fields }]: Entry,
): boolean {
  const author = AUTHORED_TABLES.includes(table) && fields.addedBy?.[1];
  if (author) return members.some((member) => member === author);
  return table === "members" ? members.includes(id) : !PERSONAL_TABLES.includes(table);
}

/** What a record holds that was written by a certain stamp; null if nothing. */
export function writtenBy(until: Stamp, [table, id, row]: Entry): Entry | null {
  const cells = Object.entries(row.fields).filter(([, [stamp]]) => stamp <= until);
  const deleted = row.deleted && row.deleted <= until ? row.deleted : undefined;
  const early: Row = { ...row, fields: Object.fromEntries(cells), deleted };
  return cells.length > 0 || deleted ? [table, id, early] : null;
}

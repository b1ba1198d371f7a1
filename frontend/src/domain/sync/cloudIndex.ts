import isEqual from "fast-deep-equal";

import { type Format, objectFormat } from "../envelope";
import { isPlainObject } from "../records/shape";

/** Where an item lies in a space. */
export interface ItemRef {
  /** Letters, digits, `.`, `_` and `-`; at most 200 of them. */
  name: string;
  /** The cloud's own id for it, on a cloud that doesn't go by names. */
  id?: string;
}

export interface ChunkEntry {
  digest: string;
  /** Missing when the other side was seen to hold the same chunk, so that it needed no upload. */
  item?: ItemRef;
}

/** By the chunk's name. */
export type ChunkEntries = Readonly<Record<string, ChunkEntry>>;

/** Entries that differ from the rolled-up ones. Null stands for a chunk that has since split or gone. */
export type RecentEntries = Readonly<Record<string, ChunkEntry | null>>;

/** What one writer holds, as it tells a space. It is written after all that it names. */
export interface CloudIndex<Header> {
  /** Of all the chunks' digests together. */
  digest: string;
  /** The other side's digest as this writer last merged it; null when that is `digest` too. */
  merged: string | null;
  /** An item of older entries, which keeps the index small. */
  rollUp: ItemRef | null;
  recent: RecentEntries;
  /** The other side's uploads that this writer couldn't read, and asks to be written again. */
  unreadable: string[];
  header: Header;
}

export const ROLL_UP = objectFormat<ChunkEntries>(2, (all) => Object.values(all).every(isEntry));

export function indexFormat<Header>(
  isHeader: (fields: Record<string, unknown>) => boolean,
): Format<CloudIndex<Header>> {
  return objectFormat(
    2,
    ({ digest, rollUp, recent, unreadable, header }) =>
      typeof digest === "string" &&
      (rollUp === null || isItemRef(rollUp)) &&
      isPlainObject(recent) &&
      Object.values(recent).every((entry) => entry === null || isEntry(entry)) &&
      Array.isArray(unreadable) &&
      isPlainObject(header) &&
      isHeader(header),
  );
}

export function withRecent(rolledUp: ChunkEntries, recent: RecentEntries): ChunkEntries {
  const entries = { ...rolledUp };
  for (const [name, entry] of Object.entries(recent)) {
    if (entry) entries[name] = entry;
    else delete entries[name];
  }
  return entries;
}

export function recentSince(rolledUp: ChunkEntries, entries: ChunkEntries): RecentEntries {
  const changed = Object.keys({ ...rolledUp, ...entries }).filter(
    (name) => !isEqual(rolledUp[name], entries[name]),
  );
  return Object.fromEntries(changed.sort().map((name) => [name, entries[name] ?? null]));
}

/**
 * Names one upload in `unreadable`. A chunk goes by its digest, so that one which is refused again
 * changes nothing in the reader's index, and the two phones don't answer each other for ever.
 */
export function uploadName({ name }: ItemRef, digest?: string): string {
  return digest ?? name;
}

export function refOf({ name, id }: ItemRef): ItemRef {
  return id === undefined ? { name } : { name, id };
}

/** It may come from the partner's phone, and goes into a request. */
export function isItemRef(value: unknown): value is ItemRef {
  if (!isPlainObject(value)) return false;
  const { name, id = "" } = value;
  return typeof name === "string" && /^[\w.-]{1,200}$/.test(name) && typeof id === "string";
}

function isEntry(value: unknown): boolean {
  if (!isPlainObject(value)) return false;
  return typeof value.digest === "string" && (value.item === undefined || isItemRef(value.item));
}

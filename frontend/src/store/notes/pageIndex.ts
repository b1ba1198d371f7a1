import type { Instant } from "@/domain/calendar";
import { DamagedData, type Guard } from "@/domain/envelope";
import { arePackedNotes, lastShowings, unpackNotes } from "@/domain/notes/page";
import type { MemberId } from "@/domain/records/model";
import { isPlainObject } from "@/domain/records/shape";
import { isStamp, type Stamp } from "@/domain/records/stamp";

import type { Shelf } from "../storage/shelf";

/** What is known of a page without reading it. */
export interface PageEntry {
  from: Stamp;
  /** Changes whenever the page does. */
  edition: string;
  /** How many damaged values were left behind. Each keeps its key, and the page takes the next. */
  copy: number;
  damaged: boolean;
  lastShowings: Record<MemberId, Instant>;
}

export const INDEX_KEY = "notes/index";
const PAGES = "notes/pages/";

export function pageKey({ from, copy }: Pick<PageEntry, "from" | "copy">): string {
  return `${PAGES}${from}/${copy}`;
}

/** Oldest first. A lost index is made again from the pages. */
export async function readIndex(shelf: Shelf, newEdition: () => string): Promise<PageEntry[]> {
  const stored = await readIfWhole(shelf, INDEX_KEY, isIndex);
  if (stored) return stored;
  const rebuilt = await indexOfPages(shelf, newEdition());
  if (rebuilt.length > 0) await shelf.write({ [INDEX_KEY]: rebuilt });
  return rebuilt;
}

/** Null for a value that is missing or damaged. */
export async function readIfWhole<Value>(
  shelf: Shelf,
  key: string,
  isValid: Guard<Value>,
): Promise<Value | null> {
  try {
    return await shelf.read(key, isValid);
  } catch (error) {
    if (error instanceof DamagedData) return null;
    throw error;
  }
}

async function indexOfPages(shelf: Shelf, edition: string): Promise<PageEntry[]> {
  const { values, damagedKeys } = await shelf.readAll(PAGES, arePackedNotes);
  const whole = new Map(values.map(([key, packed]) => [key, unpackNotes(packed)]));
  const entries = [...whole.keys(), ...damagedKeys].map((key): PageEntry => {
    const [from = "", copy] = key.slice(PAGES.length).split("/");
    const showings = lastShowings(whole.get(key) ?? []);
    return { from, edition, copy: Number(copy), damaged: copy !== "0", lastShowings: showings };
  });
  return entries
    .sort((a, b) => (a.from === b.from ? a.copy - b.copy : a.from < b.from ? -1 : 1))
    .filter(({ from }, index) => from !== entries[index + 1]?.from);
}

function isIndex(value: unknown): value is PageEntry[] {
  return Array.isArray(value) && value.every(isEntry);
}

function isEntry(value: unknown): boolean {
  return (
    isPlainObject(value) &&
    isStamp(value.from) &&
    typeof value.edition === "string" &&
    Number.isInteger(value.copy) &&
    isPlainObject(value.lastShowings)
  );
}

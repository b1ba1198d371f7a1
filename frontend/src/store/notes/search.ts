import { isShown, type Note } from "@/domain/notes/note";
import type { PageSummary } from "@/domain/notes/page";
import { searchEntries, type SearchEntry } from "@/domain/notes/search";
import type { Stamp } from "@/domain/records/stamp";

import { SCREENFUL_OF_NOTES } from "./slice";
import type { NoteStore } from "./storage/NoteStore";
import { withNoteStore } from "./storage/saveNotes";
import { currentStorage } from "../records/thunks";
import { timeSlice } from "../timeSlice";
import type { Thunk } from "../types";

/** What a screen has made of each page, by the page's digest, so that it rereads only what changes. */
export type PageCache<Item> = Map<string, Item[]>;

export interface SearchIndex {
  /** Newest first. */
  entries: readonly SearchEntry[];
  isComplete: boolean;
}

export interface StampRange {
  first: Stamp;
  last: Stamp;
}

export interface Excerpt {
  /** Oldest first. */
  notes: Note[];
  hasOlder: boolean;
  hasNewer: boolean;
}

const PAGES_AT_A_TIME = 4;
/** Each report is searched from its start, so they come ever further apart. */
const GROWTH_BETWEEN_REPORTS = 3;

/** Reads the thread from its newest page back, and reports the index as it grows. It is never stored. */
export function readSearchIndex(
  cache: PageCache<SearchEntry>,
  report: (index: SearchIndex) => void,
  signal?: AbortSignal,
): Thunk {
  return async (dispatch) => {
    const storage = dispatch(currentStorage());
    const unread = await dispatch(withNoteStore(storage, ({ summaries }) => [...summaries]));
    const entries: SearchEntry[] = [];
    const pause = timeSlice();

    for (let reported = 0; !signal?.aborted; await pause()) {
      if (unread.length === 0) return report({ entries, isComplete: true });
      if (entries.length > reported * GROWTH_BETWEEN_REPORTS) {
        report({ entries: [...entries], isComplete: false });
        reported = entries.length;
      }
      const pages = unread.splice(-PAGES_AT_A_TIME).reverse();
      const read = withNoteStore(storage, (store) => readPages(store, pages, cache, searchEntries));
      entries.push(...(await dispatch(read)));
    }
  };
}

/** The thread between two stamps, and a screenful more on each side. */
export function readExcerpt(
  { first, last }: StampRange,
  cache: PageCache<Note>,
): Thunk<Promise<Excerpt>> {
  return (dispatch) =>
    dispatch(
      withNoteStore(dispatch(currentStorage()), async (store) => {
        const { summaries } = store;
        const older = beyondScreenful(summaries.filter((page) => page.last < first).reverse());
        const newer = beyondScreenful(summaries.filter((page) => page.first > last));
        const pages = summaries.filter((page) => !older.has(page) && !newer.has(page));
        const notes = await readPages(store, pages, cache, (all) => all.filter(isShown));
        return { notes, hasOlder: older.size > 0, hasNewer: newer.size > 0 };
      }),
    );
}

function beyondScreenful(nearestFirst: readonly PageSummary[]): Set<PageSummary> {
  const beyond = new Set<PageSummary>();
  let count = 0;
  for (const page of nearestFirst) {
    if (count >= SCREENFUL_OF_NOTES) beyond.add(page);
    count += page.count;
  }
  return beyond;
}

async function readPages<Item>(
  store: NoteStore,
  pages: readonly PageSummary[],
  cache: PageCache<Item>,
  itemsOf: (notes: Note[]) => Item[],
): Promise<Item[]> {
  const reads = pages.map(async ({ prefix, digest }) => {
    const items = cache.get(digest) ?? itemsOf((await store.read(prefix)).notes);
    cache.set(digest, items);
    return items;
  });
  return (await Promise.all(reads)).flat();
}

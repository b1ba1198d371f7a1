import { pack } from "@/domain/envelope";
import { byStamp, isUnsent, type Note, noteFile, type NoteRef } from "@/domain/notes/note";
import {
  PACKED_NOTES,
  packNotes,
  type Page,
  PAGE_SUMMARY,
  pageKeyOf,
  type PageSummary,
  splitIfFull,
  summarize,
  unpackNotes,
  withNotes,
} from "@/domain/notes/page";
import { thumbnailFile } from "@/domain/records/photoFile";
import { type Prefix, prefixFor } from "@/domain/sync/chunking";
import type { Cipher } from "@/services/Cipher";

import { memoize } from "../../memoize";
import { digestOf } from "../../sealing";
import type { CounterStorage } from "../../storage/CounterStorage";

export interface Saved {
  /** Notes and tombstones that weren't there. */
  added: Note[];
  /** Tombstones that weren't there, whether or not their notes were. */
  unsent: Note[];
}

const [PAGES, SUMMARIES] = ["thread/pages/", "thread/summaries/"];

const pageKey = ({ prefix, digest }: PageSummary): string => `${PAGES}${prefix}/${digest}`;

/**
 * One counter's notes, a page to a value. A changed page is written under a new key, and counts once
 * its summary names that key. A split counts once the old page's summary has gone.
 */
export class NoteStore {
  /** What has changed since the screen was last told. */
  news = { pages: [] as Page[], foundDamage: false };

  private constructor(
    readonly storage: CounterStorage,
    private readonly cipher: Cipher,
    /** Oldest first. */
    public summaries: readonly PageSummary[],
  ) {}

  /** Reads the summaries, and finishes any write that was cut short. */
  static of = memoize(async (storage: CounterStorage, cipher: Cipher) => {
    const keys = (await storage.keys("thread/")).sort();
    const found = await storage.readMany(
      keys.filter((key) => key.startsWith(SUMMARIES)),
      PAGE_SUMMARY,
    );
    const summaries: PageSummary[] = [];
    const stale = found.damagedKeys;
    for (const [key, summary] of found.values) {
      const last = summaries.at(-1);
      if (last && summary.prefix.startsWith(last.prefix)) stale.push(key);
      else summaries.push(summary);
    }
    await storage.remove(stale);

    const store = new NoteStore(storage, cipher, summaries);
    const unnamed = (all: string[]): string[] => {
      const named = new Set(store.summaries.map(pageKey));
      return all.filter((key) => key.startsWith(PAGES) && !named.has(key));
    };
    const strays = await storage.readMany(unnamed(keys), PACKED_NOTES);
    for (const [, packed] of strays.values) await store.save(unpackNotes(packed));
    await storage.remove(unnamed(strays.values.map(([key]) => key)));
    return store;
  });

  /** A damaged value is left as it is, and its page goes on empty until a cloud mends it. */
  async read(prefix: Prefix): Promise<Page> {
    const summary = this.summaries.findLast((each) => each.prefix === prefix);
    if (!summary) return { prefix, notes: [], damaged: false };
    const packed = await this.storage.read(pageKey(summary), PACKED_NOTES);
    if (packed) return { prefix, notes: unpackNotes(packed), damaged: summary.damaged };

    const page = { prefix, notes: [], damaged: true };
    this.news.foundDamage = true;
    await this.write(prefix, [page]);
    return page;
  }

  /** Those of the notes that are here. `isWorthReading` can spare pages that are of no interest. */
  async find(refs: readonly NoteRef[], isWorthReading = (_: PageSummary) => true): Promise<Note[]> {
    const found: Note[] = [];
    for (const [prefix, wanted] of this.byPage(refs)) {
      if (!this.summaries.some((summary) => summary.prefix === prefix && isWorthReading(summary)))
        continue;
      const { notes } = await this.read(prefix);
      found.push(...notes.filter((note) => wanted.some(({ id }) => id === note.id)));
    }
    return found;
  }

  /** Merges notes in, and removes the files of those that are unsent. */
  async save(notes: readonly Note[]): Promise<Saved> {
    const saved: Saved = { added: [], unsent: [] };
    for (const [prefix, arriving] of this.byPage(notes)) {
      const page = await this.read(prefix);
      const merged = withNotes(page.notes, arriving);
      const [held, wasGone] = [idsOf(page.notes), idsOf(page.notes.filter(isUnsent))];
      saved.added.push(...merged.filter(({ id }) => !held.has(id)));
      saved.unsent.push(...merged.filter((note) => isUnsent(note) && !wasGone.has(note.id)));

      const oldKeys = await this.write(prefix, splitIfFull({ ...page, notes: merged }));
      const gone = idsOf(merged.filter(isUnsent));
      for (const note of [...page.notes, ...arriving]) {
        const file = gone.has(note.id) && noteFile(note);
        if (file && note.kind === "photo") await this.storage.files.remove(thumbnailFile(file));
        if (file) await this.storage.files.remove(file);
      }
      // Last, so that a launch after a crash still finds which files are to go.
      await this.storage.remove(oldKeys);
    }
    return saved;
  }

  /** Takes the mark off the damaged pages that a chunk with this prefix covers. */
  async markMended(chunk: Prefix): Promise<void> {
    for (const { prefix, damaged } of this.summaries) {
      if (damaged && (chunk.startsWith(prefix) || prefix.startsWith(chunk))) {
        await this.write(prefix, [{ ...(await this.read(prefix)), damaged: false }]);
      }
    }
  }

  private byPage<Ref extends NoteRef>(refs: readonly Ref[]): Map<Prefix, Ref[]> {
    const prefixes = this.summaries.map(({ prefix }) => prefix);
    const groups = new Map<Prefix, Ref[]>();
    let prefix: Prefix | undefined;
    for (const ref of [...refs].sort(byStamp)) {
      const key = pageKeyOf(ref);
      if (prefix === undefined || !key.startsWith(prefix)) prefix = prefixFor(key, prefixes);
      if (!groups.get(prefix)?.push(ref)) groups.set(prefix, [ref]);
    }
    return groups;
  }

  /** Puts pages in the place of the one with this prefix, and gives the key that it no longer needs. */
  private async write(prefix: Prefix, pages: Page[]): Promise<string[]> {
    const { storage, cipher } = this;
    const old = this.summaries.findLast((summary) => summary.prefix === prefix);
    const written = await Promise.all(
      pages.map(async (page) => {
        const packed = packNotes(page.notes);
        return {
          packed,
          summary: summarize(page, await digestOf(cipher, pack(packed, PACKED_NOTES))),
        };
      }),
    );
    const summaries = written.map(({ summary }) => summary);
    const same = old && summaries.find((summary) => pageKey(summary) === pageKey(old));
    if (same && same.damaged === old.damaged) return [];

    await storage.write(
      Object.fromEntries(written.map(({ summary, packed }) => [pageKey(summary), packed])),
      PACKED_NOTES,
    );
    await storage.write(
      Object.fromEntries(summaries.map((summary) => [SUMMARIES + summary.prefix, summary])),
      PAGE_SUMMARY,
    );
    if (old && pages[0]?.prefix !== prefix) await storage.remove([SUMMARIES + prefix]);

    const others = this.summaries.filter((summary) => summary !== old);
    this.summaries = [...others, ...summaries].sort((a, b) => (a.prefix < b.prefix ? -1 : 1));
    this.news.pages.push(...pages);
    return old && !same ? [pageKey(old)] : [];
  }
}

function idsOf(notes: readonly Note[]): Set<string> {
  return new Set(notes.map(({ id }) => id));
}

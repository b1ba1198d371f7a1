import isEqual from "fast-deep-equal";

import { type Note, noteFile, type NoteRef } from "@/domain/notes/note";
import {
  arePackedNotes,
  lastShowings,
  packNotes,
  type Page,
  splitAt,
  splitIfFull,
  unpackNotes,
  withNotes,
} from "@/domain/notes/page";
import { type Stamp, ZERO_STAMP } from "@/domain/records/stamp";
import type { Randomness } from "@/services/Randomness";

import { INDEX_KEY, type PageEntry, pageKey, readIfWhole, readIndex } from "./pageIndex";
import type { Shelf } from "../storage/shelf";

type Values = Readonly<Record<string, unknown>>;

/** The notes on one shelf, for the length of one job. It reads only the pages that it must. */
export class Notebook {
  /** The pages that this job has written. */
  readonly written: Page[] = [];
  foundDamage = false;

  private constructor(
    readonly shelf: Shelf,
    /** Oldest first. */
    public index: readonly PageEntry[],
    private readonly newEdition: () => string,
  ) {}

  static async open(shelf: Shelf, random: Randomness): Promise<Notebook> {
    const newEdition = (): string => random.uuid().slice(-12);
    return new Notebook(shelf, await readIndex(shelf, newEdition), newEdition);
  }

  /** The page that a stamp falls on. */
  async pageAt(stamp: Stamp): Promise<Page> {
    const entry = this.entryAt(stamp);
    if (!entry) return { from: ZERO_STAMP, notes: [], damaged: false };
    const { from, damaged } = entry;
    const packed = await readIfWhole(this.shelf, pageKey(entry), arePackedNotes);
    if (!packed) return this.setAside(entry);
    // A split that was cut short leaves the next page's notes on this one too.
    const end = this.index.find((next) => next.from > from)?.from;
    return { from, damaged, notes: unpackNotes(packed).filter((note) => !end || note.stamp < end) };
  }

  async find({ id, stamp }: NoteRef): Promise<Note | undefined> {
    return (await this.pageAt(stamp)).notes.find((note) => note.id === id);
  }

  /**
   * Merges notes in, and gives those that are new. Their files must be there already.
   * `alongside` is stored in the same write.
   */
  async save(notes: readonly Note[], alongside: Values = {}): Promise<Note[]> {
    const changed: Page[] = [];
    const added: Note[][] = [];
    const unsent: Note[] = [];
    for (const [from, arriving] of this.byPage(notes)) {
      const page = await this.pageAt(from);
      const merged = withNotes(page.notes, arriving);
      if (!isEqual(merged, page.notes)) changed.push(...splitIfFull({ ...page, notes: merged }));
      const held = idsOf(page.notes);
      const gone = idsOf(merged.filter(({ kind }) => kind === "unsent"));
      added.push(merged.filter(({ id }) => !held.has(id)));
      unsent.push(...[...page.notes, ...arriving].filter(({ id }) => gone.has(id)));
    }
    if (changed.length > 0) await this.write(changed, alongside);
    for (const name of unsent.flatMap((note) => noteFile(note) ?? [])) {
      await this.shelf.files.remove(name);
    }
    return added.flat();
  }

  /**
   * Merges in a page of the private copy, which makes good any damage to that page here. If this
   * phone has nothing to add to it, the page gets `editionIfSame`.
   */
  async restore(from: Stamp, notes: readonly Note[], editionIfSame: string): Promise<void> {
    const [older, newer] = splitAt(await this.pageAt(from), from);
    if (older.from !== from) await this.write(newer.notes.length > 0 ? [older, newer] : [newer]);
    await this.save(notes);
    const mended = { ...(await this.pageAt(from)), damaged: false };
    await this.write([mended], {}, isEqual(mended.notes, notes) ? editionIfSame : undefined);
  }

  private entryAt(stamp: Stamp): PageEntry | undefined {
    return this.index.findLast(({ from }) => from <= stamp);
  }

  private byPage(notes: readonly Note[]): Map<Stamp, Note[]> {
    const groups = new Map<Stamp, Note[]>();
    for (const note of notes) {
      const from = this.entryAt(note.stamp)?.from ?? ZERO_STAMP;
      if (!groups.get(from)?.push(note)) groups.set(from, [note]);
    }
    return groups;
  }

  /** The damaged value stays as it is, and the page goes on under a new key. */
  private async setAside(entry: PageEntry): Promise<Page> {
    const page: Page = { from: entry.from, notes: [], damaged: true };
    this.foundDamage = true;
    this.index = this.index.map((old) => (old === entry ? { ...old, copy: old.copy + 1 } : old));
    await this.write([page]);
    return page;
  }

  private async write(
    pages: readonly Page[],
    alongside: Values = {},
    edition = this.newEdition(),
  ): Promise<void> {
    const entries = new Map(this.index.map((entry) => [entry.from, entry]));
    const fresh: Record<string, unknown> = {};
    const rewritten: Record<string, unknown> = {};
    for (const { from, notes, damaged } of pages) {
      const copy = entries.get(from)?.copy ?? 0;
      (entries.has(from) ? rewritten : fresh)[pageKey({ from, copy })] = packNotes(notes);
      entries.set(from, { from, edition, copy, damaged, lastShowings: lastShowings(notes) });
    }
    const index = [...entries.values()].sort((a, b) => (a.from < b.from ? -1 : 1));
    // In this order, a write that stops halfway has taken no note off its page too early.
    await this.shelf.write({ ...alongside, ...fresh, [INDEX_KEY]: index, ...rewritten });
    this.index = index;
    this.written.push(...pages);
  }
}

function idsOf(notes: readonly Note[]): Set<string> {
  return new Set(notes.map(({ id }) => id));
}

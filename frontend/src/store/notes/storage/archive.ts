import type { Instant } from "@/domain/calendar";
import type { ArchivedNote } from "@/domain/notes/delivery";
import {
  hasContent,
  isInThread,
  isShown,
  isUnsent,
  type Note,
  noteFile,
  type Thread,
} from "@/domain/notes/note";
import { overlap, type Page, type PageSummary } from "@/domain/notes/page";

import { markUndelivered, readOutbox } from "./outbox";
import { saveNotes, withNoteStore } from "./saveNotes";
import { syncRequested } from "../../events";
import { type OnProgress, withPauses } from "../../progress";
import { selectRoot } from "../../records/selectors";
import { currentStorage } from "../../records/thunks";
import { type CounterStorage, storageOf } from "../../storage/CounterStorage";
import { copiesIn } from "../../storage/root";
import { timeSlice } from "../../timeSlice";
import type { Thunk } from "../../types";

interface ArchivePage {
  notes: ArchivedNote[];
  /** The tombstones. */
  unsent: Note[];
  damaged: boolean;
}

const NOTES_AT_A_TIME = 48;

/** Hands over every note, a page at a time and oldest first; of the counter in use, unless told. */
export function readArchivedNotes(
  take: (page: ArchivePage) => Promise<void> | void,
  from?: CounterStorage,
  isWorthReading = (_: PageSummary) => true,
): Thunk {
  return async (dispatch) => {
    const storage = from ?? dispatch(currentStorage());
    const undelivered = new Set((await dispatch(readOutbox(storage))).map(({ id }) => id));
    const archived = (note: Note): ArchivedNote => ({
      ...note,
      progress: undelivered.has(note.id) ? "sending" : "delivered",
    });
    const pause = timeSlice();

    for (let page: Page | undefined; ; await pause()) {
      // Pages can split meanwhile, so each turn asks for the one after the last that was read.
      const last = page?.prefix;
      const isNext = ({ prefix }: PageSummary): boolean =>
        last === undefined || (prefix > last && !prefix.startsWith(last));
      page = await dispatch(
        withNoteStore(storage, (store) => {
          const next = store.summaries.find(
            (summary) => isNext(summary) && isWorthReading(summary),
          );
          return next && store.read(next.prefix);
        }),
      );
      if (!page) return;
      await take({
        notes: page.notes.filter(isShown).map(archived),
        unsent: page.notes.filter(isUnsent),
        damaged: page.damaged,
      });
    }
  };
}

/** Gives how many were missing. No push is owed for any, and an unsent note stays unsent. */
export function writeArchivedNotes(
  storage: CounterStorage,
  notes: readonly (ArchivedNote | Note)[],
  onProgress?: OnProgress,
): Thunk<Promise<number>> {
  return async (dispatch) => {
    const report = withPauses(onProgress);
    let count = 0;
    for (let at = 0; at < notes.length; at += NOTES_AT_A_TIME) {
      await report(at / notes.length);
      const batch = notes
        .slice(at, at + NOTES_AT_A_TIME)
        .map((note) => ({ progress: "delivered", ...note }));
      const { added } = await dispatch(
        saveNotes(
          storage,
          batch.map(({ progress: _, ...note }) => note),
        ),
      );
      const undelivered = added.filter(
        (note) =>
          isShown(note) &&
          batch.some(({ id, progress }) => id === note.id && progress !== "delivered"),
      );
      await dispatch(
        markUndelivered(
          storage,
          undelivered.map((note) => ({ note, partner: note.recipient })),
        ),
      );
      count += added.filter(isShown).length;
    }
    return count;
  };
}

export function addMissingNotes(notes: readonly (ArchivedNote | Note)[]): Thunk<Promise<number>> {
  return (dispatch) =>
    dispatch(writeArchivedNotes(dispatch(currentStorage()), notes)).finally(() =>
      dispatch(syncRequested()),
    );
}

/** Whether any counter on this phone may hold notes of the thread. */
export function holdsThread(thread: Thread): Thunk<Promise<boolean>> {
  return async (dispatch, getState, extra) => {
    for (const { storageId } of copiesIn(selectRoot(getState()))) {
      const summaries = await dispatch(
        withNoteStore(storageOf(extra, storageId), (store) => store.summaries),
      );
      if (summaries.some((page) => page.count > 0 && overlap(thread, page) !== "none")) return true;
    }
    return false;
  };
}

/** Copies a thread's notes and their files out of every other counter on this phone. */
export function gatherThread(thread: Thread, into: CounterStorage): Thunk {
  return async (dispatch, getState, extra) => {
    for (const { storageId } of copiesIn(selectRoot(getState()))) {
      const from = storageOf(extra, storageId);
      const copyPage = async ({ notes, unsent }: ArchivePage): Promise<void> => {
        const theirs = [...notes, ...unsent].filter((note) => isInThread(thread, note));
        for (const file of theirs.flatMap((note) => noteFile(note) ?? []))
          await into.copyFile(from, file);
        await dispatch(writeArchivedNotes(into, theirs));
      };
      if (from !== into)
        await dispatch(
          readArchivedNotes(copyPage, from, (page) => overlap(thread, page) !== "none"),
        );
    }
  };
}

/** The notes that both partners sent from one instant up to, but not at, another. */
export function countNotesSent(from: Instant, to: Instant): Thunk<Promise<number>> {
  return async (dispatch) => {
    let count = 0;
    const counts = (note: Note): boolean =>
      hasContent(note) && note.sentAt >= from && note.sentAt < to;
    await dispatch(readArchivedNotes(({ notes }) => void (count += notes.filter(counts).length)));
    return count;
  };
}

import type { Instant } from "@/domain/calendar";
import { tallyOf } from "@/domain/notes/mediaTally";
import { hasContent, type Note } from "@/domain/notes/note";
import type { Page } from "@/domain/notes/page";

import { nextStamp } from "../records/thunks";
import type { Shelf } from "../storage/shelf";
import { syncRequested } from "../sync/slice";
import type { Thunk } from "../types";
import { writeEra } from "./era";
import { storeTally } from "./mediaTally";
import { Notebook } from "./Notebook";
import { refreshNotesWidget } from "./widget";
import { withNotebook } from "./withNotebook";

type ArchivePage = Pick<Page, "notes" | "damaged">;

/** Hands over every note but the unsent ones, a page at a time and oldest first. */
export function readArchivedNotes(take: (page: ArchivePage) => Promise<void> | void): Thunk {
  return async (dispatch) => {
    // Pages can split meanwhile, so each turn asks for the one after the last note seen.
    let [from, seen] = ["", ""];
    for (;;) {
      const page = await dispatch(
        withNotebook(async (notebook) => {
          const next = notebook.index.find((entry) => entry.from > from);
          return next && notebook.pageAt(next.from);
        }),
      );
      if (!page) return;
      const notes = page.notes.filter(({ kind, stamp }) => kind !== "unsent" && stamp > seen);
      [from, seen] = [page.from, notes.at(-1)?.stamp ?? seen];
      await take({ notes, damaged: page.damaged });
    }
  };
}

/** Fills a new shelf, in one call or many. Nothing enters the outbox, so nothing is sent again. */
export function writeArchivedNotes(shelf: Shelf, notes: readonly Note[]): Thunk {
  return async (dispatch, _, { random }) => {
    await writeEra(shelf, dispatch(nextStamp()));
    await storeTally(shelf, tallyOf(notes.filter(({ progress }) => progress !== "sending")));
    await (await Notebook.open(shelf, random)).save(notes);
  };
}

/** Gives how many were missing. An unsent note stays unsent. */
export function addMissingNotes(notes: readonly Note[]): Thunk<Promise<number>> {
  return async (dispatch) => {
    const added = await dispatch(withNotebook((notebook) => notebook.save(notes)));
    dispatch(syncRequested());
    await dispatch(refreshNotesWidget());
    return added.length;
  };
}

/** The notes that both partners sent from one instant up to, but not at, another. */
export function countNotesSent(from: Instant, to: Instant): Thunk<Promise<number>> {
  return async (dispatch) => {
    let count = 0;
    const counts = (note: Note): boolean =>
      hasContent(note) && note.progress !== "sending" && note.sentAt >= from && note.sentAt < to;
    await dispatch(readArchivedNotes(({ notes }) => void (count += notes.filter(counts).length)));
    return count;
  };
}

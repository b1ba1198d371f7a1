import { EMPTY_DRAFT, isDraft } from "@/domain/notes/draft";
import { ZERO_STAMP } from "@/domain/records/stamp";

import { selectShelfId } from "../records/selectors";
import { stampSeen } from "../records/slice";
import type { Thunk } from "../types";
import { storeTally } from "./mediaTally";
import { readOutbox } from "./outbox";
import { readIfWhole } from "./pageIndex";
import { selectHasOlderNotes, selectThread } from "./selectors";
import {
  notesChanged,
  olderPageRead,
  selectDraft,
  selectMediaTally,
  selectNotesStatus,
  selectPages,
} from "./slice";
import { withNotebook, withShelf } from "./withNotebook";

const DRAFT = "notes/draft";

/** Reads the newest page, the outbox and the draft, unless they have been read. */
export function openNotes(): Thunk {
  return (dispatch, getState, { inTurn }) =>
    inTurn("open-notes", async () => {
      const shelfId = selectShelfId(getState());
      if (!shelfId || selectNotesStatus(getState()) === "ready") return;
      await dispatch(readNewest()).catch((error: unknown) => {
        // A counter that has been replaced meanwhile is opened in its own turn.
        if (shelfId !== selectShelfId(getState())) return;
        dispatch(notesChanged({ status: "failed" }));
        throw error;
      });
      // An empty list has no top to scroll to.
      const state = getState();
      if (selectHasOlderNotes(state) && selectThread(state).length === 0)
        await dispatch(readOlderNotes());
    });
}

export function readOlderNotes(): Thunk {
  return (dispatch, getState) =>
    dispatch(
      withNotebook(async (notebook) => {
        const oldest = selectPages(getState())[0]?.from ?? ZERO_STAMP;
        for (const { from } of notebook.index.filter((entry) => entry.from < oldest).reverse()) {
          const page = await notebook.pageAt(from);
          if (notebook.shelf.id !== selectShelfId(getState())) return;
          dispatch(olderPageRead(page));
          if (page.notes.some(({ kind }) => kind !== "unsent")) return;
        }
      }),
    );
}

export function keepDraft(): Thunk {
  return (dispatch, getState, { onceMore }) =>
    onceMore("note-draft", () =>
      dispatch(withShelf((shelf) => shelf.write({ [DRAFT]: selectDraft(getState()) }))),
    );
}

function readNewest(): Thunk {
  return (dispatch, getState) =>
    dispatch(
      withNotebook(async (notebook) => {
        const { shelf, index } = notebook;
        const [page, outbox, draft, mediaTally] = await Promise.all([
          notebook.pageAt(index.at(-1)?.from ?? ZERO_STAMP),
          dispatch(readOutbox(shelf)),
          readIfWhole(shelf, DRAFT, isDraft).then((kept) => kept ?? EMPTY_DRAFT),
          storeTally(shelf, selectMediaTally(getState())),
        ]);
        if (shelf.id !== selectShelfId(getState())) return;
        dispatch(stampSeen(page.notes.at(-1)?.stamp ?? page.from));
        dispatch(notesChanged({ status: "ready", pages: [page], outbox, draft, mediaTally }));
      }),
    );
}

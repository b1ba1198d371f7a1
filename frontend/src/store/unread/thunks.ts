import { afterReading } from "@/domain/unread";

import { selectToday } from "../phone/slice";
import { selectPreferences } from "../records/selectors";
import { editPreferences } from "../records/thunks";
import type { Thunk } from "../types";
import { selectUnreadNote } from "./selectors";

/** The mark is a personal record, so the partner never learns that a note was read. */
export function markNotesRead(): Thunk {
  return async (dispatch, getState, { log }) => {
    const state = getState();
    const note = selectUnreadNote(state);
    if (!note) return;
    const before = selectPreferences(state).lastReadNote;
    const lastReadNote = afterReading(note, before, selectToday(state));
    // The user asked for no save, and loses nothing but the mark, so they aren't interrupted.
    await dispatch(editPreferences({ lastReadNote })).catch((error: unknown) =>
      log.error("A note couldn't be marked as read", error),
    );
  };
}

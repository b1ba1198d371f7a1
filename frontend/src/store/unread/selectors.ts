import type { Note } from "@/domain/notes/note";
import { isUnread } from "@/domain/unread";

import { selectFeaturedNote } from "../notes/slice";
import { selectPreferences } from "../records/selectors";
import type { State } from "../types";

/** The partner's latest note, until the thread has been opened. */
export function selectUnreadNote(state: State): Note | null {
  const note = selectFeaturedNote(state);
  return note && isUnread(note, selectPreferences(state).lastReadNote) ? note : null;
}

import { allowanceFor } from "@/domain/plus/allowance";

import { selectPreferences } from "../records/selectors";
import { editPreferences } from "../records/thunks";
import type { Thunk } from "../types";

export const FREE_MEDIA_NOTES = allowanceFor(false).mediaNotes;

/** Kept by id, so that a note counts once however often it is confirmed. */
export function spendFreeNotes(ids: readonly string[]): Thunk {
  return (dispatch, getState, { inTurn }) =>
    inTurn("free-notes", async () => {
      const spent = selectPreferences(getState()).mediaNoteIds;
      const mediaNoteIds = [...new Set([...spent, ...ids])].slice(0, FREE_MEDIA_NOTES);
      if (mediaNoteIds.length > spent.length) await dispatch(editPreferences({ mediaNoteIds }));
    });
}

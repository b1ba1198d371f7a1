import { objectFormat } from "@/domain/envelope";
import type { Note } from "@/domain/notes/note";
import { isStorableNote } from "@/domain/notes/validate";

import { selectStorageId } from "../../records/selectors";
import { currentStorage } from "../../records/thunks";
import type { State, Wiring } from "../../types";
import { notesChanged } from "../slice";

const KEY = "read-marks";
const READ_MARKS = objectFormat<{ tug: Note | null; openedId: string | null }>(
  1,
  ({ tug }) => tug === null || isStorableNote(tug),
);

const haveChanged = ({ notes: now }: State, { notes: before }: State): boolean =>
  now.storageId === before.storageId &&
  (now.tug !== before.tug || now.openedId !== before.openedId);

/** Keeps an unfelt tug and the last opened note across launches, since a push's process soon ends. */
export function wireReadMarks({ dispatch, getState, listen, watch }: Wiring): void {
  watch(selectStorageId, () => async () => {
    if (!selectStorageId(getState())) return;
    const marks = await dispatch(currentStorage()).read(KEY, READ_MARKS);
    if (marks)
      dispatch(notesChanged({ openedId: marks.openedId, tug: getState().notes.tug ?? marks.tug }));
  });
  listen({
    predicate: (_, now, before) => haveChanged(now, before),
    effect: () => {
      const { tug, openedId } = getState().notes;
      return dispatch(currentStorage()).write({ [KEY]: { tug, openedId } }, READ_MARKS);
    },
  });
}

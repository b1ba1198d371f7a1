import { laterStamp, ZERO_STAMP } from "@/domain/records/stamp";

import { noticeRaised } from "../notices/slice";
import { selectShelfId } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { currentShelf } from "../records/thunks";
import type { Shelf } from "../storage/shelf";
import { syncRequested } from "../sync/slice";
import type { Thunk } from "../types";
import { Notebook } from "./Notebook";
import { pagesWritten } from "./slice";

const DAMAGE = "A few of your notes couldn't be read. The rest are safe.";

/**
 * Runs a job that has the stored notes and the outbox to itself. Jobs must not nest. It rejects if
 * the shelf, which is the one in use unless given, is no longer in use when its turn comes.
 */
export function withShelf<Result>(
  job: (shelf: Shelf) => Promise<Result>,
  meant?: Shelf,
): Thunk<Promise<Result>> {
  return async (dispatch, getState, { inTurn }) => {
    const shelf = meant ?? dispatch(currentShelf());
    return inTurn("notes", () => {
      if (shelf.id !== selectShelfId(getState())) throw new Error("The counter was replaced");
      return job(shelf);
    });
  };
}

/** Like `withShelf`, and shows whatever the job wrote. */
export function withNotebook<Result>(
  job: (notebook: Notebook) => Promise<Result>,
  meant?: Shelf,
): Thunk<Promise<Result>> {
  return (dispatch, _, { random }) =>
    dispatch(
      withShelf(async (shelf) => {
        const notebook = await Notebook.open(shelf, random);
        return job(notebook).finally(() => dispatch(showWritten(notebook)));
      }, meant),
    );
}

function showWritten({ shelf, written, foundDamage }: Notebook): Thunk<void> {
  return (dispatch, getState, { log }) => {
    if (written.length === 0 || shelf.id !== selectShelfId(getState())) return;
    const stamps = written.flatMap(({ notes }) => notes.at(-1)?.stamp ?? []);
    dispatch(stampSeen(stamps.reduce(laterStamp, ZERO_STAMP)));
    dispatch(pagesWritten(written));
    if (!foundDamage) return;
    log.error("A page of notes is damaged", shelf.id);
    dispatch(noticeRaised({ tone: "error", text: DAMAGE }));
    dispatch(syncRequested());
  };
}

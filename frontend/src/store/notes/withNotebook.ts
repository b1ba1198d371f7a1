import { noticeRaised } from "../notices/slice";
import { selectShelfId } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { currentShelf } from "../records/thunks";
import type { Shelf } from "../storage/shelf";
import type { Thunk } from "../types";
import { Notebook } from "./Notebook";
import { pagesWritten } from "./slice";

const DAMAGE =
  "A few of your notes couldn't be read. The rest are safe, and your cloud or a backup can bring them back.";

/** Runs a job that has the counter's stored notes and outbox to itself. Jobs must not nest. */
export function withShelf<Result>(job: (shelf: Shelf) => Promise<Result>): Thunk<Promise<Result>> {
  return async (dispatch, getState, { inTurn }) => {
    const shelf = dispatch(currentShelf());
    return inTurn("notes", () => {
      if (shelf.id !== selectShelfId(getState())) throw new Error("The counter was replaced");
      return job(shelf);
    });
  };
}

/** Like `withShelf`, and shows whatever the job wrote. */
export function withNotebook<Result>(
  job: (notebook: Notebook) => Promise<Result>,
): Thunk<Promise<Result>> {
  return (dispatch, getState, { random, log }) =>
    dispatch(
      withShelf(async (shelf) => {
        const notebook = await Notebook.open(shelf, random);
        try {
          return await job(notebook);
        } finally {
          const { written, foundDamage } = notebook;
          if (written.length > 0 && shelf.id === selectShelfId(getState())) {
            dispatch(pagesWritten(written));
            const stamps = written.flatMap(({ notes }) => notes.at(-1)?.stamp ?? []);
            for (const stamp of stamps.sort().slice(-1)) dispatch(stampSeen(stamp));
            if (foundDamage) {
              log.error("A page of notes is damaged", shelf.id);
              dispatch(noticeRaised({ tone: "error", text: DAMAGE }));
            }
          }
        }
      }),
    );
}

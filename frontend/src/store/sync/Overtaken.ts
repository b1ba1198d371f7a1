import { selectShelfId } from "../records/selectors";
import type { State } from "../types";

/** Ends a sync whose counter or partner has changed under it. */
export class Overtaken extends Error {
  override name = "Overtaken";
}

/** Gives a check that throws once the phone's counter is no longer the one it has now. */
export function guardCounter(getState: () => State): () => void {
  const shelfId = selectShelfId(getState());
  return () => {
    if (selectShelfId(getState()) !== shelfId) throw new Overtaken();
  };
}

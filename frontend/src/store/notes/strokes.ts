import { type Stroke, strokesFromBytes } from "@/domain/notes/drawing";

import { currentShelf } from "../records/thunks";
import type { Thunk } from "../types";

/** Null if the drawing's file is missing or can't be read. */
export function readStrokes(file: string): Thunk<Promise<Stroke[] | null>> {
  return async (dispatch, _, { log }) => {
    try {
      const bytes = await dispatch(currentShelf()).files.read(file);
      return bytes && strokesFromBytes(bytes);
    } catch (error) {
      log.error("A drawing couldn't be read", error);
      return null;
    }
  };
}

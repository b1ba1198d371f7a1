import isEqual from "fast-deep-equal";

import { pack, unpack } from "@/domain/envelope";
import { addTallies, isMediaTally, type MediaTally } from "@/domain/notes/mediaTally";
import { digest } from "@/domain/sync/digest";

import type { Shelf } from "../storage/shelf";
import type { CloudFolder } from "../sync/CloudFolder";
import type { Thunk } from "../types";
import { readIfWhole } from "./pageIndex";
import { notesChanged, selectMediaTally } from "./slice";
import { withShelf } from "./withNotebook";

const KEY = "notes/tally";
const ITEM = "note-tally";

/** Adds to the tally on a shelf, and gives the sum. */
export async function storeTally(shelf: Shelf, more: MediaTally): Promise<MediaTally> {
  const held = (await readIfWhole(shelf, KEY, isMediaTally)) ?? {};
  const sum = addTallies(held, more);
  if (!isEqual(sum, held)) await shelf.write({ [KEY]: sum });
  return sum;
}

export function addToTally(more: MediaTally): Thunk {
  return async (dispatch) => {
    if (Object.keys(more).length === 0) return;
    const mediaTally = await dispatch(withShelf((shelf) => storeTally(shelf, more)));
    dispatch(notesChanged({ mediaTally }));
  };
}

export function takeTally(folder: CloudFolder): Thunk {
  return (dispatch) =>
    folder.takeChanged(ITEM, (bytes) => dispatch(addToTally(unpack(bytes, isMediaTally))));
}

export function publishTally(folder: CloudFolder): Thunk {
  return async (_, getState) => {
    const tally = selectMediaTally(getState());
    if (Object.keys(tally).length === 0) return;
    await folder.publish(ITEM, digest(JSON.stringify(tally)), async () => pack(tally));
  };
}

import isEqual from "fast-deep-equal";

import { isPlainObject } from "@/domain/records/shape";

import { currentShelf } from "../records/thunks";
import type { Thunk } from "../types";
import { OpenFolder, type Place, type Progress, type Visit } from "./OpenFolder";

/** What one sync knows of itself. */
export type Round = Pick<Visit, "assertCurrent" | "onSkipped">;

interface StoredProgress {
  placeId: string;
  progress: Progress;
}

/**
 * Opens a space, and afterwards stores how far the phone got. What still has to move follows from
 * that and the records, so a restart needs no queue of its own.
 */
export function visitSpace(
  kind: "private" | "shared",
  place: Place,
  round: Round,
  work: (folder: OpenFolder) => Promise<void>,
): Thunk {
  return async (dispatch, getState, { cloud }) => {
    round.assertCurrent();
    const shelf = dispatch(currentShelf());
    const key = `sync/${kind}`;
    // Damaged progress, or progress past a damaged record, is dropped: all is then taken again.
    const stored = (await shelf.readAll(key, isStoredProgress)).values[0]?.[1];
    const usable = stored?.placeId === place.id && !getState().records.damaged;
    const progress = usable ? { ...stored.progress } : {};

    try {
      await work(await OpenFolder.at(place, { ...round, cloud, progress }));
    } finally {
      round.assertCurrent();
      const reached: StoredProgress = { placeId: place.id, progress };
      if (!isEqual(reached, stored)) await shelf.write({ [key]: reached });
    }
  };
}

/** Opens a space to read it whole, before its counter is this phone's. */
export function lookInto(
  place: Place,
  assertCurrent = (): void => undefined,
): Thunk<Promise<OpenFolder>> {
  return (_, __, { cloud, log }) =>
    OpenFolder.at(place, {
      cloud,
      progress: {},
      assertCurrent,
      onSkipped: (error) => log.error("A cloud item was skipped", error),
    });
}

function isStoredProgress(value: unknown): value is StoredProgress {
  return (
    isPlainObject(value) &&
    isPlainObject(value.progress) &&
    Object.values(value.progress).every(Array.isArray)
  );
}

import { timeSlice } from "./timeSlice";

/**
 * Hears how much of a long command is done, from 0 to 1. It cancels the command by throwing, so a
 * command calls it only where it can still stop with nothing changed.
 */
export type OnProgress = (done: number) => Promise<void> | void;

/** For a step that takes a command from one share of its work to another. */
export function progressBetween(from: number, to: number, onProgress?: OnProgress): OnProgress {
  return (done) => onProgress?.(from * (1 - done) + to * done);
}

/** For work in many small steps: each report of progress may also give the screen a turn. */
export function withPauses(onProgress?: OnProgress): (done: number) => Promise<void> {
  const pause = timeSlice();
  return async (done) => {
    await pause();
    await onProgress?.(done);
  };
}

/** Works through the items in order, and never holds the screen for long between two of them. */
export async function eachWithProgress<Item>(
  items: readonly Item[],
  onProgress: OnProgress | undefined,
  work: (item: Item, index: number) => Promise<void> | void,
): Promise<void> {
  const report = withPauses(onProgress);
  for (const [index, item] of items.entries()) {
    await report(index / items.length);
    await work(item, index);
  }
  await report(1);
}

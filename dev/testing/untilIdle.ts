/** Taken before a test can fake the timers. */
const realSetImmediate = setImmediate;

let waiting: Promise<void> | undefined;

/**
 * Resolves once no task is ready to run, such as the rest of a job that paused in `timeSlice`.
 * Callers share one wait, since two would each take the other's turn for work.
 */
export function untilIdle(): Promise<void> {
  waiting ??= (async () => {
    do await new Promise((resolve) => realSetImmediate(resolve));
    while (process.getActiveResourcesInfo().includes("Immediate"));
    waiting = undefined;
  })();
  return waiting;
}

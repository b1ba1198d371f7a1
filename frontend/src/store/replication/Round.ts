import type { DamagedData } from "@/domain/envelope";
import type { Clock } from "@/services/Clock";
import type { CloudStore } from "@/services/CloudStore";

import { timeSlice } from "../timeSlice";

/** One sync, or one command's use of the cloud. */
export interface Round {
  cloud: CloudStore;
  account: string;
  /** Whether the private space holds a copy that, once restored, would need its shared space. */
  mayBeRestored?: (copyId: string) => boolean;
  onSkipped: (error: DamagedData) => void;
  /** Called before each batch of a transfer. */
  onProgress(done: number, total: number): Promise<void> | void;
  /** Whether another sync is waiting, which images must not hold up. */
  isAwaited(): boolean;
}

/** No failure: the round makes way for other work, and another goes on from where it stopped. */
export class SyncInterrupted extends Error {
  override name = "SyncInterrupted";
}

const CALLS_AT_ONCE = 4;
/** Longer than any one call may take, so only a suspended app has such a gap between two. */
const LONGEST_GAP_MS = 120_000;

/** Runs a few jobs at a time. A failure is thrown only once the jobs beside it have ended. */
export async function inBatches<Item>(
  round: Round,
  items: readonly Item[],
  job: (item: Item) => Promise<unknown>,
): Promise<void> {
  const pause = timeSlice();
  for (let done = 0; done < items.length; done += CALLS_AT_ONCE) {
    await round.onProgress(done, items.length);
    await pause();
    const jobs = items.slice(done, done + CALLS_AT_ONCE).map((item) => job(item));
    await Promise.allSettled(jobs);
    await Promise.all(jobs);
  }
}

/**
 * The same cloud, until `signal` aborts or the app has been suspended, when another phone may have
 * taken over. A read is then given up at once. A write is waited for, so that none lands later.
 */
export function interruptible(cloud: CloudStore, clock: Clock, signal?: AbortSignal): CloudStore {
  let lastCallAt = clock.now();
  const aborted = new Promise((resolve) => signal?.addEventListener("abort", resolve));
  const interrupt = (): Promise<never> => Promise.reject(new SyncInterrupted());

  function write<Result>(call: () => Promise<Result>): Promise<Result> {
    if (signal?.aborted || Math.abs(clock.now() - lastCallAt) > LONGEST_GAP_MS) return interrupt();
    lastCallAt = clock.now();
    return call();
  }
  const read: typeof write = (call) => Promise.race([write(call), aborted.then(interrupt)]);

  return {
    ...cloud,
    status: () => read(() => cloud.status()),
    get: (...item) => read(() => cloud.get(...item)),
    stat: (...item) => read(() => cloud.stat(...item)),
    list: (space) => read(() => cloud.list(space)),
    put: (...item) => write(() => cloud.put(...item)),
    remove: (...item) => write(() => cloud.remove(...item)),
  };
}

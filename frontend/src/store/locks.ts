import { Mutex } from "async-mutex";

/**
 * Every lock, in the one order in which they may be taken. A job that holds one may take only
 * those after it, so no two jobs can wait for each other.
 */
const LOCKS = [
  /** Turning the app lock on or off, which is stored in two places. */
  "app-lock",
  /** Adding or moving photos, each of which depends on the last. */
  "photos",
  /** A sync, or a command that changes the counter in use, the partner or the active device. */
  "sync",
  /** Notes leave, and arrive, in the order they were written. */
  "send",
  /** Each change to what the phone stores. */
  "storage",
] as const;

export interface Locks {
  runExclusive: <Result>(
    lock: (typeof LOCKS)[number],
    job: () => Promise<Result>,
  ) => Promise<Result>;
  /** For a job that reads the latest state: it runs alone, and all who wait share its next run. */
  coalesce: (name: string, job: () => Promise<void>) => Promise<void>;
}

export function createLocks(): Locks {
  const mutexes = new Map<string, Mutex>(LOCKS.map((lock) => [lock, new Mutex()]));
  const waiting = new Map<string, Promise<void>>();

  function runExclusive<Result>(name: string, job: () => Promise<Result>): Promise<Result> {
    const mutex = mutexes.get(name) ?? new Mutex();
    mutexes.set(name, mutex);
    return mutex.runExclusive(job);
  }

  const coalesce: Locks["coalesce"] = (name, job) => {
    const run =
      waiting.get(name) ??
      runExclusive(`job ${name}`, () => {
        waiting.delete(name);
        return job();
      });
    waiting.set(name, run);
    return run;
  };

  return { runExclusive, coalesce };
}

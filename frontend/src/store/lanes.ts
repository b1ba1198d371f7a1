import { Mutex } from "async-mutex";

export interface Lanes {
  /** Runs a lane's jobs one at a time, in order. A job must not wait on its own lane. */
  inTurn: <Result>(lane: string, job: () => Promise<Result>) => Promise<Result>;
  /** Like `inTurn` for a job that reads the latest state: callers who wait share one run. */
  onceMore: (lane: string, job: () => Promise<void>) => Promise<void>;
}

export function createLanes(): Lanes {
  const mutexes = new Map<string, Mutex>();
  const waiting = new Map<string, Promise<void>>();

  const inTurn: Lanes["inTurn"] = (lane, job) => {
    const mutex = mutexes.get(lane) ?? new Mutex();
    mutexes.set(lane, mutex);
    return mutex.runExclusive(job);
  };

  const onceMore: Lanes["onceMore"] = (lane, job) => {
    const run =
      waiting.get(lane) ??
      inTurn(lane, () => {
        waiting.delete(lane);
        return job();
      });
    waiting.set(lane, run);
    return run;
  };

  return { inTurn, onceMore };
}

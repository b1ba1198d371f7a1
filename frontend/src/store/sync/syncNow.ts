import { NewerFormat } from "@/domain/envelope";
import { Problem } from "@/domain/Problem";
import { counterOnOffer } from "@/domain/sync/catalog";
import { CloudError } from "@/services/CloudStore";
import { ServerError } from "@/services/ServerError";

import { OtherCounter } from "./activeDevice";
import { UNREADABLE_COPY } from "./adoptCatalog";
import { finishErasing } from "./erase";
import { finishInterruptedCommand, tidyStorage } from "./recover";
import { selectSyncRequests, syncAdvanced, syncEnded, type SyncOutcome } from "./slice";
import { syncSpaces } from "./syncSpaces";
import { syncRequested } from "../events";
import { memoize } from "../memoize";
import { changeRoot } from "../records/root";
import { selectIsActiveDevice } from "../records/selectors";
import { interruptible, type Round, SyncInterrupted } from "../replication/Round";
import type { Extra, Thunk } from "../types";

const schedulerOf = memoize((_: Extra) => ({
  /** How often a sync has been asked for. */
  calls: 0,
  commandsWaiting: 0,
  /** Stops the sync that is under way. */
  controller: new AbortController(),
  wasInterrupted: false,
}));

/** Never rejects: how it went is in `selectSyncOutcome`. */
export function syncNow(): Thunk {
  return async (dispatch, _, extra) => {
    const scheduler = schedulerOf(extra);
    scheduler.calls += 1;
    do await extra.coalesce("sync", () => extra.runExclusive("sync", () => dispatch(runRound())));
    while (scheduler.wasInterrupted);
  };
}

/**
 * Stops any sync, and runs a command that has the counters, the keyring and the cloud to itself. So no
 * sync ever sees the counter or the partner change under it.
 */
export function withSyncPaused<Result>(command: Thunk<Promise<Result>>): Thunk<Promise<Result>> {
  return (dispatch, _, extra) => {
    const scheduler = schedulerOf(extra);
    scheduler.commandsWaiting += 1;
    scheduler.controller.abort();
    return extra.runExclusive("sync", async () => {
      try {
        await dispatch(finishInterruptedCommand());
        return await dispatch(command);
      } finally {
        scheduler.commandsWaiting -= 1;
        await dispatch(tidyQuietly({ always: true }));
        dispatch(syncRequested());
      }
    });
  };
}

/** Finds out which cloud account the phone is in, and first clears what was deleted there. */
export function openRound(
  options: Partial<Pick<Round, "onProgress" | "isAwaited">> & { signal?: AbortSignal } = {},
): Thunk<Promise<Round>> {
  return async (dispatch, _, extra) => {
    const cloud = interruptible(extra.cloud, extra.clock, options.signal);
    const status = await cloud.status();
    if (status.state === "off") throw new CloudError("off");
    await dispatch(changeRoot(() => ({ account: status.account })));

    const round: Round = {
      cloud,
      account: status.account,
      onProgress: options.onProgress ?? (() => undefined),
      isAwaited: options.isAwaited ?? (() => false),
      onSkipped: (error) => extra.log.error("A cloud item was skipped", error),
    };
    await dispatch(finishErasing(round));
    return round;
  };
}

function runRound(): Thunk {
  return async (dispatch, getState, extra) => {
    const scheduler = schedulerOf(extra);
    scheduler.wasInterrupted = scheduler.commandsWaiting > 0;
    if (scheduler.wasInterrupted) return;
    scheduler.controller = new AbortController();
    const [{ calls }, covered] = [scheduler, selectSyncRequests(getState())];

    try {
      await dispatch(finishInterruptedCommand());
      const round = await dispatch(
        openRound({
          signal: scheduler.controller.signal,
          isAwaited: () => scheduler.calls > calls,
          onProgress: (done, total) => void dispatch(syncAdvanced({ done, total })),
        }),
      );
      const skipped = await dispatch(syncSpaces(round));
      const status = selectIsActiveDevice(getState()) ? "synced" : "unknown";
      dispatch(syncEnded({ outcome: { status }, covered, skipped }));
    } catch (error) {
      scheduler.wasInterrupted = error instanceof SyncInterrupted;
      if (scheduler.wasInterrupted) return;
      const outcome = outcomeOf(error);
      if (outcome.status === "failed") extra.log.error("Sync failed", error);
      dispatch(syncEnded({ outcome }));
    }
    await dispatch(tidyQuietly());
  };
}

/** The next sync tries again, so a failure here is neither a command's nor this sync's. */
function tidyQuietly(options?: { always: boolean }): Thunk {
  return (dispatch, _, { log }) =>
    dispatch(tidyStorage(options)).catch((error) => log.error("Tidying failed", error));
}

function outcomeOf(error: unknown): SyncOutcome {
  if (error instanceof OtherCounter)
    return { status: "other_counter", counter: error.catalog && counterOnOffer(error.catalog) };
  // A takeover that finds only the remains of a counter must offer to replace them.
  if (error instanceof Problem && error.words === UNREADABLE_COPY)
    return { status: "other_counter", counter: null };
  if (error instanceof NewerFormat) return { status: "outdated" };
  if (error instanceof CloudError && error.failure !== "gone")
    return { status: error.failure, retryAfterMs: error.retryAfterMs };
  return { status: error instanceof ServerError ? "unreachable" : "failed" };
}

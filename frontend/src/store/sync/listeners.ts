import { retryDelay } from "@/domain/sync/retry";

import { selectIsSyncPending, syncEnded } from "./slice";
import { syncNow } from "./syncNow";
import { checkPhotos } from "../counters/photoFiles";
import { syncRequested } from "../events";
import { selectUnpushedEntries } from "../notes/selectors";
import { selectIsOnline, selectIsOnScreen, selectNow } from "../phone/slice";
import { selectHasLaunched, selectStorageId } from "../records/selectors";
import { launched } from "../records/slice";
import { relayHeard } from "../relay/slice";
import { selectChannel, selectLeaveTasks } from "../sharing/selectors";
import type { State, Wiring } from "../types";
import { whenIdle } from "../whenIdle";

const WORTH_RETRYING = ["unreachable", "full", "partner_full", "account_on_hold", "failed"];
/** A little under what an iPhone grants. */
const BACKGROUND_TIME_MS = 25_000;

export function wireSync({ services, dispatch, getState, listen, watch, start }: Wiring): void {
  let failures = 0;
  /** The cloud has asked to be left alone, and the retry that follows covers all that happens meanwhile. */
  let isHeld = false;
  const sync = (): void => {
    if (selectHasLaunched(getState()) && !isHeld) start(syncNow());
  };

  listen({
    // An app that the system starts with no screen syncs only if its task asks.
    predicate: (action, now) => launched.match(action) && selectIsOnScreen(now),
    effect: () => void dispatch(syncRequested()),
  });
  listen({ actionCreator: syncRequested, effect: sync });
  listen({
    predicate: (action) =>
      relayHeard.match(action) && ["changed", "joined"].includes(action.payload.type),
    effect: sync,
  });
  listen({ predicate: (_, now, before) => mayHaveMissedSomething(now, before), effect: sync });
  watch(selectStorageId, whenIdle(checkPhotos));

  listen({
    actionCreator: syncEnded,
    effect: async ({ payload: { outcome } }, listener) => {
      listener.cancelActiveListeners();
      const retryAfterMs = "retryAfterMs" in outcome ? outcome.retryAfterMs : 0;
      failures = WORTH_RETRYING.includes(outcome.status) ? failures + 1 : 0;
      isHeld = Boolean(retryAfterMs);
      if (!isHeld && (failures === 0 || !selectIsOnline(getState()))) return;
      await listener.delay(retryDelay(failures, retryAfterMs));
      isHeld = false;
      sync();
    },
  });

  // Both systems suspend an app within seconds of its leaving the screen, unless it asks for time.
  listen({
    predicate: (_, now, before) => needsBackgroundTime(now, before),
    effect: (_, listener) =>
      services.lifecycle.finishInBackground(async () => {
        const isDone = (): boolean => !isSendingOffScreen(getState());
        if (!isDone()) await listener.condition(isDone, BACKGROUND_TIME_MS);
      }),
  });
}

function needsBackgroundTime(now: State, before: State): boolean {
  // Asked for offline, the time ends at once, but Android keeps a job that waits for a network.
  if (selectIsOnScreen(before)) return isLeavingWorkUnsent(now);
  return isSendingOffScreen(now) && !isSendingOffScreen(before);
}

function isSendingOffScreen(state: State): boolean {
  return selectIsOnline(state) && isLeavingWorkUnsent(state);
}

function isLeavingWorkUnsent(state: State): boolean {
  if (selectIsOnScreen(state)) return false;
  const canSync = ["synced", "unknown", "unreachable"].includes(state.sync.outcome.status);
  return selectUnpushedEntries(state).length > 0 || (canSync && selectIsSyncPending(state));
}

function mayHaveMissedSomething(now: State, before: State): boolean {
  const became = (select: (state: State) => boolean): boolean => select(now) && !select(before);
  // A partner who writes from outside the relay's room tells nobody, so an open app looks each minute.
  const isWatching =
    selectIsOnScreen(now) && (selectChannel(now) !== null || selectLeaveTasks(now).length > 0);
  return (
    became(selectIsOnScreen) ||
    became(selectIsOnline) ||
    (isWatching && selectNow(now) !== selectNow(before))
  );
}

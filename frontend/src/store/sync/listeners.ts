import { waitAfter } from "@/domain/sync/backoff";

import { selectIsOnline, selectIsOnScreen, selectNow } from "../phone/slice";
import { selectHasLaunched, selectLedger } from "../records/selectors";
import { relayHeard } from "../relay/slice";
import { selectChannel } from "../sharing/selectors";
import type { State, Wiring } from "../types";
import { syncEnded, syncRequested } from "./slice";
import { syncNow } from "./syncNow";

const WORTH_RETRYING = ["unreachable", "full", "failed"];

export function wireSync({
  services,
  dispatch,
  getState,
  listen,
  watch,
  start,
  keep,
}: Wiring): void {
  const sync = (): void => {
    if (selectHasLaunched(getState())) start(syncNow());
  };

  for (const select of [selectLedger, selectChannel])
    watch(select, () => () => dispatch(syncRequested()));
  listen({ actionCreator: syncRequested, effect: sync });

  keep(services.cloud.onChange(sync));
  listen({
    predicate: (action) =>
      relayHeard.match(action) && ["changed", "joined"].includes(action.payload.type),
    effect: sync,
  });
  listen({ predicate: (_, now, before) => mayHaveMissedSomething(now, before), effect: sync });

  let failures = 0;
  listen({
    actionCreator: syncEnded,
    effect: async ({ payload }, listener) => {
      listener.cancelActiveListeners();
      failures = WORTH_RETRYING.includes(payload.outcome?.status ?? "") ? failures + 1 : 0;
      if (failures === 0 || !selectIsOnline(getState())) return;
      await listener.delay(waitAfter(failures));
      sync();
    },
  });
}

function mayHaveMissedSomething(now: State, before: State): boolean {
  const became = (select: (state: State) => boolean): boolean => select(now) && !select(before);
  // A partner who writes from outside the relay's room tells nobody, so an open app looks each minute.
  const isWatching = selectIsOnScreen(now) && selectChannel(now) !== null;
  return (
    became(selectIsOnScreen) ||
    became(selectIsOnline) ||
    (isWatching && selectNow(now) !== selectNow(before))
  );
}

import { selectIdentity } from "../records/selectors";
import type { Wiring } from "../types";
import { clearFlags } from "./flags";
import { FLAGS, phoneChanged } from "./slice";
import { readClock, readNotificationPermission } from "./thunks";

export function wirePhone({ services, dispatch, listen, start, keep }: Wiring): void {
  const { clock, lifecycle, network } = services;
  dispatch(phoneChanged({ onScreen: lifecycle.isOnScreen(), online: network.isOnline() }));

  keep(clock.onTick(() => dispatch(readClock())));
  keep(network.onChange((online) => dispatch(phoneChanged({ online }))));
  keep(
    lifecycle.onChange((onScreen) => {
      dispatch(readClock());
      dispatch(phoneChanged({ onScreen }));
      if (onScreen) start(readNotificationPermission());
    }),
  );

  // Deleting all data leaves the phone as a fresh install finds it.
  listen({
    predicate: (_, now, before) => selectIdentity(before) !== null && !selectIdentity(now),
    effect: () => dispatch(clearFlags(FLAGS)),
  });
}

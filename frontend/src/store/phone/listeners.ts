import type { Wiring } from "../types";
import { phoneChanged } from "./slice";
import { readClock, readNotificationPermission } from "./thunks";

export function wirePhone({ services, dispatch, start, keep }: Wiring): void {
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
}

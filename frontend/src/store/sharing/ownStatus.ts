import { millisecondsInDay } from "date-fns/constants";

import { selectIsOnScreen, selectNotificationPermission, selectTimeZone } from "../phone/slice";
import { selectIsActiveDevice, selectSelf } from "../records/selectors";
import { editSelf } from "../records/thunks";
import type { Thunk } from "../types";
import { selectChannel } from "./selectors";

/** Each change costs both phones a sync, so an unchanged status is renewed only this often. */
const RENEW_AFTER_MS = millisecondsInDay;

/** Keeps what the partner sees of this phone up to date. */
export function publishOwnStatus(): Thunk {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    if (!selectChannel(state) || !selectIsActiveDevice(state)) return;
    const self = selectSelf(state);

    const notificationsEnabled = selectNotificationPermission(state) === "granted";
    const isStale = Math.abs(clock.now() - (self.lastSeen ?? 0)) >= RENEW_AFTER_MS;
    if (
      notificationsEnabled !== self.notificationsEnabled ||
      (isStale && selectIsOnScreen(state))
    ) {
      await dispatch(editSelf({ notificationsEnabled, lastSeen: clock.now() }));
    }
    if (self.timeZone && self.timeZone !== selectTimeZone(state)) {
      await dispatch(shareTimeZone(true));
    }
  };
}

export function shareTimeZone(shared: boolean): Thunk {
  return (dispatch, getState) =>
    dispatch(editSelf({ timeZone: shared ? selectTimeZone(getState()) : null }));
}

import { dayAt } from "@/domain/calendar";

import type { Thunk } from "../types";
import { setFlag } from "./flags";
import { phoneChanged } from "./slice";

export function readClock(): Thunk<void> {
  return (dispatch, _, { clock, device }) => {
    const now = clock.now();
    const timeZone = clock.timeZone();
    dispatch(phoneChanged({ now, timeZone, today: dayAt(now, timeZone), locale: device.locale() }));
  };
}

export function readNotificationPermission(): Thunk {
  return async (dispatch, _, { notifications }) => {
    dispatch(phoneChanged({ notifications: await notifications.permission() }));
  };
}

export function askForNotifications(): Thunk {
  return async (dispatch, _, { notifications }) => {
    dispatch(phoneChanged({ notifications: await notifications.requestPermission() }));
    // After one refusal Android reports "unasked" again, since it would allow a second question.
    await dispatch(setFlag("notificationsOffered"));
  };
}

import type { PushedNote } from "@/services/PushGateway";

import { syncRequested } from "./events";
import { receiveByPush } from "./notes/delivery/inbox";
import { publishPushToken } from "./notes/delivery/push";
import { refreshNotesWidget } from "./notes/widget/refresh";
import { readClock, readNotificationPermission } from "./phone/thunks";
import { checkStore } from "./plus/thunks";
import { selectHasLaunched } from "./records/selectors";
import { scheduleReminders } from "./reminders/thunks";
import { selectIsSyncPending, selectSyncOutcome } from "./sync/slice";
import { syncNow } from "./sync/syncNow";
import type { Thunk } from "./types";
import { publishWidgets } from "./widgets/thunks";

/** All that a background task does. A step that fails holds no other back. */
export function catchUp(): Thunk {
  return async (dispatch, getState, { log }) => {
    if (!selectHasLaunched(getState())) return;
    const run = (steps: Thunk[]): Promise<unknown> =>
      Promise.all(
        steps.map((step) =>
          dispatch(step).catch((error) => log.error("Catching up failed", error)),
        ),
      );

    dispatch(readClock());
    await run([readNotificationPermission()]);
    // The system may end the task early, so what needs no network goes first.
    await run([publishWidgets(), scheduleReminders()]);
    // Marks the sync as owed, so that one which fails is given time for its retries.
    dispatch(syncRequested());
    await run([syncNow(), checkStore(), publishPushToken()]);
    // A renewed plan or a new token has yet to reach the partner.
    const hasSynced = selectSyncOutcome(getState()).status === "synced";
    if (hasSynced && selectIsSyncPending(getState())) await run([syncNow()]);
    await run([publishWidgets(), refreshNotesWidget()]);
    await run([scheduleReminders()]);
  };
}

/** Puts a pushed note on the widget before anything else. Null is a push that only says to look. */
export function handlePush(note: PushedNote | null): Thunk {
  return async (dispatch, getState, { device, log }) => {
    if (!selectHasLaunched(getState())) return;
    if (note) {
      // Sync brings the note anyway.
      await dispatch(receiveByPush(note))
        .then(() => dispatch(refreshNotesWidget()))
        .catch((error) => log.error("A pushed note was passed over", error));
    }
    // An iPhone runs the background task after each silent push by itself.
    if (device.platform === "android") await dispatch(catchUp());
  };
}

import isEqual from "fast-deep-equal";

import { REMINDER_LOG, type ReminderLog, reviewLog } from "@/domain/reminders/log";
import { planReminders } from "@/domain/reminders/plan";

import { selectOpeningAlerts } from "../notes/widget/alerts";
import { selectIsOnScreen } from "../phone/slice";
import { selectStorageId } from "../records/selectors";
import { currentStorage } from "../records/thunks";
import type { Thunk } from "../types";
import { selectReminderSettings, selectReminderTime } from "./selectors";

const LOG_KEY = "reminder-log";

/** Makes the phone's schedule equal the plan, which is empty while nothing may ring. */
export function scheduleReminders(): Thunk {
  return (dispatch, getState, { clock, notifications, coalesce }) =>
    coalesce("reminders", async () => {
      if (!selectStorageId(getState())) return notifications.schedule([]);

      const settings = selectReminderSettings(getState());
      const time = selectReminderTime(getState());
      const storage = dispatch(currentStorage());
      const before = await storage.read(LOG_KEY, REMINDER_LOG);
      const now = clock.now();
      const { rung, missed } = reviewLog(before, await notifications.waiting(), time, now);
      const planned = settings ? planReminders(settings, now) : [];
      const scheduled = planned.filter((reminder) => !rung.some(({ id }) => id === reminder.id));

      await notifications.schedule([...scheduled, ...selectOpeningAlerts(getState())]);
      // Someone who has the app open sees the day on Home, and may yet pick a later time today.
      const shown = settings && !selectIsOnScreen(getState()) ? missed : [];
      for (const reminder of shown) await notifications.show(reminder);

      // An empty schedule is logged too, or what it cancelled would later be taken for rung.
      const log: ReminderLog = { ...time, scheduled, rung: [...rung, ...shown] };
      const isCurrent = storage.id === selectStorageId(getState());
      if (isCurrent && !isEqual(log, before)) await storage.write({ [LOG_KEY]: log }, REMINDER_LOG);
    });
}

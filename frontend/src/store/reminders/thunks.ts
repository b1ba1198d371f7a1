import isEqual from "fast-deep-equal";

import { isReminderLog, type ReminderLog, reviewLog } from "@/domain/reminders/log";
import { planReminders } from "@/domain/reminders/plan";

import { selectIsOnScreen } from "../phone/slice";
import { selectShelfId } from "../records/selectors";
import { currentShelf } from "../records/thunks";
import type { Thunk } from "../types";
import { selectReminderTerms } from "./selectors";

const LOG_KEY = "reminder-log";

/** Makes the phone's schedule equal the plan, which is empty while nothing may ring. */
export function scheduleReminders(): Thunk {
  return (dispatch, getState, { clock, notifications, onceMore }) =>
    onceMore("reminders", async () => {
      const terms = selectReminderTerms(getState());
      if (!terms) return notifications.schedule([]);

      const shelf = dispatch(currentShelf());
      // Unlike `read`, this passes over a damaged log, which must never stop the reminders.
      const before = (await shelf.readAll(LOG_KEY, isReminderLog)).values[0]?.[1] ?? null;
      const now = clock.now();
      const { rung, missed } = reviewLog(before, await notifications.waiting(), terms, now);
      const scheduled = planReminders(terms, now).filter(
        (reminder) => !rung.some(({ id }) => id === reminder.id),
      );

      await notifications.schedule(scheduled);
      // Someone who has the app open sees the day on Home.
      if (!selectIsOnScreen(getState())) {
        for (const reminder of missed) await notifications.show(reminder);
      }

      const { minuteOfDay, timeZone } = terms;
      const log: ReminderLog = { minuteOfDay, timeZone, scheduled, rung };
      const isCurrent = shelf.id === selectShelfId(getState());
      if (isCurrent && !isEqual(log, before)) await shelf.write({ [LOG_KEY]: log });
    });
}

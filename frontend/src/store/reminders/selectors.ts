import { createSelector } from "@reduxjs/toolkit";

import { nextReminderDay, type ReminderSettings, type ReminderTime } from "@/domain/reminders/plan";

import { selectIsQuiet } from "../dates/selectors";
import {
  selectLocale,
  selectNotificationPermission,
  selectNow,
  selectTimeZone,
} from "../phone/slice";
import { selectPlusExpectedUntil } from "../plus/selectors";
import {
  selectCounter,
  selectMutedMilestones,
  selectOwnDates,
  selectPreferences,
} from "../records/selectors";
import type { State } from "../types";

const selectMayRemind = (state: State): boolean =>
  selectNotificationPermission(state) === "granted" && !selectIsQuiet(state);

export const selectReminderTime = createSelector(
  [(state: State) => selectPreferences(state).reminderMinute, selectTimeZone],
  (minuteOfDay, timeZone): ReminderTime => ({ minuteOfDay, timeZone }),
);

/** Null while nothing may ring. */
export const selectReminderSettings = createSelector(
  [
    (state: State) => (selectMayRemind(state) ? selectCounter(state) : null),
    selectOwnDates,
    selectMutedMilestones,
    selectPlusExpectedUntil,
    selectReminderTime,
    selectLocale,
  ],
  (counter, dates, muted, plusUntil, time, locale): ReminderSettings | null =>
    counter && { counter, dates, muted, plusUntil, ...time, locale },
);

export const selectNextReminderDay = createSelector(
  [selectReminderSettings, selectNow],
  (settings, now) => settings && nextReminderDay(settings, now),
);

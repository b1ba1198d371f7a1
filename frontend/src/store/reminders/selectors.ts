import { createSelector } from "@reduxjs/toolkit";

import { nextChimeDay, type ReminderTerms } from "@/domain/reminders/plan";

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

/** Null while nothing may ring. */
export const selectReminderTerms = createSelector(
  [
    (state: State) => (selectMayRemind(state) ? selectCounter(state) : null),
    selectOwnDates,
    selectMutedMilestones,
    selectPlusExpectedUntil,
    (state: State) => selectPreferences(state).reminderMinute,
    selectTimeZone,
    selectLocale,
  ],
  (counter, dates, muted, plusUntil, minuteOfDay, timeZone, locale): ReminderTerms | null =>
    counter && { counter, dates, muted, plusUntil, minuteOfDay, timeZone, locale },
);

export const selectNextChimeDay = createSelector(
  [selectReminderTerms, selectNow],
  (terms, now) => terms && nextChimeDay(terms, now),
);

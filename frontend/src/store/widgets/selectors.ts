import { createSelector } from "@reduxjs/toolkit";

import { type Day, dayAt, EARLIEST_DAY, LATEST_DAY, plusDays } from "@/domain/calendar";
import { readOwnDate } from "@/domain/milestones/ownDates";
import type { WidgetSubject } from "@/domain/widget/counter/look";

import { selectLocale, selectNow, selectTimeZone, selectToday } from "../phone/slice";
import { selectPlusExpectedUntil } from "../plus/selectors";
import {
  selectCounter,
  selectOwnDates,
  selectPhotos,
  selectPreferences,
  selectWidgetConfig,
} from "../records/selectors";
import type { State } from "../types";

export const selectWidgetSubject = createSelector(
  [
    selectCounter,
    selectWidgetConfig,
    selectPhotos,
    selectOwnDates,
    (state: State) => selectPreferences(state).accent,
    selectLocale,
  ],
  (counter, config, photos, dates, accent, locale): WidgetSubject | null =>
    counter && { counter, config, photos, dates, accent, locale },
);

/** Unlike the app's locks, widgets trust a plan that is due to renew. */
export const selectWidgetsHavePlus = (state: State): boolean =>
  selectPlusExpectedUntil(state) > selectNow(state);

/** The day on which widgets lose Plus, though never today while it lasts. */
export const selectFirstFreeDay = createSelector(
  [selectWidgetsHavePlus, selectPlusExpectedUntil, selectToday, selectTimeZone],
  (hasPlus, until, today, timeZone): Day => {
    if (!hasPlus) return EARLIEST_DAY;
    if (until === Infinity) return LATEST_DAY;
    const lastDay = dayAt(until, timeZone);
    return lastDay > today ? lastDay : plusDays(today, 1);
  },
);

export const selectCountableDates = createSelector([selectOwnDates, selectToday], (dates, today) =>
  dates.filter((date) => readOwnDate(date, today).phase !== "over"),
);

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
    (state: State) => selectPreferences(state).quiet,
    selectLocale,
  ],
  (counter, config, photos, dates, accent, isQuiet, locale): WidgetSubject | null =>
    counter && { counter, config, photos, dates, accent, isQuiet, locale },
);

/** Unlike the app's locks, widgets trust a plan that is due to renew. */
export const selectWidgetsHavePlus = (state: State): boolean =>
  selectPlusExpectedUntil(state) > selectNow(state);

/** The first day on which widgets have no Plus. They keep it for the whole of the last paid day. */
export const selectFirstFreeDay = createSelector(
  [selectWidgetsHavePlus, selectPlusExpectedUntil, selectTimeZone],
  (hasPlus, until, timeZone): Day => {
    if (!hasPlus) return EARLIEST_DAY;
    if (until === Infinity) return LATEST_DAY;
    return plusDays(dayAt(until - 1, timeZone), 1);
  },
);

/** Each date with how it stands today, the nearest first. */
const selectDateReadings = createSelector([selectOwnDates, selectToday], (dates, today) =>
  dates.map((date) => ({ date, ...readOwnDate(date, today) })).sort((a, b) => a.days - b.days),
);

export const selectCountableDates = createSelector([selectDateReadings], (readings) =>
  readings.filter(({ phase }) => phase !== "over").map(({ date }) => date),
);

export const selectComingDates = createSelector([selectDateReadings], (readings) =>
  readings.filter(({ phase }) => phase === "ahead" || phase === "today").map(({ date }) => date),
);

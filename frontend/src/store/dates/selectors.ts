import { createSelector } from "@reduxjs/toolkit";

import { type Almanac, occasionsBetween } from "@/domain/milestones/occasions";
import { stretchOn } from "@/domain/milestones/stretch";
import { timelineOn } from "@/domain/milestones/timeline";

import { selectToday } from "../phone/slice";
import { selectActiveDates, selectAllowance, selectHasPlus } from "../plus/selectors";
import {
  selectCounter,
  selectMutedMilestones,
  selectOwnDates,
  selectPreferences,
} from "../records/selectors";
import type { State } from "../types";

export const selectAlmanac = createSelector(
  [selectCounter, selectHasPlus, selectActiveDates],
  (counting, hasPlus, dates): Almanac | null => counting && { counting, hasPlus, dates },
);

export const selectTimeline = createSelector(
  [selectToday, selectAlmanac, selectOwnDates, selectMutedMilestones],
  (today, almanac, saved, muted) => (almanac ? timelineOn(today, almanac, saved, muted) : []),
);

export const selectStretch = createSelector(
  [selectCounter, selectHasPlus, selectToday],
  (counter, hasPlus, today) => counter && stretchOn(counter, hasPlus, today),
);

const selectTodaysOccasions = createSelector([selectAlmanac, selectToday], (almanac, today) =>
  almanac ? occasionsBetween(almanac, today, today) : [],
);

/** With Plus or without: a couple's 1,000th day is theirs either way. */
export const selectIsMilestoneDay = createSelector(
  [selectCounter, selectOwnDates, selectToday],
  (counting, dates, today) =>
    counting !== null &&
    occasionsBetween({ counting, hasPlus: true, dates }, today, today).length > 0,
);

export const selectIsQuiet = (state: State): boolean => selectPreferences(state).quiet;

/** Today's occasions, without those that this person would rather not hear of. */
export const selectCelebrations = createSelector(
  [selectTodaysOccasions, selectMutedMilestones, selectIsQuiet],
  (occasions, muted, quiet) => occasions.filter(({ key }) => !quiet && !muted.has(key)),
);

export const selectCanAddDate = (state: State): boolean =>
  selectOwnDates(state).length < selectAllowance(state).ownDates;

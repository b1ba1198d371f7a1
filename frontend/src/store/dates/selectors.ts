import { createSelector } from "@reduxjs/toolkit";

import { nextOccasion, occasionAfter } from "@/domain/milestones/nextOccasion";
import { type OccasionSource, occasionsBetween, occasionsOn } from "@/domain/milestones/occasions";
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

export const selectOccasionSource = createSelector(
  [selectCounter, selectHasPlus, selectActiveDates],
  (counting, hasPlus, dates): OccasionSource | null => counting && { counting, hasPlus, dates },
);

export const selectTimeline = createSelector(
  [selectToday, selectOccasionSource, selectOwnDates, selectMutedMilestones],
  (today, source, saved, muted) => (source ? timelineOn(today, source, saved, muted) : []),
);

/** With Plus or without: a couple's 1,000th day is theirs either way. */
export const selectIsMilestoneDay = createSelector(
  [selectCounter, selectOwnDates, selectToday],
  (counting, dates, today) =>
    counting !== null &&
    occasionsBetween({ counting, hasPlus: true, dates }, today, today).length > 0,
);

export const selectIsQuiet = (state: State): boolean => selectPreferences(state).quiet;

/** Today's occasions, unless this person keeps it quiet. */
export const selectCelebrations = createSelector(
  [selectOccasionSource, selectToday, selectIsQuiet],
  (source, today, quiet) => (source && !quiet ? occasionsOn(source, today) : []),
);

export const selectNextOccasion = createSelector(
  [selectOccasionSource, selectToday, selectCelebrations],
  (source, today, celebrations) =>
    source && (celebrations.length > 0 ? occasionAfter : nextOccasion)(source, today),
);

export const selectHasDate = (state: State, id: string): boolean =>
  selectOwnDates(state).some((date) => date.id === id);

export const selectCanAddDate = (state: State): boolean =>
  selectOwnDates(state).length < selectAllowance(state).ownDates;

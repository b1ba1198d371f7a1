import { createSelector } from "@reduxjs/toolkit";

import { type Day, dayAt, yearsMonthsDays } from "@/domain/calendar";
import { firstDayOfYearOn } from "@/domain/cards/ourYear";
import { type Table, valuesOf } from "@/domain/records/ledger";
import type { CardRecord } from "@/domain/records/model";

import { selectTimeZone, selectToday } from "../phone/slice";
import { selectCards, selectCounter, selectLedger, selectPhotos } from "../records/selectors";
import type { State } from "../types";

/** Whole years only. */
export function selectYearsTogether(state: State): number {
  const counter = selectCounter(state);
  return counter ? yearsMonthsDays(counter.startDate, selectToday(state)).years : 0;
}

/** The card that was last saved or shared for a milestone. */
export function selectKeptCard(state: State, milestoneKey: string): CardRecord | undefined {
  return selectCards(state).findLast((card) => card.milestoneKey === milestoneKey);
}

const selectStartDate = (state: State): Day | undefined => selectCounter(state)?.startDate;
const selectSavedYears = (state: State): Table | undefined => selectLedger(state).years;

const savedPhotoCount = (years: Table | undefined, firstDay: Day): number =>
  Number(valuesOf(years?.[firstDay]).photosAdded ?? 0);

/** How many of today's photos were added in each of the couple's years, by its first day. */
const selectPhotoCounts = createSelector(
  [selectStartDate, selectPhotos, selectTimeZone],
  (startDate, photos, timeZone) => {
    const counts = new Map<Day, number>();
    for (const { createdAt } of photos) {
      const day = dayAt(createdAt, timeZone);
      if (!startDate || day < startDate) continue;
      const firstDay = firstDayOfYearOn(startDate, day);
      counts.set(firstDay, (counts.get(firstDay) ?? 0) + 1);
    }
    return counts;
  },
);

export function selectPhotosAdded(state: State, firstDay: Day): number {
  const kept = selectPhotoCounts(state).get(firstDay) ?? 0;
  return Math.max(kept, savedPhotoCount(selectSavedYears(state), firstDay));
}

/** The records of the finished years that have more photos than was last saved. */
export const selectUnsavedYears = createSelector(
  [selectPhotoCounts, selectSavedYears, selectStartDate, selectToday],
  (counts, saved, startDate, today) => {
    const thisYear = firstDayOfYearOn(startDate ?? today, today);
    const grown = [...counts].filter(
      ([firstDay, count]) => firstDay < thisYear && count > savedPhotoCount(saved, firstDay),
    );
    return Object.fromEntries(grown.map(([firstDay, photosAdded]) => [firstDay, { photosAdded }]));
  },
);

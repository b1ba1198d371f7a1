import { createSelector } from "@reduxjs/toolkit";

import { type Day, dayAt, yearsMonthsDays } from "@/domain/calendar";
import { type CardPhoto, distinctPhotos } from "@/domain/cards/card";
import { firstDayOfYearOn } from "@/domain/cards/ourYear";
import { type Table, valuesOf } from "@/domain/records/ledger";
import type { CardRecord, MemberId } from "@/domain/records/model";

import { selectMemoryPhoto } from "../memories/selectors";
import { selectPair } from "../notes/selectors";
import { selectTimeZone, selectToday } from "../phone/slice";
import { selectActivePhoto, selectAllowance } from "../plus/selectors";
import {
  selectCards,
  selectCounter,
  selectLedger,
  selectMemberId,
  selectMemories,
  selectMemoryPhotos,
  selectPhotos,
} from "../records/selectors";
import type { State } from "../types";

/** Whole years only. */
export function selectYearsTogether(state: State): number {
  const counter = selectCounter(state);
  return counter ? yearsMonthsDays(counter.startDate, selectToday(state)).years : 0;
}

/** The card that was last saved, shared or personalised for a milestone. */
export function selectKeptCard(state: State, milestoneKey: string): CardRecord | undefined {
  return selectCards(state).findLast((card) => card.milestoneKey === milestoneKey);
}

/** Where a card gets its style and accent. A yearly date keeps them from one year to the next. */
export function selectKeptLook(state: State, milestoneKey: string): CardRecord | undefined {
  const dateOf = (key: string): string | undefined => key.split(".")[0];
  const ofAnyYear = (card: CardRecord): boolean =>
    dateOf(card.milestoneKey) === dateOf(milestoneKey);
  return selectKeptCard(state, milestoneKey) ?? selectCards(state).findLast(ofAnyYear);
}

/** The stored photos that a card can show: the couple's that are in use, then those of memories. */
export const selectCardPhotos = createSelector(
  [selectActivePhoto, selectPhotos, selectAllowance, selectMemoryPhotos],
  (active, photos, allowance, ofMemories): CardPhoto[] => [
    ...distinctPhotos(active ? [active, ...photos] : []).slice(0, allowance.photos),
    ...[...ofMemories].reverse(),
  ],
);

export function selectPhotosOfOccasion(state: State, occasionKey: string | null): CardPhoto[] {
  return selectMemories(state)
    .filter((memory) => memory.occasionKey === occasionKey && isInCouple(state, memory.addedBy))
    .flatMap((memory) => selectMemoryPhoto(state, memory) ?? []);
}

/** With someone new, an earlier partner's notes and memories don't come up on a card. */
export function isInCouple(state: State, member: MemberId): boolean {
  const pair = selectPair(state);
  return !pair || member === pair.partner || member === selectMemberId(state);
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

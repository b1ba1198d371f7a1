import { createSelector } from "@reduxjs/toolkit";

import { memoryDays, subjectFinder, type SubjectFinder } from "@/domain/memories/memoryDays";
import { withStory } from "@/domain/memories/story";
import { UNNAMED_PARTNER } from "@/domain/notes/words";
import type { Memory, MemoryPhoto } from "@/domain/records/model";
import { readMember } from "@/domain/records/read";
import { translator } from "@/locales";

import { selectTimeline } from "../dates/selectors";
import { selectLocale, selectToday } from "../phone/slice";
import {
  selectCounter,
  selectLedger,
  selectMemberId,
  selectMemories,
  selectMemoryPhotos,
  selectOwnDates,
} from "../records/selectors";
import type { State } from "../types";

export const selectSubjectFinder = createSelector(
  [selectCounter, selectOwnDates, selectToday, selectLocale],
  (counter, dates, today, locale): SubjectFinder =>
    counter ? subjectFinder(counter, dates, today, locale) : () => null,
);

export const selectMemoryDays = createSelector(
  [selectMemories, selectSubjectFinder, selectLocale],
  memoryDays,
);

export const selectStory = createSelector([selectTimeline, selectMemoryDays], withStory);

export function selectAuthorName(state: State, { addedBy }: Memory): string {
  const t = translator(selectLocale(state));
  if (addedBy === selectMemberId(state)) return t("You|who wrote it");
  return readMember(addedBy, selectLedger(state).members?.[addedBy]).nickname || t(UNNAMED_PARTNER);
}

const selectPhotosById = createSelector(
  [selectMemoryPhotos],
  (photos) => new Map(photos.map((photo) => [photo.id, photo])),
);

export function selectMemoryPhoto(state: State, memory: Memory | null): MemoryPhoto | null {
  return memory?.photoId ? (selectPhotosById(state).get(memory.photoId) ?? null) : null;
}

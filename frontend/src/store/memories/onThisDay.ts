import { createSelector } from "@reduxjs/toolkit";
import { millisecondsInDay } from "date-fns/constants";

import { type Day, dayAt } from "@/domain/calendar";
import type { MemorySubject } from "@/domain/memories/memoryDays";
import { daysToRecall, monthsAgo } from "@/domain/memories/onThisDay";
import { hasContent, heartedBy, involves, isOpen, type Note } from "@/domain/notes/note";
import type { PageSummary } from "@/domain/notes/page";
import type { Memory } from "@/domain/records/model";
import { instantOf } from "@/domain/records/stamp";

import { selectPair } from "../notes/selectors";
import { readArchivedNotes } from "../notes/storage/archive";
import { selectTimeZone, selectToday } from "../phone/slice";
import { selectMemberId } from "../records/selectors";
import { selectPartnerId } from "../sharing/selectors";
import type { Thunk } from "../types";
import { selectMemoryDays } from "./selectors";

export type RecalledMemory = MemorySubject & { memory: Memory };
export type RecalledNote = { day: Day; note: Note };

/** Covers any time zone, and the days that a short month's last one stands for. */
const MARGIN_MS = 5 * millisecondsInDay;

/** The memories that come round today, the partner's before this person's, and never a former partner's. */
export const selectRecalledMemories = createSelector(
  [selectMemoryDays, selectToday, selectPartnerId, selectMemberId],
  (days, today, ...couple): RecalledMemory[] =>
    days
      .filter(({ day }) => monthsAgo(day, today))
      .flatMap(({ memories, ...subject }) =>
        couple
          .flatMap((member) => memories.filter(({ addedBy }) => addedBy === member))
          .map((memory) => ({ ...subject, memory })),
      ),
);

/** This couple's hearted notes that come round today. It reads only the pages around those days. */
export function findRecalledNotes(): Thunk<Promise<RecalledNote[]>> {
  return async (dispatch, getState) => {
    const state = getState();
    const [pair, today] = [selectPair(state), selectToday(state)];
    if (!pair) return [];

    const instants = daysToRecall(today).map(Date.parse);
    const isNear = ({ first, last }: PageSummary): boolean => {
      const [from, to] = [instantOf(first) - MARGIN_MS, instantOf(last) + MARGIN_MS];
      return instants.some((at) => from < at && at < to);
    };
    const isHearted = (note: Note): boolean =>
      heartedBy(note).length > 0 &&
      hasContent(note) &&
      isOpen(note, today) &&
      involves(note, pair.partner);

    const hearted: Note[] = [];
    await dispatch(
      readArchivedNotes(
        ({ notes }) => void hearted.push(...notes.filter(isHearted)),
        undefined,
        isNear,
      ),
    );
    return hearted
      .map((note) => ({ note, day: dayAt(note.sentAt, selectTimeZone(state)) }))
      .filter(({ day }) => monthsAgo(day, today));
  };
}

import { millisecondsInDay } from "date-fns/constants";

import { formatDay, plusDays } from "@/domain/calendar";
import { type CardNote, distinctPhotos } from "@/domain/cards/card";
import { type YearContent, yearFigures, type YearSpan, yearSpan } from "@/domain/cards/ourYear";
import { spreadOut, yearMoments } from "@/domain/cards/yearStory";
import { occasionsBetween } from "@/domain/milestones/occasions";
import { heartedBy, isOpen, type Note } from "@/domain/notes/note";
import type { Counter, MemberId } from "@/domain/records/model";
import { readMember } from "@/domain/records/read";
import { instantOf } from "@/domain/records/stamp";
import { msg } from "@/locales";

import { selectMemoryDays, selectMemoryPhoto } from "../memories/selectors";
import { countNotesSent, readArchivedNotes } from "../notes/storage/archive";
import { reportFailure } from "../notices/thunks";
import { selectLocale, selectToday } from "../phone/slice";
import { selectCounter, selectLedger, selectOwnDates, selectPhotos } from "../records/selectors";
import type { State, Thunk } from "../types";
import { isInCouple, selectPhotosAdded } from "./selectors";

const MOST_PHOTOS = 3;

/** Null with no counter. If the notes can't be read, it says so and leaves them out. */
export function gatherYear(year: number): Thunk<Promise<YearContent | null>> {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const counter = selectCounter(state);
    if (!counter) return null;

    const span = yearSpan(counter.startDate, year, clock.timeZone());
    const [notesSent, heartedNotes] = await Promise.all([
      dispatch(countNotesSent(span.begins, span.ends)),
      dispatch(readHeartedNotes(span)),
    ]).catch((error: unknown): [number, CardNote[]] => {
      dispatch(reportFailure(error, msg("Your notes couldn't be counted, so they are left out.")));
      return [0, []];
    });
    const totals = { notesSent, photosAdded: selectPhotosAdded(state, span.firstDay) };
    return {
      ...yearFigures(counter, span, totals, clock.now(), selectLocale(state)),
      ...storyOf(state, counter, span),
      heartedNotes,
    };
  };
}

function storyOf(
  state: State,
  counter: Counter,
  span: YearSpan,
): Pick<YearContent, "photos" | "moments"> {
  const [today, locale] = [selectToday(state), selectLocale(state)];
  // An anniversary belongs to the year that it ends.
  const from = span.year === 1 ? span.firstDay : plusDays(span.firstDay, 1);
  const to = today < span.anniversary ? today : span.anniversary;

  const remembered = selectMemoryDays(state)
    .map((each) => ({
      ...each,
      memories: each.memories.filter(({ addedBy }) => isInCouple(state, addedBy)),
    }))
    .filter(({ day, memories }) => from <= day && day <= to && memories.length > 0);
  const ofMemories = remembered.flatMap(({ memories }) =>
    memories.flatMap((memory) => selectMemoryPhoto(state, memory) ?? []),
  );
  const added = selectPhotos(state).filter(
    ({ createdAt }) => span.begins <= createdAt && createdAt < span.ends,
  );
  const occasions = occasionsBetween(
    { counting: counter, hasPlus: true, dates: selectOwnDates(state) },
    from,
    to,
  );

  return {
    photos: distinctPhotos([...spreadOut(ofMemories, MOST_PHOTOS), ...ofMemories, ...added]),
    moments: yearMoments(remembered, occasions, locale).map(({ day, title }) => ({
      title,
      date: formatDay(day, locale, "dayAndMonth"),
    })),
  };
}

/** The newest first. */
function readHeartedNotes({ begins, ends }: YearSpan): Thunk<Promise<CardNote[]>> {
  return async (dispatch, getState) => {
    const state = getState();
    const isOffered = (note: Note): boolean =>
      note.kind === "text" &&
      heartedBy(note).length > 0 &&
      begins <= note.sentAt &&
      note.sentAt < ends &&
      isOpen(note, selectToday(state)) &&
      [note.author, note.recipient].every((member) => isInCouple(state, member));

    const found: Note[] = [];
    await dispatch(
      readArchivedNotes(
        ({ notes }) => void found.push(...notes.filter(isOffered)),
        undefined,
        // A stamp can run a little ahead of the time that its note was sent.
        ({ first, last }) =>
          instantOf(last) >= begins && instantOf(first) < ends + millisecondsInDay,
      ),
    );
    const nameOf = (member: MemberId): string =>
      readMember(member, selectLedger(state).members?.[member]).nickname;
    return found
      .reverse()
      .map(({ id, text = "", author }) => ({ id, text, author: nameOf(author) }));
  };
}

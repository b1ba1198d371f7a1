import { monthsInYear } from "date-fns/constants";

import { type Message, msg, translator } from "@/locales";

import {
  type Day,
  dayAt,
  dayCount,
  daysBetween,
  daysTogether,
  hoursTogether,
  type Instant,
  instantAt,
  plusMonths,
  type TimeZone,
  yearsMonthsDays,
} from "../calendar";
import type { CardNote, CardPhoto, CardWords, Figure } from "./card";
import { AND_COUNTING, HOURS, NOTES_SENT, PHOTOS_ADDED } from "./wordings";
import { cardWords, figureOf } from "./words";
import { offeredLabel } from "../label";
import type { Counter } from "../records/model";
import { DAYS, DAYS_ELAPSED, type Wording } from "../widget/counter/wordings";

export const YEAR_TITLE = msg("Year {year, number}|which of a couple's years together");

type Counting = Pick<Counter, "startDate" | "firstDayIsOne" | "label">;

/** One of a couple's years, from the midnight that begins it to the midnight of its anniversary. */
export interface YearSpan {
  /** From 1. */
  year: number;
  firstDay: Day;
  anniversary: Day;
  begins: Instant;
  ends: Instant;
  timeZone: TimeZone;
}

interface YearTotals {
  notesSent: number;
  photosAdded: number;
}

interface YearFigures {
  words: CardWords;
  /** None is zero. A heading stands before its number, where a phrase follows it. */
  figures: (Figure & { heading: string })[];
  /** From 0 to 1. */
  progress: number;
}

export interface YearContent extends YearFigures {
  /** Those of the year's memories, then those that were added in it. */
  photos: CardPhoto[];
  moments: { date: string; title: string }[];
  /** What the user can choose from. None goes on a card by itself. */
  heartedNotes: CardNote[];
}

export function yearSpan(startDate: Day, year: number, timeZone: TimeZone): YearSpan {
  const firstDay = plusMonths(startDate, (year - 1) * monthsInYear);
  const anniversary = plusMonths(startDate, year * monthsInYear);
  const [begins, ends] = [instantAt(firstDay, 0, timeZone), instantAt(anniversary, 0, timeZone)];
  return { year, firstDay, anniversary, begins, ends, timeZone };
}

/** The start date or anniversary that began the couple's year in which a day falls. */
export function firstDayOfYearOn(startDate: Day, day: Day): Day {
  return plusMonths(startDate, yearsMonthsDays(startDate, day).years * monthsInYear);
}

/** A year that is still going counts up to now. */
export function yearFigures(
  counter: Counting,
  span: YearSpan,
  { notesSent, photosAdded }: YearTotals,
  now: Instant,
  locale: string,
): YearFigures {
  const { year, firstDay, anniversary, begins, ends } = span;
  const isOver = now >= ends;
  const today = dayAt(now, span.timeZone);
  const lastDay = isOver ? anniversary : today;
  const total = dayCount(counter, lastDay);
  // Taken from the total, so that the years add up to it whichever day is counted as day 1.
  const days = total - (year === 1 ? 0 : dayCount(counter, firstDay));
  const hours = hoursTogether(firstDay, Math.min(now, ends), span.timeZone);

  const amounts: [Message, Wording, number][] = [
    [msg("Days|a row of a receipt, before its number"), DAYS, days],
    [msg("Hours|a row of a receipt, before its number"), HOURS, hours],
    [msg("Notes sent|a row of a receipt, at most 18 letters"), NOTES_SENT, notesSent],
    [msg("Photos added|a row of a receipt, at most 18 letters"), PHOTOS_ADDED, photosAdded],
  ];
  const t = translator(locale);
  const offered = offeredLabel(counter.label);
  const together = figureOf(offered ? DAYS_ELAPSED[offered] : AND_COUNTING.day, total, locale);
  const title = t(
    isOver
      ? YEAR_TITLE
      : "Year {year, number}, so far|a couple's year that is still going, at most 22 letters",
    { year },
  );

  return {
    words: cardWords(together, title, [firstDay, now < begins ? firstDay : lastDay], locale),
    figures: amounts.flatMap(([heading, wording, amount]) =>
      amount > 0 ? { ...figureOf(wording, amount, locale), heading: t(heading) } : [],
    ),
    progress: daysTogether(firstDay, lastDay) / daysBetween(firstDay, anniversary),
  };
}

import { monthsInYear } from "date-fns/constants";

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
import type { CardWords } from "./card";
import { amountWords, cardWords, togetherWords } from "./words";
import type { CountWords } from "../milestones/words";
import type { Counter } from "../records/model";

type Counting = Pick<Counter, "startDate" | "firstDayIsOne" | "label">;

/** One of a couple's years, from the midnight that begins it to the midnight of its anniversary. */
interface YearSpan {
  /** From 1. */
  year: number;
  firstDay: Day;
  anniversary: Day;
  begins: Instant;
  ends: Instant;
  timeZone: TimeZone;
}

interface YearTally {
  notesSent: number;
  photosAdded: number;
}

export interface YearContent {
  words: CardWords;
  /** None is zero. */
  figures: CountWords[];
  /** From 0 to 1. */
  progress: number;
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
export function yearContent(
  counter: Counting,
  span: YearSpan,
  { notesSent, photosAdded }: YearTally,
  now: Instant,
  locale: string,
): YearContent {
  const { year, firstDay, anniversary, begins, ends } = span;
  const isOver = now >= ends;
  const today = dayAt(now, span.timeZone);
  const lastDay = isOver ? anniversary : today;
  const total = dayCount(counter, lastDay);
  // Taken from the total, so that the years add up to it whichever day is counted as day 1.
  const days = total - (year === 1 ? 0 : dayCount(counter, firstDay));
  const hours = hoursTogether(firstDay, Math.min(now, ends), span.timeZone);

  const amounts: [amount: number, unit: string, after: string][] = [
    [days, "day", ""],
    [hours, "hour", ""],
    [notesSent, "note", "sent"],
    [photosAdded, "photo", "added"],
  ];
  const together = togetherWords(total, "day", counter.label, locale);
  const title = isOver ? `Year ${year}` : `Year ${year}, so far`;

  return {
    words: cardWords(
      { ...together, title, days: [firstDay, now < begins ? firstDay : lastDay] },
      locale,
    ),
    figures: amounts.filter(([amount]) => amount > 0).map((each) => amountWords(...each, locale)),
    progress: daysTogether(firstDay, lastDay) / daysBetween(firstDay, anniversary),
  };
}

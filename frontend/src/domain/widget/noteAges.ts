import { type Message, msg } from "@/locales";

const DAYS_IN_MONTH = 30.5;

const upTo = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/**
 * How the Notes widget tells a note's age, from so many days old. It goes by days, since midnight
 * is the one time at which both phones redraw a widget with the app closed.
 */
export const NOTE_AGES: readonly { days: number; words: Message }[] = [
  { days: 0, words: msg("Today") },
  { days: 1, words: msg("Yesterday") },
  ...upTo(2, 6).map((days) => ({
    days,
    words: msg("{days, plural, one {# day ago} other {# days ago}}|at most 15 letters", { days }),
  })),
  { days: 7, words: msg("A week ago|at most 15 letters") },
  ...upTo(2, 4).map((weeks) => ({
    days: weeks * 7,
    words: msg("{weeks, plural, one {# week ago} other {# weeks ago}}|at most 15 letters", {
      weeks,
    }),
  })),
  { days: 31, words: msg("A month ago|at most 15 letters") },
  ...upTo(2, 11).map((months) => ({
    days: Math.ceil(months * DAYS_IN_MONTH),
    words: msg("{months, plural, one {# month ago} other {# months ago}}|at most 15 letters", {
      months,
    }),
  })),
  { days: 367, words: msg("Over a year ago|at most 15 letters") },
];

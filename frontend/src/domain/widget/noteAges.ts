const DAYS_IN_MONTH = 30.5;

const upTo = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/**
 * How the Notes widget tells a note's age, from so many days old. It goes by days, since midnight
 * is the one time at which both phones redraw a widget with the app closed.
 */
export const NOTE_AGES: readonly { days: number; words: string }[] = [
  { days: 0, words: "Today" },
  { days: 1, words: "Yesterday" },
  ...upTo(2, 6).map((days) => ({ days, words: `${days} days ago` })),
  { days: 7, words: "A week ago" },
  ...upTo(2, 4).map((weeks) => ({ days: weeks * 7, words: `${weeks} weeks ago` })),
  { days: 31, words: "A month ago" },
  ...upTo(2, 11).map((months) => ({
    days: Math.ceil(months * DAYS_IN_MONTH),
    words: `${months} months ago`,
  })),
  { days: 367, words: "Over a year ago" },
];

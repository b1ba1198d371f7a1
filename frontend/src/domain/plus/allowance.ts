import type { Day } from "../calendar";
import { nextOccurrence } from "../milestones/ownDates";
import type { OwnDate } from "../records/model";

const FREE = {
  photos: 1,
  ownDates: 1,
  mediaNotes: 3,
  widgetStudio: false,
  dateOnWidget: false,
  earlyReminders: false,
  funMilestones: false,
  memoryPhotos: false,
  cardStyles: false,
  yearStats: false,
  accents: false,
  appIcons: false,
};

export type Allowance = Readonly<typeof FREE>;

/** What a lock names when it opens `/paywall?feature=`. */
export type PlusFeature = keyof Allowance;

const PLUS: Allowance = {
  photos: 20,
  ownDates: Infinity,
  mediaNotes: Infinity,
  widgetStudio: true,
  dateOnWidget: true,
  earlyReminders: true,
  funMilestones: true,
  memoryPhotos: true,
  cardStyles: true,
  yearStats: true,
  accents: true,
  appIcons: true,
};

export function allowanceFor(hasPlus: boolean): Allowance {
  return hasPlus ? PLUS : FREE;
}

/** The items in use under a limit: the chosen one for certain, then the earliest in the list. */
export function withinLimit<Item extends { id: string }>(
  items: readonly Item[],
  limit: number,
  chosenId: string | null,
): readonly Item[] {
  if (items.length <= limit) return items;
  const chosen = items.slice(limit).find(({ id }) => id === chosenId);
  return chosen ? [...items.slice(0, limit - 1), chosen] : items.slice(0, limit);
}

/** Like `withinLimit`, but a date that will never come again takes no place from one that will. */
export function datesWithinLimit(
  dates: readonly OwnDate[],
  limit: number,
  chosenId: string | null,
  today: Day,
): readonly OwnDate[] {
  if (dates.length <= limit) return dates;
  const upcoming = dates.filter((date) => nextOccurrence(date, today));
  return withinLimit(upcoming.length > 0 ? upcoming : dates, limit, chosenId);
}

import { type Day, yearsMonthsDays } from "../calendar";
import { isBirthday } from "../milestones/birthday";
import { byDay, type Counting, titleOfMilestoneKey } from "../milestones/builtIn";
import { occasionFinder } from "../milestones/cardRoute";
import { isOwn, type Occasion, occasionTitle, ownOccasion } from "../milestones/occasions";
import { isYearly, occurrenceAfterYears } from "../milestones/ownDates";
import type { Memory, OwnDate } from "../records/model";

/** The occasion that a memory is of. */
export type MemorySubject = Pick<Memory, "occasionKey" | "title" | "day">;

/** An occasion with both partners' memories of it. */
export interface MemoryDay extends MemorySubject {
  memories: Memory[];
}

/** Null for a key that names no occasion. */
export type SubjectFinder = (occasionKey: string) => MemorySubject | null;

/**
 * Each year of a yearly date holds memories of its own. The key names the calendar year, so that
 * they stay in it when the date's first year is given or corrected.
 */
export function occasionKeyOf(occasion: Occasion): string {
  const repeats = isBirthday(occasion) || (isOwn(occasion) && occasion.years > 0);
  return repeats ? `${occasion.key}.${parseInt(occasion.day, 10)}` : occasion.key;
}

/** The last time that a date came round, and the day itself unless that is a birth. */
export function memorableOccasions(own: OwnDate, today: Day): Occasion[] {
  const last = isYearly(own) ? yearsMonthsDays(own.date, today).years : 0;
  const years = last > 0 && own.kind !== "birthday" ? [0, last] : [last];
  return years.map((each) => ownOccasion(own, occurrenceAfterYears(own, each)));
}

export function memoryRoute(occasionKey: string): string {
  return `/memory?of=${encodeURIComponent(occasionKey)}`;
}

/** Finds any own date, and the milestones that have come by today. */
export function subjectFinder(
  counting: Counting,
  dates: readonly OwnDate[],
  today: Day,
  locale: string,
): SubjectFinder {
  const find = occasionFinder(counting, dates, today);
  return (occasionKey) => {
    const [key, year] = occasionKey.split(".");
    const first = find({ key });
    const occasion =
      first && year ? find({ key, years: String(Number(year) - parseInt(first.day, 10)) }) : first;
    if (!occasion || occasionKeyOf(occasion) !== occasionKey) return null;
    return { occasionKey, title: occasionTitle(occasion, locale), day: occasion.day };
  };
}

/** Latest first. A memory follows edits to its date, and outlives it with the title and day that it saved. */
export function memoryDays(
  memories: readonly Memory[],
  findSubject: SubjectFinder,
  locale: string,
): MemoryDay[] {
  const days = new Map<string, MemoryDay>();
  for (const memory of memories) {
    const { occasionKey, day } = memory;
    if (!days.has(occasionKey)) {
      const title = titleOfMilestoneKey(occasionKey, locale) ?? memory.title;
      const subject = findSubject(occasionKey) ?? { occasionKey, title, day };
      days.set(occasionKey, { ...subject, memories: [] });
    }
    days.get(occasionKey)?.memories.push(memory);
  }
  return [...days.values()].sort((a, b) => byDay(b, a));
}

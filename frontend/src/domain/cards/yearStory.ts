import type { Day } from "../calendar";
import { type MemoryDay, occasionKeyOf } from "../memories/memoryDays";
import { byDay } from "../milestones/builtIn";
import { isOwn, type Occasion, occasionTitle } from "../milestones/occasions";

/** A day of the year that its card names. */
export interface Moment {
  day: Day;
  title: string;
}

export const MOST_MOMENTS = 4;

/** In order of their days. Days with a memory are chosen first, then own dates, then milestones. */
export function yearMoments(
  remembered: readonly MemoryDay[],
  occasions: readonly Occasion[],
  locale: string,
): Moment[] {
  const taken = new Set(remembered.map(({ occasionKey }) => occasionKey));
  const others = occasions.filter((occasion) => !taken.has(occasionKeyOf(occasion)));
  const named = (occasion: Occasion): Moment => ({
    day: occasion.day,
    title: occasionTitle(occasion, locale),
  });
  const ranks = [
    remembered.map(({ day, title }) => ({ day, title })),
    others.filter(isOwn).map(named),
    others.filter((occasion) => !isOwn(occasion)).map(named),
  ];
  return ranks
    .reduce<Moment[]>(
      (chosen, rank) => [...chosen, ...spreadOut(rank, MOST_MOMENTS - chosen.length)],
      [],
    )
    .sort(byDay);
}

/** At most `count` of the items, evenly spaced, so that a full year isn't told by its first month. */
export function spreadOut<Item>(items: readonly Item[], count: number): Item[] {
  const share = (index: number): number => Math.floor((index * count) / items.length);
  return items.filter((_, index) => share(index + 1) > share(index));
}

import { LATEST_DAY } from "../calendar";
import { type Counting, milestonesBetween } from "./builtIn";
import { isOwn, type Occasion, ownOccasion } from "./occasions";
import { isYearly, occurrenceAfterYears } from "./ownDates";
import type { OwnDate } from "../records/model";

export type CardParams = { key?: string; years?: string };

export function cardRoute(occasion: Occasion): string {
  const years = isOwn(occasion) && occasion.years > 0 ? `&years=${occasion.years}` : "";
  return `/card?key=${occasion.key}${years}`;
}

/** Null for a link to no milestone, or to a date that has since been deleted. */
export function occasionAt(
  { key, years = "" }: CardParams,
  counting: Counting,
  dates: readonly OwnDate[],
): Occasion | null {
  const own = dates.find(({ id }) => id === key);
  if (own) {
    const repeats = isYearly(own) && /^\d{1,3}$/.test(years);
    return ownOccasion(own, occurrenceAfterYears(own, repeats ? Number(years) : 0));
  }
  // A reminder that rang with Plus still opens its card once Plus has ended.
  const widest = { ...counting, everyHundredDays: true };
  const milestones = milestonesBetween(widest, true, counting.startDate, LATEST_DAY);
  return milestones.find((milestone) => milestone.key === key) ?? null;
}

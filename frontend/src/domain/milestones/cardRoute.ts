import { type Day, LATEST_DAY } from "../calendar";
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
  params: CardParams,
  counting: Counting,
  dates: readonly OwnDate[],
): Occasion | null {
  return occasionFinder(counting, dates, LATEST_DAY)(params);
}

/** `occasionAt` for many links, among the own dates and the milestones up to a day. */
export function occasionFinder(
  counting: Counting,
  dates: readonly OwnDate[],
  until: Day,
): (params: CardParams) => Occasion | null {
  const datesById = new Map(dates.map((own) => [own.id, own]));
  // A milestone that was marked with Plus is still found once Plus has ended.
  const widest = { ...counting, everyHundredDays: true };
  const milestones = milestonesBetween(widest, true, counting.startDate, until);
  return ({ key = "", years = "" }) => {
    const own = datesById.get(key);
    if (!own) return milestones.find((milestone) => milestone.key === key) ?? null;
    const repeats = isYearly(own) && /^\d{1,3}$/.test(years);
    return ownOccasion(own, occurrenceAfterYears(own, repeats ? Number(years) : 0));
  };
}

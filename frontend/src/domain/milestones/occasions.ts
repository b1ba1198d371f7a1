import { lruMemoize } from "@reduxjs/toolkit";

import type { Day } from "../calendar";
import { byDay, type Counting, type Milestone, milestonesBetween, milestoneTitle } from "./builtIn";
import { isYearly, nextOccurrence, type Occurrence, occurrenceAfterYears } from "./ownDates";
import type { OwnDate } from "../records/model";

export interface OwnOccasion extends Occurrence {
  key: string;
  own: OwnDate;
}

/** A day worth marking: a built-in milestone, or one occurrence of an own date. */
export type Occasion = Milestone | OwnOccasion;

/** All that decides which days a couple marks. */
export interface OccasionSource {
  counting: Counting;
  hasPlus: boolean;
  dates: readonly OwnDate[];
}

export function isOwn(occasion: Occasion): occasion is OwnOccasion {
  return "own" in occasion;
}

export function ownOccasion(own: OwnDate, { day, years }: Occurrence): OwnOccasion {
  return { key: own.id, own, day, years };
}

/** Both ends included, soonest first, with built-in milestones leading their day. */
export function occasionsBetween(
  { counting, hasPlus, dates }: OccasionSource,
  from: Day,
  to: Day,
): readonly Occasion[] {
  return listOccasions(counting, hasPlus, dates, from, to);
}

/** Home and each of a dozen widget previews ask for the same days. */
const listOccasions = lruMemoize(
  (counting: Counting, hasPlus: boolean, dates: readonly OwnDate[], from: Day, to: Day) => {
    const occasions: Occasion[] = milestonesBetween(counting, hasPlus, from, to);
    for (const own of dates) {
      let next = nextOccurrence(own, from);
      while (next && next.day <= to) {
        occasions.push(ownOccasion(own, next));
        next = isYearly(own) ? occurrenceAfterYears(own, next.years + 1) : null;
      }
    }
    return occasions.sort(byDay);
  },
  { maxSize: 8 },
);

export function occasionsOn(source: OccasionSource, day: Day): Occasion[] {
  return weightiestFirst(occasionsBetween(source, day, day));
}

/** Big milestones, the couple's own dates, then the rest. */
export function weightiestFirst(occasions: readonly Occasion[]): Occasion[] {
  const weight = (each: Occasion): number => (isBigOccasion(each) ? 2 : Number(isOwn(each)));
  return [...occasions].sort((a, b) => weight(b) - weight(a));
}

export function occasionTitle(occasion: Occasion, locale: string): string {
  return isOwn(occasion) ? occasion.own.title : milestoneTitle(occasion, locale);
}

/** Anniversaries and the roundest numbers, as against the months and the hundreds between them. */
export function isBigOccasion(occasion: Occasion): boolean {
  if (isOwn(occasion) || occasion.unit === "month") return false;
  return occasion.unit !== "day" || occasion.amount === 100 || occasion.amount % 500 === 0;
}

/** Which of the couple's own anniversaries this is, if it is one. */
export function anniversaryYear(occasion: Occasion): number | null {
  return !isOwn(occasion) && occasion.unit === "year" ? occasion.amount : null;
}

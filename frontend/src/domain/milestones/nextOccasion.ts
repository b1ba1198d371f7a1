import { millisecondsInDay } from "date-fns/constants";

import { type Day, daysBetween, plusDays } from "../calendar";
import { clamp } from "../clamp";
import { type Occasion, occasionsBetween, type OccasionSource, ownOccasion } from "./occasions";
import { nextOccurrence } from "./ownDates";
import type { OwnDate } from "../records/model";

/** The occasion that a couple is counting down to on some day. */
export interface NextOccasion {
  /** It stays next for the whole of its own day. */
  occasion: Occasion;
  daysLeft: number;
  /** The occasion that the wait began at. Null before the first one, and for a chosen date. */
  previous: Occasion | null;
  /** From 0 when the wait began to 1 on the day. */
  progress: number;
}

/** The couple's anniversaries are occasions, so no two are ever further apart than this. */
const LONGEST_GAP_DAYS = 366;

/**
 * The soonest occasion on or after `day`, own dates included. The own date `chosenId` leads
 * instead, however far off, for as long as it is still to come.
 */
export function nextOccasion(
  source: OccasionSource,
  day: Day,
  chosenId: string | null = null,
): NextOccasion {
  return nextOccasionFinder(source, day, day, chosenId)(day);
}

/** What comes next on a day whose own occasions are already being shown. */
export function occasionAfter(source: OccasionSource, day: Day): NextOccasion {
  const next = nextOccasion(source, plusDays(day, 1));
  return { ...next, daysLeft: next.daysLeft + 1, progress: 0 };
}

/** `nextOccasion` for any day from `from` to `to`, with the occasions listed only once. */
export function nextOccasionFinder(
  source: OccasionSource,
  from: Day,
  to: Day,
  chosenId: string | null = null,
): (day: Day) => NextOccasion {
  const { startDate } = source.counting;
  const chosen = source.dates.find(({ id }) => id === chosenId);
  const occasions = occasionsBetween(
    source,
    plusDays(from, -LONGEST_GAP_DAYS),
    plusDays(to > startDate ? to : startDate, LONGEST_GAP_DAYS),
  );

  const soonestOn = (day: Day): NextOccasion => {
    const index = occasions.findIndex((each) => each.day >= day);
    const occasion = occasions[index];
    if (!occasion) throw new RangeError(`${day} is past the listed occasions`);
    const previous = occasions.find((each) => each.day === occasions[index - 1]?.day);
    const sinceStart = previous && previous.day > startDate ? previous : null;
    const wait = daysBetween(sinceStart?.day ?? startDate, occasion.day);
    return { ...waitFor(occasion, day, wait), previous: sinceStart };
  };

  return (day) => (chosen && chosenOn(chosen, day)) ?? soonestOn(day);
}

/** The wait for a chosen date begins when it was added, or when it last came round. */
function chosenOn(own: OwnDate, day: Day): NextOccasion | null {
  const occurrence = nextOccurrence(own, day);
  if (!occurrence) return null;
  const sinceAdded = Math.ceil((Date.parse(occurrence.day) - own.createdAt) / millisecondsInDay);
  const wait = occurrence.years > 0 ? Math.min(sinceAdded, LONGEST_GAP_DAYS) : sinceAdded;
  return { ...waitFor(ownOccasion(own, occurrence), day, wait), previous: null };
}

function waitFor(occasion: Occasion, day: Day, wholeWait: number): Omit<NextOccasion, "previous"> {
  const daysLeft = daysBetween(day, occasion.day);
  const days = Math.max(wholeWait, 1);
  return { occasion, daysLeft, progress: clamp((days - daysLeft) / days, 0, 1) };
}

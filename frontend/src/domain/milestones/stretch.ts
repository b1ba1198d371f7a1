import { type Day, daysBetween, plusDays } from "../calendar";
import { type Counting, type Milestone, milestonesBetween } from "./builtIn";

/** The way from one built-in milestone to the next, as it stands on some day. */
export interface Stretch {
  /** Null until the first milestone has passed. */
  previous: Milestone | null;
  /** A milestone stays next for the whole of its own day. */
  next: Milestone;
  daysLeft: number;
  /** From 0 at the previous milestone, or the start, to 1 on the day. */
  progress: number;
}

/** Anniversaries see to it that milestones are never further apart. */
const LONGEST_GAP_DAYS = 366;

export function stretchOn(counting: Counting, hasPlus: boolean, day: Day): Stretch {
  return stretchesBetween(counting, hasPlus, day, day)(day);
}

/** Lists the milestones once, to answer for any day from `from` to `to`. */
export function stretchesBetween(
  counting: Counting,
  hasPlus: boolean,
  from: Day,
  to: Day,
): (day: Day) => Stretch {
  const { startDate } = counting;
  const milestones = milestonesBetween(
    counting,
    hasPlus,
    plusDays(from, -LONGEST_GAP_DAYS),
    plusDays(to > startDate ? to : startDate, LONGEST_GAP_DAYS),
  );

  return (day) => {
    const index = milestones.findIndex((milestone) => milestone.day >= day);
    const next = milestones[index];
    if (!next) throw new RangeError(`${day} is past the listed milestones`);
    const previous = milestones[index - 1] ?? null;
    const setOut = previous?.day ?? startDate;
    const progress = Math.max(0, daysBetween(setOut, day)) / daysBetween(setOut, next.day);
    return { previous, next, daysLeft: daysBetween(day, next.day), progress };
  };
}

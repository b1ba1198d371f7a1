import { monthsInYear } from "date-fns/constants";

import { type Day, daysBetween, plusMonths } from "../calendar";
import { milestonesBetween } from "./builtIn";
import { type OccasionSource, type Occasion, ownOccasion } from "./occasions";
import { type DateReading, readOwnDate } from "./ownDates";
import type { OwnDate } from "../records/model";

export type Phase = DateReading["phase"];

export interface TimelineEntry extends Pick<DateReading, "phase" | "days"> {
  occasion: Occasion;
  /** A milestone is `off` by choice; an own date is `paused` while it is over the free limit. */
  status: "on" | "off" | "paused";
}

/** A phase stands as the heading of the entries after it. */
export type TimelineItem = Phase | TimelineEntry;

const PHASES: readonly Phase[] = ["today", "ahead", "since", "over"];
const YEARS_AHEAD = 3;

/** The Dates list: what is coming, soonest first, then what has been, latest first. */
export function timelineOn(
  today: Day,
  { counting, hasPlus, dates: activeDates }: OccasionSource,
  savedDates: readonly OwnDate[],
  muted: ReadonlySet<string>,
): TimelineItem[] {
  const horizon = plusMonths(today, YEARS_AHEAD * monthsInYear);
  const active = new Set(activeDates);

  const builtIn = milestonesBetween(counting, hasPlus, counting.startDate, horizon).map(
    (occasion): TimelineEntry => {
      const days = daysBetween(today, occasion.day);
      const status = days >= 0 && muted.has(occasion.key) ? "off" : "on";
      return { occasion, phase: phaseOf(days), days: Math.abs(days), status };
    },
  );
  const own = savedDates.map((date): TimelineEntry => {
    const { phase, days, ...occurrence } = readOwnDate(date, today);
    const status = active.has(date) ? "on" : "paused";
    return { occasion: ownOccasion(date, occurrence), phase, days, status };
  });

  const nearestFirst = [...builtIn, ...own].sort((a, b) => a.days - b.days);
  return PHASES.flatMap((phase) => {
    const entries = nearestFirst.filter((entry) => entry.phase === phase);
    return entries.length > 0 ? [phase, ...entries] : [];
  });
}

function phaseOf(daysLeft: number): Phase {
  if (daysLeft === 0) return "today";
  return daysLeft > 0 ? "ahead" : "over";
}

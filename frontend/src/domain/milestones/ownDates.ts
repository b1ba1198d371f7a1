import { monthsInYear } from "date-fns/constants";

import { type Day, daysBetween, plusMonths } from "../calendar";
import type { OwnDate } from "../records/model";

type Dated = Pick<OwnDate, "date" | "kind">;

export interface Occurrence {
  day: Day;
  /** How many years after the date itself; only a yearly date goes above 0. */
  years: number;
}

export interface DateReading extends Occurrence {
  /** Once its day has gone, a milestone counts up `since` it and a countdown is `over`. */
  phase: "ahead" | "today" | "since" | "over";
  /** The days left, or gone. */
  days: number;
}

export function isYearly({ kind }: Dated): boolean {
  return kind === "anniversary" || kind === "birthday";
}

export function occurrenceAfterYears({ date }: Dated, years: number): Occurrence {
  return { day: plusMonths(date, years * monthsInYear), years };
}

/** Today counts. Null once a date that doesn't repeat has gone. */
export function nextOccurrence(own: Dated, today: Day): Occurrence | null {
  if (own.date >= today) return { day: own.date, years: 0 };
  if (!isYearly(own)) return null;
  const thisYears = occurrenceAfterYears(own, parseInt(today, 10) - parseInt(own.date, 10));
  return thisYears.day >= today ? thisYears : occurrenceAfterYears(own, thisYears.years + 1);
}

export function readOwnDate(own: Dated, today: Day): DateReading {
  const next = nextOccurrence(own, today);
  if (!next) {
    const phase = own.kind === "milestone" ? "since" : "over";
    return { day: own.date, years: 0, phase, days: daysBetween(own.date, today) };
  }
  const days = daysBetween(today, next.day);
  return { day: next.day, years: next.years, phase: days === 0 ? "today" : "ahead", days };
}

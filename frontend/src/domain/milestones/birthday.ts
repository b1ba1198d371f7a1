import { type Day, isDay } from "../calendar";
import { isOwn, type Occasion, type OwnOccasion } from "./occasions";
import type { OwnDate } from "../records/model";

type Dated = Pick<OwnDate, "date" | "kind">;

/**
 * A birthday with no year is stored in this one, which has a 29 February and no one alive was born
 * in. With a field of its own, two partners' edits could merge into a year that neither gave.
 */
const NO_YEAR = "1904";

export function withoutYear(day: Day): Day {
  return inYear(day, NO_YEAR);
}

export function lacksYear({ kind, date }: Dated): boolean {
  return kind === "birthday" && date.startsWith(NO_YEAR);
}

/** A date for a picker or a calendar. One with no year gets this year, or the next that has its day. */
export function calendarDate(own: Dated, today: Day): Day {
  if (!lacksYear(own)) return own.date;
  let year = parseInt(today, 10);
  while (!isDay(inYear(own.date, year))) year += 1;
  return inYear(own.date, year);
}

export function isBirthday(occasion: Occasion): boolean {
  return isOwn(occasion) && occasion.own.kind === "birthday";
}

/** Null with no year of birth, and on the day of birth itself. */
export function ageOn({ own, years }: OwnOccasion): number | null {
  return lacksYear(own) || years === 0 ? null : years;
}

function inYear(day: Day, year: number | string): Day {
  return `${year}${day.slice(4)}`;
}

import { millisecondsInHour, monthsInYear } from "date-fns/constants";

import { type Day, daysBetween, plusDays, plusMonths, wholeMonthsBetween } from "./day";
import { type Instant, instantAt, type TimeZone } from "./zone";

export interface YearsMonthsDays {
  years: number;
  months: number;
  days: number;
}

/** The start is day 0. A start that is still tomorrow on this phone is 0 too. */
export function daysTogether(start: Day, today: Day): number {
  return Math.max(0, daysBetween(start, today));
}

/** The count that a couple sees. Those who call their first day day 1 count from the day before. */
export function dayCount(counter: { startDate: Day; firstDayIsOne: boolean }, today: Day): number {
  const { startDate, firstDayIsOne } = counter;
  return daysTogether(firstDayIsOne ? plusDays(startDate, -1) : startDate, today);
}

export function yearsMonthsDays(start: Day, today: Day): YearsMonthsDays {
  if (today < start) return { years: 0, months: 0, days: 0 };
  const months = wholeMonthsBetween(start, today);
  return {
    years: Math.floor(months / monthsInYear),
    months: months % monthsInYear,
    days: daysBetween(plusMonths(start, months), today),
  };
}

export function hoursTogether(start: Day, now: Instant, timeZone: TimeZone): number {
  return Math.max(0, Math.floor((now - instantAt(start, 0, timeZone)) / millisecondsInHour));
}

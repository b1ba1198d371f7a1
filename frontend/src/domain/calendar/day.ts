import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";

/** A Gregorian day as `YYYY-MM-DD`. It is never an instant, and it sorts as text. */
export type Day = string;

export const EARLIEST_DAY: Day = "1900-01-01";
export const LATEST_DAY: Day = "2199-12-31";

/** Arithmetic runs in UTC, where every day has a midnight and 24 hours. */
function utcMidnight(day: Day): Date {
  return new UTCDateMini(day);
}

function dayFrom(year: number, month: number, dayOfMonth: number): Day {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(dayOfMonth, 2)}`;
}

export function utcDay(date: Date): Day {
  return dayFrom(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function isDay(value: unknown): value is Day {
  if (typeof value !== "string" || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  return utcDay(utcMidnight(value)) === value;
}

export function plusDays(day: Day, count: number): Day {
  return utcDay(new Date(Date.parse(day) + count * millisecondsInDay));
}

/** Lands on the month's last day when the month is too short. */
export function plusMonths(day: Day, count: number): Day {
  return utcDay(addMonths(utcMidnight(day), count));
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** The most months that can be added to `from` without passing `to`. */
export function wholeMonthsBetween(from: Day, to: Day): number {
  const months = differenceInCalendarMonths(utcMidnight(to), utcMidnight(from));
  return plusMonths(from, months) > to ? months - 1 : months;
}

function pad(value: number, digits: number): string {
  return String(value).padStart(digits, "0");
}

import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { type Day, utcDay } from "./day";
import { dateFormatter } from "./formatters";

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** An IANA name, such as `Europe/Berlin`. */
export type TimeZone = string;

export function dayAt(instant: Instant, timeZone: TimeZone): Day {
  return utcDay(new Date(wallClock(instant, timeZone)));
}

/**
 * When the clocks of a zone show a minute of a day. A time that happens twice means the first;
 * one that daylight saving skips moves on by the skip.
 */
export function instantAt(day: Day, minuteOfDay: number, timeZone: TimeZone): Instant {
  const wanted = Date.parse(day) + minuteOfDay * millisecondsInMinute;
  const withOffsetOf = (near: Instant): Instant => wanted - (wallClock(near, timeZone) - near);
  const before = withOffsetOf(wanted - millisecondsInDay);
  const after = withOffsetOf(wanted + millisecondsInDay);
  return [before, after].find((instant) => wallClock(instant, timeZone) === wanted) ?? before;
}

/** What the zone's clocks show, to the second, read as if it were UTC. */
function wallClock(instant: Instant, timeZone: TimeZone): number {
  // On an iPhone, Hermes has neither a sound `formatToParts` nor the zone names of @date-fns/tz.
  const face = dateFormatter("en-US", {
    timeZone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    second: "numeric",
  }).format(instant);
  const [month = NaN, day, year = NaN, hour, minute, second] = face.split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

export function isTimeZone(name: string): boolean {
  try {
    dateFormatter("en-US", { timeZone: name });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

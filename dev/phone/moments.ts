import { milliseconds } from "date-fns/milliseconds";

import { type Instant, instantAt, isDay, type TimeZone } from "@/domain/calendar";

/** An instant, or what a zone's clocks show: `2026-04-10 23:50`, or `2026-04-10` for noon. */
export type Moment = Instant | string;

export type Span = Partial<Record<"days" | "hours" | "minutes" | "seconds", number>>;

export const lengthOf: (span: Span) => number = milliseconds;

export function instantOf(moment: Moment, timeZone: TimeZone): Instant {
  if (typeof moment === "number") return moment;
  const [, day, hour = 12, minute = 0] = /^(.{10})(?:[ T](\d\d):(\d\d))?$/.exec(moment) ?? [];
  if (!isDay(day)) throw new Error(`Write "${moment}" as YYYY-MM-DD or YYYY-MM-DD HH:MM`);
  return instantAt(day, Number(hour) * 60 + Number(minute), timeZone);
}

/** When a test begins, unless it says otherwise. */
export const TEST_START: Moment = "2026-06-15 12:00";

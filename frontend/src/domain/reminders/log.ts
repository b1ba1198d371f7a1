import { dayAt, daysBetween, type Instant, isTimeZone } from "../calendar";
import type { Format } from "../envelope";
import { type ReminderTime, nextReminderDay, type Reminder } from "./plan";
import { isPlainObject } from "../records/shape";

/**
 * What the phone was last asked to ring, and what it has lately rung. The phone doesn't report a
 * reminder that it showed, so one counts as rung once its time has come and it no longer waits.
 */
export interface ReminderLog extends ReminderTime {
  scheduled: Reminder[];
  rung: Reminder[];
}

interface Review {
  /** A flight west or a later reminder time would otherwise schedule these a second time. */
  rung: Reminder[];
  /** Never shown, though their time has now passed, so a new schedule leaves them out. */
  missed: Reminder[];
}

/** No two zones' calendars are further apart. */
const DAYS_REMEMBERED = 2;

/** `waiting` holds the ids that the phone has yet to ring. */
export function reviewLog(
  log: ReminderLog | null,
  waiting: readonly string[],
  time: ReminderTime,
  now: Instant,
): Review {
  if (!log) return { rung: [], missed: [] };
  const [nextThere, nextHere] = [nextReminderDay(log, now), nextReminderDay(time, now)];
  const today = dayAt(now, time.timeZone);
  const moved = log.timeZone !== time.timeZone;

  const passed = log.scheduled.filter(({ id, day }) => day < nextThere && !waiting.includes(id));
  const missed = log.scheduled.filter(({ id, day }) => {
    const flownOver = moved && nextThere <= day;
    // Android may put an alarm off to save power.
    const delayed = day === today && waiting.includes(id);
    return day < nextHere && (flownOver || delayed);
  });
  const rung = [...log.rung, ...passed].filter(
    ({ day }) => Math.abs(daysBetween(day, nextHere)) <= DAYS_REMEMBERED,
  );
  return { rung, missed };
}

export const REMINDER_LOG: Format<ReminderLog> = { version: 1, isValid: isReminderLog };

function isReminderLog(value: unknown): value is ReminderLog {
  if (!isPlainObject(value)) return false;
  const { timeZone, minuteOfDay, scheduled, rung } = value;
  const isList = (list: unknown): boolean => Array.isArray(list) && list.every(isPlainObject);
  const isZone = typeof timeZone === "string" && isTimeZone(timeZone);
  return isZone && typeof minuteOfDay === "number" && isList(scheduled) && isList(rung);
}

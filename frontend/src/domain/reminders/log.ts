import { dayAt, daysBetween, type Instant, isTimeZone } from "../calendar";
import { type Chime, nextChimeDay, type Reminder } from "./plan";
import { isPlainObject } from "../records/shape";

/** What the phone was last asked to ring. It lets each reminder ring once, wherever it flies. */
export interface ReminderLog extends Chime {
  scheduled: Reminder[];
  rung: Reminder[];
}

interface Review {
  /** Lately rung. A flight west or a later reminder time would bring these round again. */
  rung: Reminder[];
  /** Their time has gone unmarked, and a new schedule would drop them. */
  missed: Reminder[];
}

/** No two zones' calendars are further apart. */
const DAYS_REMEMBERED = 2;

/** `waiting` holds the ids that the phone has yet to ring. */
export function reviewLog(
  log: ReminderLog | null,
  waiting: readonly string[],
  chime: Chime,
  now: Instant,
): Review {
  if (!log) return { rung: [], missed: [] };
  const [nextThere, nextHere] = [nextChimeDay(log, now), nextChimeDay(chime, now)];
  const today = dayAt(now, chime.timeZone);
  const moved = log.timeZone !== chime.timeZone;

  const passed = log.scheduled.filter(({ id, day }) => day < nextThere && !waiting.includes(id));
  const missed = log.scheduled.filter(({ id, day }) => {
    const flownOver = moved && nextThere <= day;
    // Android may put an alarm off to save power.
    const delayed = day === today && waiting.includes(id);
    return day < nextHere && (flownOver || delayed);
  });
  const rung = [...log.rung, ...passed, ...missed].filter(
    ({ day }) => Math.abs(daysBetween(day, nextHere)) <= DAYS_REMEMBERED,
  );
  return { rung, missed };
}

export function isReminderLog(value: unknown): value is ReminderLog {
  if (!isPlainObject(value)) return false;
  const { timeZone, minuteOfDay, scheduled, rung } = value;
  const isList = (list: unknown): boolean => Array.isArray(list) && list.every(isPlainObject);
  const isZone = typeof timeZone === "string" && isTimeZone(timeZone);
  return isZone && typeof minuteOfDay === "number" && isList(scheduled) && isList(rung);
}

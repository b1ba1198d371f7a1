import { daysBetween, type Instant, isTimeZone } from "../calendar";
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
  /** Not yet due in the zone that the phone has left, and already late in this one. */
  overtaken: Reminder[];
}

/** No two zones' calendars are further apart. */
const DAYS_REMEMBERED = 2;

export function reviewLog(log: ReminderLog | null, chime: Chime, now: Instant): Review {
  if (!log) return { rung: [], overtaken: [] };
  const [nextThere, nextHere] = [nextChimeDay(log, now), nextChimeDay(chime, now)];
  // Some phones move a reminder with the zone, so after a move none is taken to have rung.
  const moved = log.timeZone !== chime.timeZone;
  const overtaken = log.scheduled.filter(({ day }) => moved && nextThere <= day && day < nextHere);
  const passed = log.scheduled.filter(({ day }) => !moved && day < nextThere);
  const rung = [...log.rung, ...passed, ...overtaken].filter(
    ({ day }) => Math.abs(daysBetween(day, nextHere)) <= DAYS_REMEMBERED,
  );
  return { rung, overtaken };
}

export function isReminderLog(value: unknown): value is ReminderLog {
  if (!isPlainObject(value)) return false;
  const { timeZone, minuteOfDay, scheduled, rung } = value;
  const isList = (list: unknown): boolean => Array.isArray(list) && list.every(isPlainObject);
  const isZone = typeof timeZone === "string" && isTimeZone(timeZone);
  return isZone && typeof minuteOfDay === "number" && isList(scheduled) && isList(rung);
}

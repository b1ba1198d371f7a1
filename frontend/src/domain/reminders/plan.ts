import { type Day, dayAt, type Instant, instantAt, plusDays, type TimeZone } from "../calendar";
import { clamp } from "../clamp";
import { reminderWords } from "./words";
import { byDay, type Counting } from "../milestones/builtIn";
import { cardRoute } from "../milestones/cardRoute";
import { isOwn, type Occasion, occasionsBetween } from "../milestones/occasions";
import { allowanceFor, datesWithinLimit } from "../plus/allowance";
import type { Counter, OwnDate } from "../records/model";

export interface Reminder {
  id: string;
  title: string;
  body: string;
  route: string;
  day: Day;
  minuteOfDay: number;
}

export interface ReminderTime {
  minuteOfDay: number;
  timeZone: TimeZone;
}

export interface ReminderSettings extends ReminderTime {
  counter: Counting & Pick<Counter, "activeDateId" | "label">;
  dates: readonly OwnDate[];
  muted: ReadonlySet<string>;
  plusUntil: Instant;
  locale: string;
}

interface Due {
  occasion: Occasion;
  daysBefore: number;
  day: Day;
}

/** An iPhone keeps only an app's soonest 64. */
const MAX_REMINDERS = 60;

const LEADS = [
  { daysBefore: 7, toggle: "remind7" },
  { daysBefore: 3, toggle: "remind3" },
  { daysBefore: 0, toggle: "remindOnDay" },
] as const;

/** Ten years, for a phone on which only the widget is ever looked at. */
const DAYS_AHEAD = 3650;
const FIRST_STEP_DAYS = 30;

/** The soonest reminders that are still to ring. */
export function planReminders(settings: ReminderSettings, now: Instant): Reminder[] {
  const first = nextReminderDay(settings, now);
  const end = plusDays(first, DAYS_AHEAD);
  const plusEnds = nextReminderDay(settings, clamp(settings.plusUntil, now, Date.parse(end)));

  const due: Due[] = [];
  // Looks ahead in growing steps, since a couple with many dates fills the plan within weeks.
  for (
    let from = first, days = FIRST_STEP_DAYS;
    from < end && due.length < MAX_REMINDERS;
    days *= 4
  ) {
    const hasPlus = from < plusEnds;
    const [step, limit] = [plusDays(from, days), hasPlus ? plusEnds : end];
    const until = step < limit ? step : limit;
    due.push(...dueBetween(settings, hasPlus, from, until).slice(0, MAX_REMINDERS - due.length));
    from = until;
  }

  return due.map(({ occasion, daysBefore, day }) => ({
    id: `${day}_${occasion.key}_${daysBefore}`,
    ...reminderWords(occasion, daysBefore, settings.counter.label, settings.locale),
    route: cardRoute(occasion),
    day,
    minuteOfDay: settings.minuteOfDay,
  }));
}

/** The first day on which reminders ring later than an instant. */
export function nextReminderDay({ minuteOfDay, timeZone }: ReminderTime, after: Instant): Day {
  const day = dayAt(after, timeZone);
  return instantAt(day, minuteOfDay, timeZone) > after ? day : plusDays(day, 1);
}

/** `until` is left out. */
function dueBetween(settings: ReminderSettings, hasPlus: boolean, from: Day, until: Day): Due[] {
  const { ownDates, earlyReminders } = allowanceFor(hasPlus);
  const dates = datesWithinLimit(settings.dates, ownDates, settings.counter.activeDateId, from);
  const source = { counting: settings.counter, hasPlus, dates: dates.filter(hasReminder) };
  const leads = LEADS.filter(({ daysBefore }) => earlyReminders || daysBefore === 0);

  return occasionsBetween(source, from, plusDays(until, LEADS[0].daysBefore))
    .filter(({ key }) => !settings.muted.has(key))
    .flatMap((occasion) =>
      leads
        .filter(({ toggle }) => !isOwn(occasion) || occasion.own[toggle])
        .map(({ daysBefore }) => ({
          occasion,
          daysBefore,
          day: plusDays(occasion.day, -daysBefore),
        })),
    )
    .filter(({ day }) => from <= day && day < until)
    .sort(byDay);
}

function hasReminder(own: OwnDate): boolean {
  return LEADS.some(({ toggle }) => own[toggle]);
}

import { monthsInYear } from "date-fns/constants";
import { createEvents, type DateArray, type EventAttributes } from "ics";

import { type Day, type Instant, plusDays, plusMonths } from "../calendar";
import { oneLine } from "../oneLine";
import { milestonesBetween, milestoneTitle } from "./builtIn";
import type { OccasionSource } from "./occasions";

export interface CalendarExport extends OccasionSource {
  /** Part of each event's id, so that a second import updates the first and doubles nothing. */
  counterId: string;
  muted: ReadonlySet<string>;
  today: Day;
  now: Instant;
  locale: string;
}

const YEARS_AHEAD = 10;

/** An iCalendar file of all-day events: the anniversary, coming milestones and every own date. */
export function calendarFile(source: CalendarExport): string {
  const { counting, hasPlus, dates, counterId, muted, today, now, locale } = source;
  const event = (key: string, title: string, day: Day, yearly: boolean): EventAttributes => ({
    uid: `${key}.${counterId}@sincewe`,
    title: oneLine(title),
    start: dateArray(day),
    end: dateArray(plusDays(day, 1)),
    transp: "TRANSPARENT",
    lastModified: now,
    recurrenceRule: yearly ? yearlyRule(day) : undefined,
  });
  const horizon = plusMonths(today, YEARS_AHEAD * monthsInYear);

  const { error, value } = createEvents(
    [
      event("anniversary", "Our anniversary", counting.startDate, true),
      ...milestonesBetween(counting, hasPlus, today, horizon)
        .filter(({ unit, key }) => unit !== "year" && !muted.has(key))
        .map((each) =>
          event(each.key, `${milestoneTitle(each, locale)} together`, each.day, false),
        ),
      ...dates.map(({ id, title, date, kind }) => event(id, title, date, kind === "anniversary")),
    ],
    { productId: "-//SinceWe//Dates//EN", calName: "SinceWe" },
  );
  if (!value) throw new Error("The calendar couldn't be written", { cause: error });
  return value;
}

/** A plain yearly rule would skip 29 February in three years out of four. */
function yearlyRule(day: Day): string {
  return day.endsWith("-02-29") ? "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1" : "FREQ=YEARLY";
}

function dateArray(day: Day): DateArray {
  return day.split("-").map(Number) as DateArray;
}

import { monthsInYear } from "date-fns/constants";
import { createEvents, type DateArray, type EventAttributes } from "ics";

import { translator } from "@/locales";

import { type Day, type Instant, plusDays, plusMonths } from "../calendar";
import { oneLine } from "../oneLine";
import { calendarDate } from "./birthday";
import { milestonesBetween } from "./builtIn";
import type { OccasionSource } from "./occasions";
import { isYearly } from "./ownDates";
import { occasionHeadline } from "./words";

export interface CalendarExport extends OccasionSource {
  /**
   * When the counter was made. It is part of each event's id, so that a second import updates the
   * first and doubles nothing. Unlike the counter's own id, it stays the same through a backup.
   */
  createdAt: Instant;
  label: string;
  muted: ReadonlySet<string>;
  today: Day;
  now: Instant;
  locale: string;
}

const YEARS_AHEAD = 10;
const LINE_OCTETS = 75;

/** An iCalendar file of all-day events: the anniversary, coming milestones and every own date. */
export function calendarFile(source: CalendarExport): string {
  const { counting, hasPlus, dates, createdAt, label, muted, today, now, locale } = source;
  const t = translator(locale);
  const event = (key: string, title: string, day: Day, yearly: boolean): EventAttributes => ({
    uid: `${key}.${createdAt}@sincewe`,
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
      event(
        "anniversary",
        t("Our anniversary|a calendar event, every year"),
        counting.startDate,
        true,
      ),
      ...milestonesBetween(counting, hasPlus, today, horizon)
        .filter(({ unit, key }) => unit !== "year" && !muted.has(key))
        .map((each) => event(each.key, occasionHeadline(each, label, locale), each.day, false)),
      ...dates.map((own) => event(own.id, own.title, calendarDate(own, today), isYearly(own))),
    ],
    { productId: "-//SinceWe//Dates//EN", calName: "SinceWe" },
  );
  if (!value) throw new Error("The calendar couldn't be written", { cause: error });
  // The library folds lines by characters, where the standard counts octets.
  return value.replace(/\r\n[\t ]/g, "").replace(/[^\r\n]+/g, folded);
}

/** Breaks a line as RFC 5545, 3.1 says: never inside a character, and with a space to go on. */
function folded(line: string): string {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= LINE_OCTETS) return line;
  let octets = 0;
  return Array.from(line, (character) => {
    const { length } = encoder.encode(character);
    octets += length;
    if (octets <= LINE_OCTETS) return character;
    octets = 1 + length;
    return `\r\n ${character}`;
  }).join("");
}

/** A plain yearly rule would skip 29 February in three years out of four. */
function yearlyRule(day: Day): string {
  return day.endsWith("-02-29") ? "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1" : "FREQ=YEARLY";
}

function dateArray(day: Day): DateArray {
  return day.split("-").map(Number) as DateArray;
}

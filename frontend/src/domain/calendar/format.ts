import type { Day } from "./day";
import { dateFormatter, formatOnce, numberFormatter } from "./formatters";
import type { Instant, TimeZone } from "./zone";

const DAY_FORMS = {
  long: { day: "numeric", month: "long", year: "numeric" },
  short: { day: "numeric", month: "short", year: "numeric" },
  withWeekday: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  dayAndMonth: { day: "numeric", month: "short" },
  month: { month: "long" },
  monthAndYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  weekdayLetter: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayForm = keyof typeof DAY_FORMS;

export function formatDay(day: Day, locale: string, form: DayForm = "long"): string {
  return formatOnce(`${locale} ${form} ${day}`, () => {
    const options = { ...DAY_FORMS[form], timeZone: "UTC" };
    return dateFormatter(locale, options).format(Date.parse(day));
  });
}

export function formatTime(instant: Instant, locale: string, timeZone: TimeZone): string {
  return dateFormatter(locale, { hour: "numeric", minute: "2-digit", timeZone }).format(instant);
}

export function formatNumber(value: number, locale: string): string {
  return formatOnce(`${locale} ${value}`, () => numberFormatter(locale).format(value));
}

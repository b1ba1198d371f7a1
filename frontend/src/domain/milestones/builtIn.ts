import { monthsInYear } from "date-fns/constants";

import { type Message, msg, translator } from "@/locales";

import { type Day, dayCount, plusDays, plusMonths, yearsMonthsDays } from "../calendar";
import { formatOnce } from "../calendar/formatters";
import { allowanceFor } from "../plus/allowance";
import type { Counter } from "../records/model";

const UNITS = ["year", "month", "day", "hour"] as const;

export type Counting = Pick<Counter, "startDate" | "firstDayIsOne" | "everyHundredDays">;
export type MilestoneUnit = (typeof UNITS)[number];

export interface Milestone {
  /** `year_1`, `month_3`, `d100` or `h10000`. It stays the same when the start date moves. */
  key: string;
  amount: number;
  unit: MilestoneUnit;
  day: Day;
}

const HOURS_IN_DAY = 24;
const ROUND_HOURS = 10_000;

const KEY_PREFIXES: Record<MilestoneUnit, string> = {
  year: "year_",
  month: "month_",
  day: "d",
  hour: "h",
};

const TITLES: Record<MilestoneUnit, Message> = {
  year: msg("{amount, plural, one {# year} other {# years}}|an anniversary's name, as in 1주년"),
  month: msg("{amount, plural, one {# month} other {# months}}|a milestone's name"),
  day: msg("{amount, plural, one {# day} other {# days}}|a milestone's name, as in 100일"),
  hour: msg("{amount, plural, one {# hour} other {# hours}}|a milestone's name"),
};

const DAY_OF: Record<MilestoneUnit, (counting: Counting, amount: number) => Day> = {
  year: ({ startDate }, years) => plusMonths(startDate, years * monthsInYear),
  month: ({ startDate }, months) => plusMonths(startDate, months),
  day: ({ startDate, firstDayIsOne }, days) => plusDays(startDate, firstDayIsOne ? days - 1 : days),
  // The 10,000th hour ends at about 16:00, too far from midnight for daylight saving to move it.
  hour: ({ startDate }, hours) => plusDays(startDate, Math.floor(hours / HOURS_IN_DAY)),
};

function milestoneAt(counting: Counting, amount: number, unit: MilestoneUnit): Milestone {
  const key = `${KEY_PREFIXES[unit]}${amount}`;
  return { key, amount, unit, day: DAY_OF[unit](counting, amount) };
}

/** "100 days", "1 year", "10,000 hours". */
export function milestoneTitle(
  { amount, unit }: Pick<Milestone, "amount" | "unit">,
  locale: string,
): string {
  const t = translator(locale);
  return formatOnce(`${locale} ${amount} ${unit}-title`, () => t(TITLES[unit], { amount }));
}

/** Null for any key but a milestone's. */
export function titleOfMilestoneKey(key: string, locale: string): string | null {
  const [, prefix, amount] = /^(\D+)(\d{1,6})$/.exec(key) ?? [];
  const unit = UNITS.find((each) => KEY_PREFIXES[each] === prefix);
  return unit ? milestoneTitle({ amount: Number(amount), unit }, locale) : null;
}

/** Both ends included, soonest first. An anniversary leads whatever shares its day. */
export function milestonesBetween(
  counting: Counting,
  hasPlus: boolean,
  from: Day,
  to: Day,
): Milestone[] {
  const { funMilestones } = allowanceFor(hasPlus);
  const yearsOn = (day: Day): number => yearsMonthsDays(counting.startDate, day).years;
  const hundredsOn = (day: Day): number => Math.floor(dayCount(counting, day) / 100);
  const isFun = (days: number): boolean =>
    counting.everyHundredDays || days === 500 || days % 1000 === 0;
  const all = (unit: MilestoneUnit, amounts: number[]): Milestone[] =>
    amounts.map((amount) => milestoneAt(counting, amount, unit));

  const days = countingNumbers(hundredsOn(from), hundredsOn(to))
    .map((hundreds) => hundreds * 100)
    .filter((amount) => amount === 100 || (funMilestones && isFun(amount)));

  return [
    ...all("year", countingNumbers(yearsOn(from), yearsOn(to))),
    ...all("month", yearsOn(from) === 0 ? countingNumbers(1, monthsInYear - 1) : []),
    ...all("day", days),
    ...all("hour", funMilestones ? [ROUND_HOURS] : []),
  ]
    .filter(({ day }) => from <= day && day <= to)
    .sort(byDay);
}

export function byDay(a: { day: Day }, b: { day: Day }): number {
  return Number(a.day > b.day) - Number(a.day < b.day);
}

/** `first` to `last`, but none below 1. */
function countingNumbers(first: number, last: number): number[] {
  const lowest = Math.max(1, first);
  return Array.from({ length: last - lowest + 1 }, (_, index) => lowest + index);
}

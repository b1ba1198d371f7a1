import { monthsInYear } from "date-fns/constants";

import { type Message, msg } from "@/locales";

import { type Day, plusMonths, yearsMonthsDays } from "../calendar";

/** Notes can be older than the start date, which a couple may move to their wedding. */
const YEARS_BACK = 60;

/**
 * How many months ago a day was, if today is its anniversary or, within its first year, the same
 * day of the month. Otherwise null.
 */
export function monthsAgo(day: Day, today: Day): number | null {
  // Spares nearly every day the date arithmetic. Only the 29th to the 31st can land on another.
  if (day.slice(-2) !== today.slice(-2) && day.slice(-2) < "29") return null;
  const { years, months, days } = yearsMonthsDays(day, today);
  const comesRound = day < today && days === 0 && (years === 0 || months === 0);
  return comesRound ? years * monthsInYear + months : null;
}

/** Today's date in each earlier year, and in each of the last eleven months. */
export function daysToRecall(today: Day): Day[] {
  const back = (count: number, step: number): Day[] =>
    Array.from({ length: count }, (_, index) => plusMonths(today, -(index + 1) * step));
  return [...back(YEARS_BACK, monthsInYear), ...back(monthsInYear - 1, 1)];
}

/** The first of those from furthest back that come round today, with "2 years ago today". */
export function recall<Item extends { day: Day }>(
  items: readonly Item[],
  today: Day,
): (Item & { when: Message }) | null {
  const [oldest] = items
    .map((item) => ({ item, months: monthsAgo(item.day, today) ?? 0 }))
    .sort((a, b) => b.months - a.months);
  if (!oldest?.months) return null;
  const { item, months } = oldest;
  const years = months / monthsInYear;
  const when =
    years < 1
      ? msg("{months, plural, one {# month ago today} other {# months ago today}}", { months })
      : msg("{years, plural, one {# year ago today} other {# years ago today}}", { years });
  return { ...item, when };
}

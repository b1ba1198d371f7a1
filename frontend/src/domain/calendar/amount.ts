import { msg, translator } from "@/locales";

import type { YearsMonthsDays } from "./count";
import { formatOnce } from "./formatters";

const AMOUNTS = {
  year: msg("{count, plural, one {# year} other {# years}}|a length of time"),
  month: msg("{count, plural, one {# month} other {# months}}|a length of time"),
  day: msg("{count, plural, one {# day} other {# days}}|a length of time"),
  photo: msg("{count, plural, one {# photo} other {# photos}}"),
  note: msg("{count, plural, one {# note} other {# notes}}"),
  date: msg("{count, plural, one {# date} other {# dates}}|days that the couple added"),
};

const SHORT_AMOUNTS = {
  year: msg("{count, number}y|years, as short as can be, in: 2y 6m 23d"),
  month: msg("{count, number}m|months, as short as can be, in: 2y 6m 23d"),
  day: msg("{count, number}d|days, as short as can be, in: 2y 6m 23d"),
};

type SpanUnit = keyof typeof SHORT_AMOUNTS;

/** "1 day", "1,000 days". It stands alone: an amount within a sentence needs that sentence's plural. */
export function formatAmount(count: number, unit: keyof typeof AMOUNTS, locale: string): string {
  const t = translator(locale);
  return formatOnce(`${locale} ${count} ${unit}`, () => t(AMOUNTS[unit], { count }));
}

/** "1y", "0m" and "0d". */
export function yearsMonthsDaysParts(span: YearsMonthsDays, locale: string): string[] {
  const t = translator(locale);
  return unitsOf(span).map(([count, unit]) =>
    formatOnce(`${locale} ${count} ${unit}-short`, () => t(SHORT_AMOUNTS[unit], { count })),
  );
}

/** "28d", "1m 0d", "1y 0m 0d". */
export function formatYearsMonthsDays(span: YearsMonthsDays, locale: string): string {
  return yearsMonthsDaysParts(span, locale).join(" ");
}

/** For a screen reader: "1 month, 0 days". */
export function spokenYearsMonthsDays(span: YearsMonthsDays, locale: string): string {
  return unitsOf(span)
    .map(([count, unit]) => formatAmount(count, unit, locale))
    .join(", ");
}

/** Numbers at the even places and their units at the odd ones, in any script: "1", "년", " 6", "개월". */
export function splitAtUnits(amount: string): string[] {
  return amount.split(/(\s?[^\d\s.,'’][^\d\s]*)/);
}

/** Leading zero units are left out. */
function unitsOf({ years, months, days }: YearsMonthsDays): [number, SpanUnit][] {
  const units: [number, SpanUnit][] = [
    [years, "year"],
    [months, "month"],
    [days, "day"],
  ];
  return units.slice(units.findIndex(([count, unit]) => count > 0 || unit === "day"));
}

import { daysInWeek } from "date-fns/constants";

import { type Day, formatAmount, formatDay, formatNumber, plusDays } from "../calendar";
import { type Look, negativesOn } from "./look";
import { type Tally, tallyOn } from "./tally";
import { milestoneTitle } from "../milestones/builtIn";
import { type Stretch, stretchesBetween } from "../milestones/stretch";

interface Facts extends Tally, Stretch {
  look: Look;
  today: Day;
  /** Three days back to three days on. */
  week: Day[];
  written: (day: Day, form: "short" | "monthAndYear" | "weekdayLetter") => string;
}

type SlotWriter = (facts: Facts) => string;

const HALF_WEEK = 3;

const WEEK_SLOTS = Array.from({ length: daysInWeek }, (_, index): [string, SlotWriter][] => [
  [`day${index}`, ({ week }) => String(Number(week[index]?.slice(-2)))],
  [`weekday${index}`, ({ week, today, written }) => written(week[index] ?? today, "weekdayLetter")],
]).flat();

/** All that a style can show. Slots that change daily come first, which keeps snapshot rows short. */
const SLOTS: Record<string, SlotWriter> = {
  count: ({ count }) => count,
  spokenCount: ({ spoken }) => spoken,
  amount: ({ count, unit }) => `${count} ${unit}`.trim(),
  countHead: ({ count, unit }) => (unit ? count : count.replace(/ .*/, "")),
  nextWhen: ({ daysLeft, look }) =>
    ["today", "tomorrow"][daysLeft] ?? `in ${formatAmount(daysLeft, "day", look.locale)}`,
  nextCount: ({ daysLeft, look }) => (daysLeft ? formatNumber(daysLeft, look.locale) : "Today"),
  ...Object.fromEntries(WEEK_SLOTS),
  progress: ({ progress }) => progress.toFixed(2),
  photo: ({ look, today }) => negativesOn(look, today)[0]?.key ?? "",
  secondPhoto: ({ look, today }) => negativesOn(look, today)[1]?.key ?? "",
  countTail: ({ count, unit }) => unit || count.replace(/^\S+ ?/, ""),
  monthCaps: ({ today, written }) =>
    written(`${today.slice(0, -2)}01`, "monthAndYear").toUpperCase(),
  nextUnit: ({ daysLeft }) => ["is the day", "day to go"][daysLeft] ?? "days to go",
  nextLink: ({ daysLeft }) => ["makes", "day until"][daysLeft] ?? "days until",
  next: ({ next, look }) => milestoneTitle(next, look.locale),
  nextDate: ({ next, written }) => written(next.day, "short"),
  phrase: ({ phrase }) => phrase,
  phraseCaps: ({ phrase }) => phrase.toUpperCase(),
  date: ({ day, written }) => written(day, "short"),
  footnote: ({ look, day, written }) => look.caption || written(day, "short"),
  caption: ({ look }) => look.caption,
};

export const SLOT_NAMES = Object.keys(SLOTS);

/** The named slots' values on each of `count` days in a row. */
export function slotValues(
  look: Look,
  names: readonly string[],
  first: Day,
  count: number,
): { day: Day; values: string[] }[] {
  const around = Array.from({ length: count + 2 * HALF_WEEK }, (_, index) =>
    plusDays(first, index - HALF_WEEK),
  );
  const stretchOn = stretchesBetween(look.counter, look.hasPlus, first, plusDays(first, count));
  const written = dayWriter(look.locale);
  return around.slice(HALF_WEEK, -HALF_WEEK).map((today, index) => {
    const week = around.slice(index, index + daysInWeek);
    const facts = { look, today, week, written, ...tallyOn(look, today), ...stretchOn(today) };
    return { day: today, values: names.map((name) => SLOTS[name]?.(facts) ?? "") };
  });
}

/** Rows repeat the same few dates, and formatting is the dearest part of a row. */
function dayWriter(locale: string): Facts["written"] {
  const known = new Map<string, string>();
  return (day, form) => {
    const text = known.get(day + form) ?? formatDay(day, locale, form);
    known.set(day + form, text);
    return text;
  };
}

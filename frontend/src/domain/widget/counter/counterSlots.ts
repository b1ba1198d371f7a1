import { daysInWeek } from "date-fns/constants";

import { type CountWords, countWordsOn } from "./countWords";
import { type Look, photosOn } from "./look";
import {
  type Day,
  type DayForm,
  formatAmount,
  formatDay,
  formatNumber,
  plusDays,
} from "../../calendar";
import { milestoneTitle } from "../../milestones/builtIn";
import { type Stretch, stretchesBetween } from "../../milestones/stretch";

interface Facts {
  look: Look;
  today: Day;
  words: CountWords;
  stretch: Stretch;
  /** Three days back to three days on, and the letters of their weekdays. */
  week: Day[];
  letters: string[];
  written: (day: Day, form: DayForm) => string;
}

type SlotWriter = (facts: Facts) => string | undefined;

const HALF_WEEK = 3;

const WEEK_SLOTS = Array.from({ length: daysInWeek }, (_, index): [string, SlotWriter][] => [
  [`day${index}`, ({ week }) => String(Number(week[index]?.slice(-2)))],
  [`weekday${index}`, ({ letters }) => letters[index]],
]).flat();

/** All that a style can show. Slots that change daily come first, which keeps snapshot rows short. */
const SLOTS: Record<string, SlotWriter> = {
  count: ({ words }) => words.count,
  spokenCount: ({ words }) => words.spoken,
  amount: ({ words }) => `${words.count} ${words.unit}`.trim(),
  countHead: ({ words }) => (words.unit ? words.count : words.count.replace(/ .*/, "")),
  nextWhen: ({ stretch: { daysLeft }, look }) =>
    ["today", "tomorrow"][daysLeft] ?? `in ${formatAmount(daysLeft, "day", look.locale)}`,
  nextCount: ({ stretch: { daysLeft }, look }) =>
    daysLeft ? formatNumber(daysLeft, look.locale) : "Today",
  ...Object.fromEntries(WEEK_SLOTS),
  progress: ({ stretch }) => stretch.progress.toFixed(2),
  photo: ({ look, today }) => photosOn(look, today)[0]?.key,
  secondPhoto: ({ look, today }) => photosOn(look, today)[1]?.key,
  countTail: ({ words }) => words.unit || words.count.replace(/^\S+ ?/, ""),
  monthCaps: ({ today, written }) =>
    written(`${today.slice(0, -2)}01`, "monthAndYear").toUpperCase(),
  nextUnit: ({ stretch }) => ["is the day", "day to go"][stretch.daysLeft] ?? "days to go",
  nextLink: ({ stretch }) => ["makes", "day until"][stretch.daysLeft] ?? "days until",
  next: ({ stretch, look }) => milestoneTitle(stretch.next, look.locale),
  nextDate: ({ stretch, written }) => written(stretch.next.day, "short"),
  phrase: ({ words }) => words.phrase,
  phraseCaps: ({ words }) => words.phrase.toUpperCase(),
  date: ({ words, written }) => written(words.day, "short"),
  footnote: ({ look, words, written }) => look.caption || written(words.day, "short"),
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
  const writers = names.map((name) => SLOTS[name]);
  const around = Array.from({ length: count + 2 * HALF_WEEK }, (_, index) =>
    plusDays(first, index - HALF_WEEK),
  );
  const stretchOn = stretchesBetween(look.counter, look.hasPlus, first, plusDays(first, count));
  const written = dayWriter(look.locale);
  const letters = around.map((day, index) =>
    written(around[index % daysInWeek] ?? day, "weekdayLetter"),
  );
  return around.slice(HALF_WEEK, -HALF_WEEK).map((today, index) => {
    const facts = {
      look,
      today,
      words: countWordsOn(look, today),
      stretch: stretchOn(today),
      week: around.slice(index, index + daysInWeek),
      letters: letters.slice(index, index + daysInWeek),
      written,
    };
    return { day: today, values: writers.map((write) => write?.(facts) ?? "") };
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

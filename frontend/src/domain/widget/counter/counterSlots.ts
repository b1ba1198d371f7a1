import { daysInWeek } from "date-fns/constants";

import { translator } from "@/locales";

import { type CountedLine, withCount } from "./countedLine";
import {
  afterCount,
  countdownWords,
  type CountWords,
  shownDateWords,
  totalWords,
  wholePhrase,
  withUnitsKept,
} from "./countWords";
import { type Look, photosOn } from "./look";
import {
  DAYS_TO_GO,
  GREETINGS,
  NEXT_UP,
  THE_DAY,
  type When,
  WHEN_AFTER_TITLE,
  WHEN_BEFORE_TITLE,
} from "./wordings";
import { type Day, formatDay, plusDays } from "../../calendar";
import { type NextOccasion, nextOccasionFinder } from "../../milestones/nextOccasion";
import {
  isOwn,
  type Occasion,
  occasionsBetween,
  occasionTitle,
  weightiestFirst,
} from "../../milestones/occasions";
import type { Slots } from "../scene";
import { SEPARATOR } from "../text/breakLines";

interface Facts {
  look: Look;
  today: Day;
  /** What the widget counts. */
  main: CountWords;
  /** What counts up: the couple's days, or those since a chosen date. */
  total: CountWords;
  /** The wait for the next occasion. */
  wait: CountWords;
  next: NextOccasion;
  second: CountedLine;
  nextUp: string;
  /** The occasion that the widget marks today. */
  marked: Occasion | undefined;
  /** Three days back to three days on, and the letters of their weekdays. */
  week: Day[];
  letters: string[];
}

type SlotWriter = (facts: Facts) => string | undefined;

const HALF_WEEK = 3;

const WEEK_SLOTS = Array.from({ length: daysInWeek }, (_, index): [string, SlotWriter][] => [
  [`day${index}`, ({ week }) => String(Number(week[index]?.slice(-2)))],
  [`weekday${index}`, ({ letters }) => letters[index]],
]).flat();

/** All that a style can show. A line's daily part has a slot of its own, which keeps snapshots small. */
const SLOTS: Record<string, SlotWriter> = {
  count: ({ main }) => main.count,
  beforeCount: ({ main }) => main.line[0],
  countInLine: ({ main }) => main.line[1],
  spokenCount: ({ main }) => main.spoken,
  afterCount: ({ main }) => afterCount(main),
  countHead: ({ main }) => main.brief[0],
  countTail: ({ main }) => main.brief[1],
  phrase: ({ main }) => wholePhrase(main),
  phraseCaps: ({ main: { phrase, ownWords } }) =>
    wholePhrase({ phrase: phrase.toUpperCase(), ownWords }),
  date: (facts) => dateOf(facts.main, facts),
  caption: captionOf,
  footnote: (facts) => captionOf(facts) || dateOf(facts.main, facts),
  spokenCaption: (facts) => captionOf(facts) && ` ${captionOf(facts)}`,
  celebrating: ({ marked }) => marked && "yes",

  beforeTotal: ({ total }) => total.line[0],
  total: ({ total }) => total.line[1],
  afterTotal: ({ total }) => afterCount(total),
  totalFootnote: (facts) => captionOf(facts) || dateOf(facts.total, facts),
  beforeSecond: ({ second }) => second[0],
  second: ({ second }) => second[1],
  afterSecond: ({ second }) => second[2],

  next: ({ next, look }) => occasionTitle(next.occasion, look.locale),
  nextHeading: (facts) => captionOf(facts) || facts.nextUp,
  nextWhen: ({ next, look }) => when(WHEN_AFTER_TITLE, next.daysLeft, look.locale).join(""),
  nextCount: ({ wait }) => wait.count,
  nextUnit: ({ next: { daysLeft }, look }) =>
    withCount((daysLeft > 0 ? DAYS_TO_GO : THE_DAY).phrase, daysLeft, look.locale).join(""),
  nextPhrase: ({ wait }) => wholePhrase(wait),
  nextDate: (facts) => dateOf(facts.wait, facts),
  progress: ({ next }) => next.progress.toFixed(2),

  photo: ({ look, today }) => photosOn(look, today)[0]?.key,
  secondPhoto: ({ look, today }) => photosOn(look, today)[1]?.key,
  monthCaps: ({ today, look }) =>
    formatDay(`${today.slice(0, -2)}01`, look.locale, "monthAndYear").toUpperCase(),
  ...Object.fromEntries(WEEK_SLOTS),
};

/** The named slots' values on each of `count` days in a row. Each day is worked out when asked for. */
export function* slotsByDay(
  look: Look,
  names: readonly string[],
  first: Day,
  count: number,
): Generator<[Day, Slots]> {
  const t = translator(look.locale);
  const nextUp = t(NEXT_UP);
  const last = plusDays(first, count - 1);
  const source = { counting: look.counter, hasPlus: look.hasPlus, dates: look.dates };
  const nextOn = nextOccasionFinder(source, first, last, look.leadingDateId);
  // Reversed, so that the occasion that leads a day is the one kept.
  const occasions = new Map(
    weightiestFirst(occasionsBetween(source, first, last))
      .reverse()
      .map((each) => [each.day, each]),
  );
  const around = Array.from({ length: count + 2 * HALF_WEEK }, (_, index) =>
    plusDays(first, index - HALF_WEEK),
  );
  const letters = around.map((day, index) =>
    formatDay(around[index % daysInWeek] ?? day, look.locale, "weekdayLetter"),
  );

  for (const [index, today] of around.slice(HALF_WEEK, -HALF_WEEK).entries()) {
    const next = nextOn(today);
    const [shown, wait] = [shownDateWords(look, today), countdownWords(look, next)];
    const total = shown && shown.day < today ? shown : totalWords(look, today);
    const isCountdown = look.kind === "countdown";
    const arrived = next.daysLeft === 0 ? next.occasion : undefined;
    const facts: Facts = {
      look,
      today,
      main: isCountdown ? wait : (shown ?? total),
      total,
      wait,
      next,
      second: secondLine(look, total, next),
      nextUp,
      marked: look.isQuiet ? undefined : isCountdown ? arrived : occasions.get(today),
      week: around.slice(index, index + daysInWeek),
      letters: letters.slice(index, index + daysInWeek),
    };
    const slots: Record<string, string> = {};
    for (const name of names) slots[name] = SLOTS[name]?.(facts) ?? "";
    yield [today, slots];
  }
}

function dateOf({ day }: CountWords, { look }: Facts): string {
  return formatDay(day, look.locale, "short");
}

function when(wording: When, daysLeft: number, locale: string): CountedLine {
  return withCount(wording[daysLeft] ?? wording[2], daysLeft, locale);
}

/** On an occasion a greeting takes the caption's place, unless the count already says it. */
function captionOf({ look, marked }: Facts): string {
  if (!marked || isCounted(look, marked)) return look.caption;
  return isOwn(marked)
    ? when(WHEN_BEFORE_TITLE, 0, look.locale).join("") + SEPARATOR + marked.own.title
    : withUnitsKept(withCount(GREETINGS[marked.unit], marked.amount, look.locale).join(""));
}

/** The next occasion; or the couple's count, on a widget that already counts to that occasion. */
function secondLine(
  look: Look,
  total: CountWords,
  { occasion, daysLeft }: NextOccasion,
): CountedLine {
  if (isCounted(look, occasion)) return [total.line[0], total.line[1], afterCount(total)];
  const title = occasionTitle(occasion, look.locale);
  if (isOwn(occasion)) {
    // A long title may be cut short, so it comes last.
    const [before, days, after] = when(WHEN_BEFORE_TITLE, daysLeft, look.locale);
    return [before, days, after + SEPARATOR + title];
  }
  const [before, days, after] = when(WHEN_AFTER_TITLE, daysLeft, look.locale);
  return [title + SEPARATOR + before, days, after];
}

function isCounted({ kind, shownDate }: Look, occasion: Occasion): boolean {
  return kind === "countdown" || occasion.key === shownDate?.id;
}

import { type Message, msg } from "@/locales";

import { type CountedLine, withCount, withDuration } from "./countedLine";
import type { Look } from "./look";
import {
  DAYS,
  DAYS_ELAPSED,
  DAYS_TO_GO,
  DAYS_UNTIL,
  TIME_ELAPSED,
  TODAY,
  type Wording,
} from "./wordings";
import {
  type Day,
  dayCount,
  formatNumber,
  formatYearsMonthsDays,
  spokenYearsMonthsDays,
  yearsMonthsDays,
  yearsMonthsDaysParts,
} from "../../calendar";
import { type LabelCode, offeredLabel } from "../../label";
import type { NextOccasion } from "../../milestones/nextOccasion";
import { isOwn, occasionTitle } from "../../milestones/occasions";
import { readOwnDate } from "../../milestones/ownDates";
import { fitsUnderRoundCount } from "../styles/lockScreen";
import { SEPARATOR } from "../text/breakLines";

/** Something that a widget counts on one day, in words. */
export interface CountWords {
  /** "21,390", "58y 6m 23d" or "Today". */
  count: string;
  /** The app's words that stand apart from the count: "days together", "days to go". */
  phrase: string;
  /** The count and the app's words, for where they share a line. */
  line: CountedLine;
  /** What a screen reader says in place of the line's count. */
  spoken: string;
  /** The user's words, a label or a title. They stand apart, last, and exactly as typed. */
  ownWords: string;
  /** The count on two very short lines: "12" and "to go", or "58y" and "6m 23d". */
  brief: [string, string];
  /** The day that is counted from, or to. */
  day: Day;
}

const BRIEF = {
  today: msg("Today|on a tiny round widget, at most 6 letters"),
  toGo: msg(
    "{count, plural, one {to go} other {to go}}|under a number of days on a tiny round widget, at most 7 letters",
  ),
};

/** The couple's own count. */
export function totalWords(look: Look, today: Day): CountWords {
  const { startDate, label } = look.counter;
  const offered = offeredLabel(label);
  const elapsed = elapsedWords(look, offered, startDate, today, dayCount(look.counter, today));
  return offered ? elapsed : { ...elapsed, ownWords: label };
}

/** The date that takes the couple's count's place, if one is chosen and isn't over. */
export function shownDateWords(look: Look, today: Day): CountWords | null {
  if (!look.shownDate) return null;
  const ownWords = look.shownDate.title;
  const { phase, day, days } = readOwnDate(look.shownDate, today);
  if (phase === "over") return null;
  if (phase !== "since") return { ...waitWords(days, day, look.locale), ownWords };
  return { ...elapsedWords(look, "ago", day, today, days), ownWords };
}

export function countdownWords({ locale }: Look, { occasion, daysLeft }: NextOccasion): CountWords {
  if (isOwn(occasion) || daysLeft === 0) {
    const ownWords = occasionTitle(occasion, locale);
    return { ...waitWords(daysLeft, occasion.day, locale), ownWords };
  }
  return waitWords(daysLeft, occasion.day, locale, DAYS_UNTIL[occasion.unit], occasion.amount);
}

/** Keeps "1,000 days" on one line. */
export function withUnitsKept(text: string): string {
  return text.replace(/(\d) /g, "$1\u00a0");
}

/** All that stands apart from the count. */
export function wholePhrase({ phrase, ownWords }: Pick<CountWords, "phrase" | "ownWords">): string {
  return phrase && ownWords ? phrase + SEPARATOR + ownWords : phrase || ownWords;
}

/** All that follows the count on its line. */
export function afterCount({ line, ownWords }: CountWords): string {
  return ownWords ? line[2] + SEPARATOR + ownWords : line[2];
}

function waitWords(
  days: number,
  day: Day,
  locale: string,
  wording = DAYS_TO_GO,
  amount = 0,
): CountWords {
  if (days === 0) {
    const line = withCount(TODAY, days, locale);
    const brief = withCount(BRIEF.today, days, locale).join("");
    return {
      count: line.join(""),
      phrase: "",
      line,
      spoken: line[1],
      ownWords: "",
      brief: [brief, ""],
      day,
    };
  }
  return dayWords(wording, BRIEF.toGo, days, day, locale, amount);
}

function elapsedWords(
  { counter, locale }: Look,
  sense: LabelCode | "ago" | null,
  day: Day,
  today: Day,
  days: number,
): CountWords {
  if (counter.countFormat === "days") {
    return dayWords(sense ? DAYS_ELAPSED[sense] : DAYS, DAYS.phrase, days, day, locale);
  }
  const span = yearsMonthsDays(day, today);
  const count = formatYearsMonthsDays(span, locale);
  const parts = yearsMonthsDaysParts(span, locale);
  const wording = sense && TIME_ELAPSED[sense];
  return {
    count,
    phrase: wording ? withDuration(wording.phrase, "", locale).join("") : "",
    line: wording ? withDuration(wording.line, count, locale) : ["", count, ""],
    spoken: spokenYearsMonthsDays(span, locale),
    ownWords: "",
    brief: [parts[0] ?? "", parts.slice(1, briefUnits(locale)).join(" ")],
    day,
  };
}

function dayWords(
  wording: Wording,
  brief: Message,
  days: number,
  day: Day,
  locale: string,
  amount = 0,
): CountWords {
  const count = formatNumber(days, locale);
  const line = withCount(wording.line, days, locale, amount);
  return {
    count,
    phrase: withUnitsKept(withCount(wording.phrase, days, locale, amount).join("")),
    line,
    spoken: line[1],
    ownWords: "",
    brief: [count, withCount(brief, days, locale).join("")],
    day,
  };
}

const briefUnitsByLocale: Record<string, number> = {};

/** "11개월 30일" is too wide for the round widget, so such a language shows the two largest units. */
function briefUnits(locale: string): number {
  const widest = { years: 0, months: 10, days: 30 };
  return (briefUnitsByLocale[locale] ??= fitsUnderRoundCount(formatYearsMonthsDays(widest, locale))
    ? 3
    : 2);
}

import type { Look } from "./look";
import {
  type Day,
  dayCount,
  formatAmount,
  formatNumber,
  formatYearsMonthsDays,
  yearsMonthsDays,
} from "../../calendar";
import { offeredLabel } from "../../label";
import type { NextOccasion } from "../../milestones/nextOccasion";
import { isOwn, occasionTitle } from "../../milestones/occasions";
import { readOwnDate } from "../../milestones/ownDates";
import { SEPARATOR } from "../text/breakLines";

/** Something that a widget counts on one day, in words. */
export interface CountWords {
  /** "21,390", "58y 6m 23d" or "Today". */
  count: string;
  spoken: string;
  /** The app's words that read on from the count: "days together", "days to go". */
  phrase: string;
  /** The user's words, a label or a title. They stand apart, last, and exactly as typed. */
  ownWords: string;
  /** The count on two very short lines: "12" and "to go", or "58y" and "6m 23d". */
  brief: [string, string];
  /** The day that is counted from, or to. */
  day: Day;
}

/** The couple's own count. */
export function totalWords(look: Look, today: Day): CountWords {
  const { startDate, label } = look.counter;
  const offered = offeredLabel(label);
  const elapsed = elapsedWords(look, startDate, today, dayCount(look.counter, today));
  return offered
    ? { ...elapsed, phrase: `${elapsed.phrase} ${label.toLowerCase()}`.trim() }
    : { ...elapsed, ownWords: label };
}

/** The date that takes the couple's count's place, if one is chosen and isn't over. */
export function shownDateWords(look: Look, today: Day): CountWords | null {
  if (!look.shownDate) return null;
  const ownWords = look.shownDate.title;
  const { phase, day, days } = readOwnDate(look.shownDate, today);
  if (phase === "over") return null;
  if (phase !== "since") return { ...waitWords(days, day, look.locale), ownWords };
  const elapsed = elapsedWords(look, day, today, days);
  return { ...elapsed, phrase: `${elapsed.phrase} ago`.trim(), ownWords };
}

export function countdownWords({ locale }: Look, { occasion, daysLeft }: NextOccasion): CountWords {
  const wait = waitWords(daysLeft, occasion.day, locale);
  const title = occasionTitle(occasion, locale);
  if (isOwn(occasion) || daysLeft === 0) return { ...wait, ownWords: title };
  const milestone = unbreakable(title);
  return { ...wait, phrase: daysLeft === 1 ? `day until ${milestone}` : `days until ${milestone}` };
}

/** Keeps "1,000 days" on one line. */
export function unbreakable(amount: string): string {
  return amount.replaceAll(" ", "\u00a0");
}

/** All that follows the count. */
export function wholePhrase({ phrase, ownWords }: Pick<CountWords, "phrase" | "ownWords">): string {
  return phrase && ownWords ? phrase + SEPARATOR + ownWords : phrase || ownWords;
}

/** `wholePhrase`, for the same line as the count. */
export function afterCount(words: CountWords): string {
  return (words.phrase ? " " : SEPARATOR) + wholePhrase(words);
}

function waitWords(days: number, day: Day, locale: string): CountWords {
  if (days === 0)
    return { count: "Today", spoken: "Today", phrase: "", ownWords: "", brief: ["Today", ""], day };
  const count = formatNumber(days, locale);
  const phrase = days === 1 ? "day to go" : "days to go";
  return { count, spoken: count, phrase, ownWords: "", brief: [count, "to go"], day };
}

function elapsedWords({ counter, locale }: Look, day: Day, today: Day, days: number): CountWords {
  if (counter.countFormat === "days") {
    const [count, phrase] = [formatNumber(days, locale), days === 1 ? "day" : "days"];
    return { count, spoken: count, phrase, ownWords: "", brief: [count, phrase], day };
  }
  const parts = yearsMonthsDays(day, today);
  const count = formatYearsMonthsDays(parts, locale);
  const [largest = "", ...smaller] = count.split(" ");
  const spoken = [
    parts.years > 0 && formatAmount(parts.years, "year", locale),
    parts.months > 0 && formatAmount(parts.months, "month", locale),
    formatAmount(parts.days, "day", locale),
  ]
    .filter(Boolean)
    .join(", ");
  return { count, spoken, phrase: "", ownWords: "", brief: [largest, smaller.join(" ")], day };
}

import { type Day, daysBetween, formatDay, formatNumber } from "../calendar";
import { offeredLabel } from "../label";
import type { CardDesign, CardWords } from "./card";
import { ageOn, isBirthday } from "../milestones/birthday";
import { isOwn, type Occasion } from "../milestones/occasions";
import { readOwnDate } from "../milestones/ownDates";
import { type CountWords, distanceWords, occasionHeadline } from "../milestones/words";
import type { Counter } from "../records/model";

interface Subject extends CountWords {
  title: string;
  days: [Day, Day];
}

const HAPPY_BIRTHDAY: CountWords = { count: "Happy", unit: "birthday" };

export function occasionWords(
  occasion: Occasion,
  counter: Counter,
  today: Day,
  locale: string,
): CardWords {
  const { label, startDate } = counter;
  if (occasion.day > today) {
    const toGo = distanceWords("ahead", daysBetween(today, occasion.day), locale);
    const title = occasionHeadline(occasion, label, locale);
    const from = isBirthday(occasion) ? occasion.day : today;
    return cardWords({ ...toGo, title, days: [from, occasion.day] }, locale);
  }
  if (!isOwn(occasion)) {
    const together = togetherWords(occasion.amount, occasion.unit, label, locale);
    // An offered label is already said after the amount.
    const title = offeredLabel(label) ? "You and me" : label;
    return cardWords({ ...together, title, days: [startDate, occasion.day] }, locale);
  }

  const { title, date } = occasion.own;
  if (isBirthday(occasion)) {
    const age = ageOn(occasion);
    const wish = age ? amountWords(age, "trip", "round the sun", locale) : HAPPY_BIRTHDAY;
    // One day alone: under a name, "1994 – 2026" is how a life that has ended is written.
    return cardWords({ ...wish, title, days: [occasion.day, occasion.day] }, locale);
  }
  if (occasion.years > 0) {
    const years = amountWords(occasion.years, "year", "and counting", locale);
    return cardWords({ ...years, title, days: [date, occasion.day] }, locale);
  }
  const kind = occasion.own.kind === "countdown" ? "countdown" : "milestone";
  const { phase, days } = readOwnDate({ date, kind }, today);
  return cardWords({ ...distanceWords(phase, days, locale), title, days: [date, today] }, locale);
}

/** "100" and "days married". A label of the couple's own could mean anything, so none is assumed. */
export function togetherWords(
  amount: number,
  unit: string,
  label: string,
  locale: string,
): CountWords {
  return amountWords(amount, unit, offeredLabel(label) ? label.toLowerCase() : "and counting", locale);
}

export function amountWords(
  amount: number,
  unit: string,
  after: string,
  locale: string,
): CountWords {
  const units = amount === 1 ? unit : `${unit}s`;
  return { count: formatNumber(amount, locale), unit: `${units} ${after}`.trim() };
}

export function cardWords({ count, unit, title, days }: Subject, locale: string): CardWords {
  const [from, to] = [formatDay(days[0], locale, "short"), formatDay(days[1], locale, "short")];
  const span = from === to ? formatDay(days[0], locale) : `${from} – ${to}`;
  return { number: count, phrase: unit, title, from, to, span };
}

export function spokenCard(
  words: CardWords,
  { figures = [], slots = {} }: Partial<CardDesign> = {},
): string {
  const { title, number, phrase, span } = words;
  const said = figures.map(({ count, unit }) => `${count} ${unit}`);
  return [
    `${title}: ${number} ${phrase}`,
    span,
    ...said,
    ...Object.values(slots).filter(Boolean),
  ].join(", ");
}

import { type Day, formatDay, formatNumber } from "../calendar";
import type { CardWords } from "./card";
import { type CountWords, distanceWords } from "../milestones/entryWords";
import { isOwn, type Occasion } from "../milestones/occasions";
import { readOwnDate } from "../milestones/ownDates";
import type { Counter } from "../records/model";

interface Subject extends CountWords {
  title: string;
  days: [Day, Day];
}

export function occasionWords(
  occasion: Occasion,
  counter: Counter,
  today: Day,
  locale: string,
): CardWords {
  if (!isOwn(occasion)) {
    const together = amountWords(occasion.amount, occasion.unit, "together", locale);
    // The usual label would only say "together" twice.
    const title = /^together$/i.test(counter.label) ? "You and me" : counter.label;
    return cardWords({ ...together, title, days: [counter.startDate, occasion.day] }, locale);
  }

  const { title, date } = occasion.own;
  if (occasion.years > 0) {
    const years = amountWords(occasion.years, "year", "and counting", locale);
    return cardWords({ ...years, title, days: [date, occasion.day] }, locale);
  }
  const kind = occasion.own.kind === "countdown" ? "countdown" : "milestone";
  const { phase, days } = readOwnDate({ date, kind }, today);
  const ends: Subject["days"] = phase === "ahead" ? [today, date] : [date, today];
  return cardWords({ ...distanceWords(phase, days, locale), title, days: ends }, locale);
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
  return { number: count, phrase: unit, title, capitalTitle: title.toUpperCase(), from, to, span };
}

export function spokenCard(words: CardWords, figures: CountWords[] = []): string {
  const { title, number, phrase, span } = words;
  const said = figures.map(({ count, unit }) => `${count} ${unit}`);
  return [`${title}: ${number} ${phrase}`, span, ...said].join(", ");
}

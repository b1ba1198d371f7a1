import { type Translate, translator } from "@/locales";

import { type Day, daysBetween, formatDay, formatNumber } from "../calendar";
import { offeredLabel } from "../label";
import type { CardDesign, CardWords, Figure } from "./card";
import { AGE, AND_COUNTING, DAYS_SINCE, MILESTONE_PHRASES } from "./wordings";
import { ageOn, isBirthday } from "../milestones/birthday";
import type { Milestone } from "../milestones/builtIn";
import { isOwn, type Occasion } from "../milestones/occasions";
import { occasionHeadline } from "../milestones/words";
import type { Counter } from "../records/model";
import { DAYS_ELAPSED, DAYS_TO_GO, THE_DAY, TODAY, type Wording } from "../widget/counter/wordings";

export function occasionWords(
  occasion: Occasion,
  counter: Counter,
  today: Day,
  locale: string,
): CardWords {
  if (occasion.day > today) {
    const toGo = figureOf(DAYS_TO_GO, daysBetween(today, occasion.day), locale);
    const title = occasionHeadline(occasion, counter.label, locale);
    return cardWords(
      toGo,
      title,
      [isBirthday(occasion) ? occasion.day : today, occasion.day],
      locale,
    );
  }
  if (!isOwn(occasion)) return milestoneWords(occasion, counter, locale);

  const t = translator(locale);
  const { title, date, kind } = occasion.own;
  if (isBirthday(occasion)) {
    const age = ageOn(occasion);
    const wish = age ? figureOf(AGE, age, locale) : birthdayWish(t);
    // One day alone: under a name, "1994 – 2026" is how a life that has ended is written.
    return cardWords(wish, title, [occasion.day, occasion.day], locale);
  }
  if (occasion.years > 0) {
    const years = figureOf(AND_COUNTING.year, occasion.years, locale);
    return cardWords(years, title, [date, occasion.day], locale);
  }
  const since =
    date === today
      ? { number: t(TODAY), phrase: t(THE_DAY.phrase), line: t(THE_DAY.line) }
      : figureOf(
          kind === "countdown" ? DAYS_ELAPSED.ago : DAYS_SINCE,
          daysBetween(date, today),
          locale,
        );
  return cardWords(since, title, [date, today], locale);
}

export function figureOf({ phrase, line }: Wording, count: number, locale: string): Figure {
  const t = translator(locale);
  return {
    number: formatNumber(count, locale),
    phrase: t(phrase, { count }),
    line: t(line, { count }),
  };
}

export function cardWords(
  figure: Figure,
  title: string,
  days: [Day, Day],
  locale: string,
): CardWords {
  const [from, to] = [formatDay(days[0], locale, "short"), formatDay(days[1], locale, "short")];
  const span = from === to ? formatDay(days[0], locale) : `${from} – ${to}`;
  return { ...figure, title, from, to, span };
}

export function spokenCard(
  { title, line, span }: CardWords,
  { figures = [], slots = {} }: Partial<CardDesign> = {},
): string {
  const more = [...figures.map((figure) => figure.line), ...Object.values(slots).filter(Boolean)];
  return [`${title}: ${line}`, span, ...more].join(", ");
}

function milestoneWords(
  milestone: Milestone,
  { label, startDate }: Counter,
  locale: string,
): CardWords {
  const t = translator(locale);
  const { amount, unit, day } = milestone;
  const offered = offeredLabel(label);
  if (!offered) {
    return cardWords(figureOf(AND_COUNTING[unit], amount, locale), label, [startDate, day], locale);
  }
  const figure = {
    number: formatNumber(amount, locale),
    phrase: t(MILESTONE_PHRASES[offered][unit], { count: amount }),
    line: occasionHeadline(milestone, label, locale),
  };
  // An offered label is already said with the amount.
  return cardWords(figure, t("You and me|a card's title"), [startDate, day], locale);
}

function birthdayWish(t: Translate): Figure {
  return {
    number: t("Happy|the large first half of “Happy birthday” on a card: Feliz, 생일"),
    phrase: t("birthday|the second half of “Happy birthday” on a card: cumpleaños, 축하해"),
    line: t("Happy birthday"),
  };
}

import { type Message, msg, translator } from "@/locales";

import { formatDay, formatNumber } from "../calendar";
import { type LabelCode, offeredLabel } from "../label";
import { ageOn, isBirthday } from "./birthday";
import { milestoneTitle, type MilestoneUnit } from "./builtIn";
import { anniversaryYear, isOwn, type Occasion, occasionTitle } from "./occasions";
import type { Phase, TimelineEntry } from "./timeline";

export interface CountWords {
  count: string;
  unit: string;
}

interface EntryWords extends CountWords {
  title: string;
  detail: string;
  spoken: string;
}

const NO_BREAK_SPACE = "\u00a0";

const HEADLINES: Record<LabelCode, Record<MilestoneUnit, Message>> = {
  together: {
    year: msg(
      "{amount, plural, one {# year together} other {# years together}}|an anniversary's headline",
    ),
    month: msg(
      "{amount, plural, one {# month together} other {# months together}}|a milestone's headline",
    ),
    day: msg(
      "{amount, plural, one {# day together} other {# days together}}|a milestone's headline",
    ),
    hour: msg(
      "{amount, plural, one {# hour together} other {# hours together}}|a milestone's headline",
    ),
  },
  met: {
    year: msg(
      "{amount, plural, one {# year since we met} other {# years since we met}}|an anniversary's headline",
    ),
    month: msg(
      "{amount, plural, one {# month since we met} other {# months since we met}}|a milestone's headline",
    ),
    day: msg(
      "{amount, plural, one {# day since we met} other {# days since we met}}|a milestone's headline",
    ),
    hour: msg(
      "{amount, plural, one {# hour since we met} other {# hours since we met}}|a milestone's headline",
    ),
  },
  married: {
    year: msg(
      "{amount, plural, one {# year married} other {# years married}}|an anniversary's headline",
    ),
    month: msg(
      "{amount, plural, one {# month married} other {# months married}}|a milestone's headline",
    ),
    day: msg("{amount, plural, one {# day married} other {# days married}}|a milestone's headline"),
    hour: msg(
      "{amount, plural, one {# hour married} other {# hours married}}|a milestone's headline",
    ),
  },
};

const DISTANCES: Record<Phase, { unit: Message; spoken: Message }> = {
  today: {
    unit: msg("is the day|small, under a large “Today”; at most 12 letters"),
    spoken: msg("Today is the day"),
  },
  ahead: {
    unit: msg("{days, plural, one {day to go} other {days to go}}|short, under its number"),
    spoken: msg("{days, plural, one {# day to go} other {# days to go}}"),
  },
  since: {
    unit: msg("{days, plural, one {day since} other {days since}}|short, under its number"),
    spoken: msg("{days, plural, one {# day since} other {# days since}}|since then"),
  },
  over: {
    unit: msg("{days, plural, one {day ago} other {days ago}}|short, under its number"),
    spoken: msg("{days, plural, one {# day ago} other {# days ago}}"),
  },
};

const STATUSES = { off: msg("Off|a reminder"), paused: msg("Paused|a date that doesn't remind") };

/** "100 days married", "100 days · Inês & João", or an own date's title. */
export function occasionHeadline(occasion: Occasion, label: string, locale: string): string {
  if (isOwn(occasion)) return occasion.own.title;
  const t = translator(locale);
  const offered = offeredLabel(label);
  return offered
    ? t(HEADLINES[offered][occasion.unit], { amount: occasion.amount })
    : `${milestoneTitle(occasion, locale)} · ${label}`;
}

export function occasionGreeting(occasion: Occasion): Message {
  if (anniversaryYear(occasion)) return msg("Happy anniversary");
  return isBirthday(occasion) ? msg("Happy birthday") : msg("Today's the day");
}

/** "12", and "days to go" for the line under it. */
function distanceWords(phase: Phase, days: number, locale: string): CountWords {
  const t = translator(locale);
  const count =
    phase === "today"
      ? t("Today|large, above “is the day”; at most 6 letters")
      : formatNumber(days, locale);
  return { count, unit: t(DISTANCES[phase].unit, { days }) };
}

export function entryWords(entry: TimelineEntry, locale: string): EntryWords {
  const t = translator(locale);
  const { occasion, phase, days, status } = entry;
  const title = occasionTitle(occasion, locale);
  const aside = status === "on" ? yearsWords(occasion, locale) : t(STATUSES[status]);
  const detail = aside
    ? `${formatDay(occasion.day, locale, "short")} · ${aside.replace(" ", NO_BREAK_SPACE)}`
    : formatDay(occasion.day, locale, "withWeekday");
  const spoken = [title, detail, t(DISTANCES[phase].spoken, { days })].join(", ");
  return { title, detail, spoken, ...distanceWords(phase, days, locale) };
}

/** "3 years" for an own anniversary, and "Turns 30" for a birthday. Null with no years to tell. */
function yearsWords(occasion: Occasion, locale: string): string | null {
  if (!isOwn(occasion) || occasion.years === 0) return null;
  if (!isBirthday(occasion))
    return milestoneTitle({ amount: occasion.years, unit: "year" }, locale);
  const t = translator(locale);
  const age = ageOn(occasion);
  return age ? t("Turns {age, number}|someone's age on their birthday", { age }) : null;
}

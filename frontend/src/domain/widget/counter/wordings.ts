import { type Message, msg } from "@/locales";

import type { LabelCode } from "../../label";
import type { MilestoneUnit } from "../../milestones/builtIn";

/** The two ways to write a count. Neither follows from the other: Chinese puts 在一起 first on a line. */
export interface Wording {
  /** Stands apart from the big number, and leaves it out. */
  phrase: Message;
  /** Holds the number too. */
  line: Message;
}

export const DAYS: Wording = {
  phrase: msg("{count, plural, one {day} other {days}}|under its big number, at most 6 letters"),
  line: msg("{count, plural, one {# day} other {# days}}|a length of time"),
};

export const DAYS_ELAPSED: Record<LabelCode | "ago", Wording> = {
  together: {
    phrase: msg(
      "{count, plural, one {day together} other {days together}}|under its big number, at most 22 letters",
    ),
    line: msg(
      "{count, plural, one {# day together} other {# days together}}|on a widget or a card",
    ),
  },
  met: {
    phrase: msg(
      "{count, plural, one {day since we met} other {days since we met}}|under its big number, at most 22 letters",
    ),
    line: msg(
      "{count, plural, one {# day since we met} other {# days since we met}}|on a widget or a card",
    ),
  },
  married: {
    phrase: msg(
      "{count, plural, one {day married} other {days married}}|under its big number, at most 22 letters",
    ),
    line: msg("{count, plural, one {# day married} other {# days married}}|on a widget or a card"),
  },
  ago: {
    phrase: msg(
      "{count, plural, one {day ago} other {days ago}}|under its big number, at most 22 letters",
    ),
    line: msg("{count, plural, one {# day ago} other {# days ago}}|on a widget or a card"),
  },
};

/** For a count in years, months and days. */
export const TIME_ELAPSED: Record<LabelCode | "ago", Wording> = {
  together: {
    phrase: msg("together|under a big 2y 6m 23d, at most 22 letters"),
    line: msg("{duration} together|2y 6m 23d, or spoken in full"),
  },
  met: {
    phrase: msg("since we met|under a big 2y 6m 23d, at most 22 letters"),
    line: msg("{duration} since we met|2y 6m 23d, or spoken in full"),
  },
  married: {
    phrase: msg("married|under a big 2y 6m 23d, at most 22 letters"),
    line: msg("{duration} married|2y 6m 23d, or spoken in full"),
  },
  ago: {
    phrase: msg("ago|under a big 2y 6m 23d, at most 22 letters"),
    line: msg(
      "{duration} ago|2y 6m 23d, or spoken in full; it takes no case ending, so German needs “her”",
    ),
  },
};

export const DAYS_TO_GO: Wording = {
  phrase: msg(
    "{count, plural, one {day to go} other {days to go}}|under its big number, at most 14 letters",
  ),
  line: msg(
    "{count, plural, one {# day to go} other {# days to go}}|on a widget or a card, as in D-12",
  ),
};

export const DAYS_UNTIL: Record<MilestoneUnit, Wording> = {
  year: {
    phrase: msg(
      "{count, plural, one {day} other {days}} until {amount, plural, one {# year} other {# years}}|under a big number of days, at most 28 letters",
    ),
    line: msg(
      "{count, plural, one {# day} other {# days}} until {amount, plural, one {# year} other {# years}}|as in 1주년 D-12",
    ),
  },
  month: {
    phrase: msg(
      "{count, plural, one {day} other {days}} until {amount, plural, one {# month} other {# months}}|under a big number of days, at most 28 letters",
    ),
    line: msg(
      "{count, plural, one {# day} other {# days}} until {amount, plural, one {# month} other {# months}}|as in 6개월 D-12",
    ),
  },
  day: {
    phrase: msg(
      "{count, plural, one {day} other {days}} until {amount, plural, one {# day} other {# days}}|under a big number of days, at most 28 letters",
    ),
    line: msg(
      "{count, plural, one {# day} other {# days}} until {amount, plural, one {# day} other {# days}}|as in 100일 D-12",
    ),
  },
  hour: {
    phrase: msg(
      "{count, plural, one {day} other {days}} until {amount, plural, one {# hour} other {# hours}}|under a big number of days, at most 28 letters",
    ),
    line: msg(
      "{count, plural, one {# day} other {# days}} until {amount, plural, one {# hour} other {# hours}}|as in 10,000시간 D-12",
    ),
  },
};

/** Takes the big number's place on the day itself. */
export const TODAY = msg("Today|in place of a big number, at most 11 letters");

export const THE_DAY: Wording = {
  phrase: msg("is the day|small, under a large “Today”; at most 12 letters"),
  line: msg("Today is the day"),
};

export const NEXT_UP = msg("NEXT UP|above the next occasion, at most 14 letters");

export const GREETINGS: Record<MilestoneUnit, Message> = {
  year: msg(
    "{count, plural, one {Happy # year!} other {Happy # years!}}|on a widget on an anniversary, at most 22 letters",
  ),
  month: msg(
    "{count, plural, one {Happy # month!} other {Happy # months!}}|on a widget on a milestone, at most 22 letters",
  ),
  day: msg(
    "{count, plural, one {Happy # day!} other {Happy # days!}}|on a widget on a milestone, at most 22 letters",
  ),
  hour: msg(
    "{count, plural, one {Happy # hour!} other {Happy # hours!}}|on a widget on a milestone, at most 22 letters",
  ),
};

/** Today, tomorrow, or any later day. */
export type When = readonly [Message, Message, Message];

export const WHEN_AFTER_TITLE: When = [
  msg("today|as in: 100 days · today"),
  msg("tomorrow|as in: 100 days · tomorrow"),
  msg("{count, plural, one {in # day} other {in # days}}|as in: 100 days · in 12 days"),
];

export const WHEN_BEFORE_TITLE: When = [
  msg("Today"),
  msg("Tomorrow"),
  msg("{count, plural, one {In # day} other {In # days}}|as in: In 12 days · Lisbon"),
];

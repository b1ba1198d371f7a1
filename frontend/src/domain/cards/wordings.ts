import { type Message, msg } from "@/locales";

import type { LabelCode } from "../label";
import type { MilestoneUnit } from "../milestones/builtIn";
import { DAYS_ELAPSED, type Wording } from "../widget/counter/wordings";

/** What stands under a milestone's big number. On one line, a card has the milestone's headline. */
export const MILESTONE_PHRASES: Record<LabelCode, Record<MilestoneUnit, Message>> = {
  together: {
    year: msg(
      "{count, plural, one {year together} other {years together}}|under its big number, at most 22 letters",
    ),
    month: msg(
      "{count, plural, one {month together} other {months together}}|under its big number, at most 22 letters",
    ),
    day: DAYS_ELAPSED.together.phrase,
    hour: msg(
      "{count, plural, one {hour together} other {hours together}}|under its big number, at most 22 letters",
    ),
  },
  met: {
    year: msg(
      "{count, plural, one {year since we met} other {years since we met}}|under its big number, at most 22 letters",
    ),
    month: msg(
      "{count, plural, one {month since we met} other {months since we met}}|under its big number, at most 22 letters",
    ),
    day: DAYS_ELAPSED.met.phrase,
    hour: msg(
      "{count, plural, one {hour since we met} other {hours since we met}}|under its big number, at most 22 letters",
    ),
  },
  married: {
    year: msg(
      "{count, plural, one {year married} other {years married}}|under its big number, at most 22 letters",
    ),
    month: msg(
      "{count, plural, one {month married} other {months married}}|under its big number, at most 22 letters",
    ),
    day: DAYS_ELAPSED.married.phrase,
    hour: msg(
      "{count, plural, one {hour married} other {hours married}}|under its big number, at most 22 letters",
    ),
  },
};

/** A label or a title of the couple's own could mean anything, so these assume nothing. */
export const AND_COUNTING: Record<MilestoneUnit, Wording> = {
  year: {
    phrase: msg(
      "{count, plural, one {year and counting} other {years and counting}}|under its big number, at most 22 letters",
    ),
    line: msg(
      "{count, plural, one {# year and counting} other {# years and counting}}|on a card: so far, with more to come",
    ),
  },
  month: {
    phrase: msg(
      "{count, plural, one {month and counting} other {months and counting}}|under its big number, at most 22 letters",
    ),
    line: msg(
      "{count, plural, one {# month and counting} other {# months and counting}}|on a card: so far, with more to come",
    ),
  },
  day: {
    phrase: msg(
      "{count, plural, one {day and counting} other {days and counting}}|under its big number, at most 22 letters",
    ),
    line: msg(
      "{count, plural, one {# day and counting} other {# days and counting}}|on a card: so far, with more to come",
    ),
  },
  hour: {
    phrase: msg(
      "{count, plural, one {hour and counting} other {hours and counting}}|under its big number, at most 22 letters",
    ),
    line: msg(
      "{count, plural, one {# hour and counting} other {# hours and counting}}|on a card: so far, with more to come",
    ),
  },
};

export const DAYS_SINCE: Wording = {
  phrase: msg(
    "{count, plural, one {day since} other {days since}}|under its big number, at most 22 letters",
  ),
  line: msg("{count, plural, one {# day since} other {# days since}}|on a card: since then"),
};

export const AGE: Wording = {
  phrase: msg(
    "{count, plural, one {trip round the sun} other {trips round the sun}}|under a big age on a birthday card, at most 24 letters",
  ),
  line: msg(
    "{count, plural, one {# trip round the sun} other {# trips round the sun}}|someone's age, on a birthday card",
  ),
};

export const HOURS: Wording = {
  phrase: msg(
    "{count, plural, one {hour} other {hours}}|beside its number in a year's statistics, at most 18 letters",
  ),
  line: msg("{count, plural, one {# hour} other {# hours}}|a length of time"),
};

export const NOTES_SENT: Wording = {
  phrase: msg(
    "{count, plural, one {note sent} other {notes sent}}|beside its number in a year's statistics, at most 18 letters",
  ),
  line: msg("{count, plural, one {# note sent} other {# notes sent}}|a year's statistics"),
};

export const PHOTOS_ADDED: Wording = {
  phrase: msg(
    "{count, plural, one {photo added} other {photos added}}|beside its number in a year's statistics, at most 18 letters",
  ),
  line: msg("{count, plural, one {# photo added} other {# photos added}}|a year's statistics"),
};

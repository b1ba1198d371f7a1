import type { Look } from "./look";
import {
  type Day,
  dayCount,
  formatAmount,
  formatNumber,
  formatYearsMonthsDays,
  yearsMonthsDays,
} from "../../calendar";
import { readOwnDate } from "../../milestones/ownDates";
import { oneLine } from "../../oneLine";

/** What a widget counts on one day, in words. */
export interface CountWords {
  /** "21,390", "58y 6m 23d" or "Today". */
  count: string;
  /** Empty when the count holds its own. */
  unit: string;
  spoken: string;
  /** Reads on from the count: "days together", "days to Lisbon". */
  phrase: string;
  /** The day that is counted from, or to. */
  day: Day;
}

type Amount = Pick<CountWords, "count" | "unit" | "spoken">;

/** Labels that carry on the sentence "100 days…". Any other stands apart, as it was written. */
const READS_ON = /^(together|married|engaged|dating|since|in|of|with)\b/i;

export function countWordsOn(look: Look, day: Day): CountWords {
  const { counter, shownDate, locale } = look;
  const own = shownDate && { ...readOwnDate(shownDate, day), title: oneLine(shownDate.title) };
  switch (own?.phase) {
    case "today":
      return words({ count: "Today", unit: "", spoken: "Today:" }, own.title, own.day);
    case "ahead":
      return words(inDays(own.days, locale), `to ${own.title}`, own.day);
    case "since":
      return words(elapsed(look, own.day, day, own.days), `since ${own.title}`, own.day);
    default: {
      const amount = elapsed(look, counter.startDate, day, dayCount(counter, day));
      return words(amount, labelAfter(amount, oneLine(counter.label)), counter.startDate);
    }
  }
}

function words({ count, unit, spoken }: Amount, subject: string, day: Day): CountWords {
  return { count, unit, spoken, phrase: `${unit} ${subject}`.trim(), day };
}

function labelAfter({ unit }: Amount, label: string): string {
  if (READS_ON.test(label)) return label.replace(READS_ON, (word) => word.toLowerCase());
  return unit === "" ? label : `· ${label}`;
}

function inDays(days: number, locale: string): Amount {
  const count = formatNumber(days, locale);
  return { count, unit: days === 1 ? "day" : "days", spoken: count };
}

function elapsed({ counter, locale }: Look, from: Day, to: Day, days: number): Amount {
  if (counter.countFormat === "days") return inDays(days, locale);
  const parts = yearsMonthsDays(from, to);
  const spoken = [
    parts.years > 0 && formatAmount(parts.years, "year", locale),
    parts.months > 0 && formatAmount(parts.months, "month", locale),
    formatAmount(parts.days, "day", locale),
  ];
  return {
    count: formatYearsMonthsDays(parts),
    unit: "",
    spoken: spoken.filter(Boolean).join(", "),
  };
}

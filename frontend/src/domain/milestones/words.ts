import { formatAmount, formatDay, formatNumber } from "../calendar";
import { offeredLabel } from "../label";
import { ageOn, isBirthday } from "./birthday";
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
const DIRECTIONS = { ahead: "to go", since: "since", over: "ago" };
const STATUSES = { on: "", off: "Off", paused: "Paused" };

/** "100 days married", "100 days · Inês & João", or an own date's title. */
export function occasionHeadline(occasion: Occasion, label: string, locale: string): string {
  const title = occasionTitle(occasion, locale);
  return isOwn(occasion) ? title : `${title} ${offeredLabel(label) ? label.toLowerCase() : `· ${label}`}`;
}

export function occasionGreeting(occasion: Occasion): string {
  if (anniversaryYear(occasion)) return "Happy anniversary";
  return isBirthday(occasion) ? "Happy birthday" : "Today's the day";
}

/** "12" and "days to go". */
export function distanceWords(phase: Phase, days: number, locale: string): CountWords {
  if (phase === "today") return { count: "Today", unit: "is the day" };
  const unit = `${days === 1 ? "day" : "days"} ${DIRECTIONS[phase]}`;
  return { count: formatNumber(days, locale), unit };
}

/** "3 years" for an own anniversary, and "Turns 30" for a birthday. Null with no years to tell. */
export function yearsWords(occasion: Occasion, locale: string): string | null {
  if (!isOwn(occasion)) return null;
  if (isBirthday(occasion)) {
    const age = ageOn(occasion);
    return age ? `Turns ${formatNumber(age, locale)}` : null;
  }
  return occasion.years > 0 ? formatAmount(occasion.years, "year", locale) : null;
}

export function entryWords(entry: TimelineEntry, locale: string): EntryWords {
  const { occasion, phase, days, status } = entry;
  const title = occasionTitle(occasion, locale);
  const aside = STATUSES[status] || yearsWords(occasion, locale);
  const detail = aside
    ? `${formatDay(occasion.day, locale, "short")} · ${aside.replace(" ", NO_BREAK_SPACE)}`
    : formatDay(occasion.day, locale, "withWeekday");
  const { count, unit } = distanceWords(phase, days, locale);
  return { title, detail, count, unit, spoken: `${title}, ${detail}, ${count} ${unit}` };
}

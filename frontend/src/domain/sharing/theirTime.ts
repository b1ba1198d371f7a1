import { type Day, dayAt, dayCount, formatTime, type Instant, type TimeZone } from "../calendar";
import type { Counter } from "../records/model";

export interface PartnersClock {
  timeZone: TimeZone;
  today: Day;
  /** How much more the partner's counter shows than this one; negative when it shows less. */
  countAhead: number;
}

/** Null while both clocks agree, whatever their zones are called. */
export function theirTime(
  now: Instant,
  ours: TimeZone,
  theirs: TimeZone,
  counter: Pick<Counter, "startDate" | "firstDayIsOne">,
): PartnersClock | null {
  const ourDay = dayAt(now, ours);
  const today = dayAt(now, theirs);
  if (today === ourDay && formatTime(now, "en", ours) === formatTime(now, "en", theirs))
    return null;
  return {
    timeZone: theirs,
    today,
    countAhead: dayCount(counter, today) - dayCount(counter, ourDay),
  };
}

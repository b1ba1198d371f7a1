import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { formatAmount } from "../calendar";

/** "48 hours", "12 minutes". */
export function formatTimeLeft(milliseconds: number, locale: string): string {
  return milliseconds >= millisecondsInHour
    ? formatAmount(Math.floor(milliseconds / millisecondsInHour), "hour", locale)
    : formatAmount(Math.ceil(milliseconds / millisecondsInMinute), "minute", locale);
}

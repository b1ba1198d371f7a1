import { offeredLabel } from "@/domain/label";
import { msg, translator } from "@/locales";

const SINCE = msg("Since {date}");

/** The line under a label, which may already say "since". */
export function sinceLine(label: string, date: string, locale: string): string {
  const t = translator(locale);
  const opening = t(SINCE, { date: "" }).toLowerCase();
  const saysSince = offeredLabel(label) === "met" || label.toLowerCase().startsWith(opening);
  return saysSince ? date : t(SINCE, { date });
}

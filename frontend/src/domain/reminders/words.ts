import { formatAmount, formatDay } from "../calendar";
import { anniversaryYear, isOwn, type Occasion, occasionTitle } from "../milestones/occasions";
import { occasionHeadline } from "../milestones/words";

export function reminderWords(
  occasion: Occasion,
  daysBefore: number,
  label: string,
  locale: string,
): { title: string; body: string } {
  if (daysBefore === 0) {
    return { title: occasionHeadline(occasion, label, locale), body: greeting(occasion, locale) };
  }
  const weekday = formatDay(occasion.day, locale, "weekday");
  return {
    title: `Coming up: ${occasionTitle(occasion, locale)}`,
    body: `It's in ${formatAmount(daysBefore, "day", locale)}, on ${weekday}.`,
  };
}

function greeting(occasion: Occasion, locale: string): string {
  if (anniversaryYear(occasion)) return "Happy anniversary. Your card is ready.";
  if (isOwn(occasion) && occasion.years > 0) {
    return `${formatAmount(occasion.years, "year", locale)} today. Your card is ready.`;
  }
  return "Today's the day. Your card is ready.";
}

import { formatAmount, formatDay } from "../calendar";
import { isBirthday } from "../milestones/birthday";
import { anniversaryYear, type Occasion, occasionTitle } from "../milestones/occasions";
import { occasionHeadline, yearsWords } from "../milestones/words";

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
  const years = yearsWords(occasion, locale);
  const today = years ? `${years} today.` : "Today's the day.";
  return `${today} ${isBirthday(occasion) ? "The birthday card is ready." : "Your card is ready."}`;
}

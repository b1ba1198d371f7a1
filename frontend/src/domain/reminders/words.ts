import { type Message, msg, translator } from "@/locales";

import { formatDay } from "../calendar";
import { ageOn, isBirthday } from "../milestones/birthday";
import { anniversaryYear, isOwn, type Occasion, occasionTitle } from "../milestones/occasions";
import { occasionHeadline } from "../milestones/words";

export function reminderWords(
  occasion: Occasion,
  daysBefore: number,
  label: string,
  locale: string,
): { title: string; body: string } {
  const t = translator(locale);
  if (daysBefore === 0) {
    return { title: occasionHeadline(occasion, label, locale), body: t(greeting(occasion)) };
  }
  return {
    title: t("Coming up: {title}", { title: occasionTitle(occasion, locale) }),
    body: t(
      "{days, plural, one {It's in # day, on {weekday}.} other {It's in # days, on {weekday}.}}|the weekday is any day's bare name, so give it no article that has a gender",
      { days: daysBefore, weekday: formatDay(occasion.day, locale, "weekday") },
    ),
  };
}

function greeting(occasion: Occasion): Message {
  if (anniversaryYear(occasion)) return msg("Happy anniversary. Your card is ready.");
  if (isOwn(occasion) && isBirthday(occasion)) {
    const age = ageOn(occasion);
    return age
      ? msg("Turns {age, number} today. The birthday card is ready.", { age })
      : msg("Today's the day. The birthday card is ready.");
  }
  return isOwn(occasion) && occasion.years > 0
    ? msg(
        "{years, plural, one {# year today.} other {# years today.}} Your card is ready.|an anniversary",
        { years: occasion.years },
      )
    : msg("Today's the day. Your card is ready.");
}

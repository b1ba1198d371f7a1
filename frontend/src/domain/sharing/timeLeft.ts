import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { type Message, msg } from "@/locales";

export function describeTimeLeft(milliseconds: number): Message {
  const hours = Math.floor(milliseconds / millisecondsInHour);
  const minutes = Math.ceil(milliseconds / millisecondsInMinute);
  return hours > 0
    ? msg("{hours, plural, one {# hour left} other {# hours left}}", { hours })
    : msg("{minutes, plural, one {# minute left} other {# minutes left}}", { minutes });
}

import { type CalendarTriggerInput, SchedulableTriggerInputTypes } from "expo-notifications";

import type { ScheduledAlert } from "@/services/Notifications";

/** With no zone named, it follows the phone's clock abroad. A date trigger would not. */
export function calendarTrigger(alert: ScheduledAlert): CalendarTriggerInput {
  const [year, month, day] = alert.day.split("-").map(Number);
  const [hour, minute] = [Math.floor(alert.minuteOfDay / 60), alert.minuteOfDay % 60];
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

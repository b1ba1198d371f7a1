import { selectOpeningAlerts } from "../notes/widget/alerts";
import type { Wiring } from "../types";
import { whenIdle } from "../whenIdle";
import { selectNextReminderDay, selectReminderSettings } from "./selectors";
import { scheduleReminders } from "./thunks";

export function wireReminders({ watch }: Wiring): void {
  watch(selectReminderSettings, whenIdle(scheduleReminders));
  watch(selectOpeningAlerts, whenIdle(scheduleReminders));
  watch(selectNextReminderDay, whenIdle(scheduleReminders));
}

import type { Wiring } from "../types";
import { whenIdle } from "../whenIdle";
import { selectNextChimeDay, selectReminderTerms } from "./selectors";
import { scheduleReminders } from "./thunks";

export function wireReminders({ watch }: Wiring): void {
  watch(selectReminderTerms, whenIdle(scheduleReminders));
  watch(selectNextChimeDay, whenIdle(scheduleReminders));
}

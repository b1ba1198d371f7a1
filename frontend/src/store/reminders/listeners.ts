import type { Wiring } from "../types";
import { selectNextChimeDay, selectReminderTerms } from "./selectors";
import { scheduleReminders } from "./thunks";

export function wireReminders({ watch }: Wiring): void {
  watch(selectReminderTerms, scheduleReminders);
  watch(selectNextChimeDay, scheduleReminders);
}

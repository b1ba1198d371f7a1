// SLOT dates
import type { Thunk } from "../types";

export function scheduleReminders(): Thunk {
  return async () => {};
}

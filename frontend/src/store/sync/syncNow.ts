// SLOT lead
import type { Thunk } from "../types";

export function syncNow(): Thunk {
  return async () => {};
}

// SLOT notes
import type { Thunk } from "../types";

export function refreshNotesWidget(): Thunk {
  return async () => {};
}

// SLOT widgets
import type { Thunk } from "../types";

export function publishWidgets(): Thunk {
  return async () => {};
}

// SLOT plus
import type { Thunk } from "../types";

export function checkStore(): Thunk {
  return async () => {};
}

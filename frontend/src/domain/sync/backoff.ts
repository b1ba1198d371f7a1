import { millisecondsInDay } from "date-fns/constants";

/** How long a farewell waits for its answer, and any queued work for its cloud account. */
export const PATIENCE_MS = 30 * millisecondsInDay;

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * 60_000;

export function waitAfter(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
}

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 5 * 60_000;

/** The one retry policy: a second, doubling up to 5 minutes, and never less than a cloud asks for. */
export function retryDelay(failures: number, retryAfterMs = 0): number {
  return Math.max(retryAfterMs, Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS));
}

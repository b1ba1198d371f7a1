import { EVENT_WINDOW_MS, MAX_EVENTS_PER_WINDOW } from "@sincewe/protocol/relay";

/** An exact sliding window: a ring of the latest events' times, which grows only when used. */
export class EventWindow {
  private readonly times: number[] = [];
  private oldest = 0;

  admits(now: number): boolean {
    if (now - (this.times[this.oldest] ?? -Infinity) < EVENT_WINDOW_MS) return false;
    this.times[this.oldest] = now;
    this.oldest = (this.oldest + 1) % MAX_EVENTS_PER_WINDOW;
    return true;
  }
}

import type { Instant, TimeZone } from "@/domain/calendar";

import type { Unsubscribe } from "./Unsubscribe";

export interface Clock {
  now(): Instant;
  timeZone(): TimeZone;
  /** Calls at the start of each minute, and whenever the time or the zone is known to have moved. */
  onTick(listener: () => void): Unsubscribe;
}

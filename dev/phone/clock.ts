import { millisecondsInMinute } from "date-fns/constants";

import type { Instant } from "@/domain/calendar";
import type { Clock } from "@/services/Clock";
import type { Unsubscribe } from "@/services/Unsubscribe";

import type { System } from "./state";

/** The time that a phone's skew is measured from. */
export interface TrueTime {
  now: () => Instant;
  /** Calls often enough to notice each new minute. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function pretendClock(system: System, trueTime: TrueTime): Clock {
  const now = (): Instant => trueTime.now() + system.get().clockSkew;
  const face = (): string => `${Math.floor(now() / millisecondsInMinute)} ${system.get().timeZone}`;
  return {
    now,
    timeZone: () => system.get().timeZone,
    onTick(listener) {
      let shown = face();
      const look = (): void => {
        if (face() === shown) return;
        shown = face();
        listener();
      };
      const stops = [system.subscribe(look), trueTime.subscribe(look)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

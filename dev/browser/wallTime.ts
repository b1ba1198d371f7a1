import type { TrueTime } from "../phone/clock";

export const wallTime: TrueTime = {
  now: () => Date.now(),
  subscribe(listener) {
    const timer = setInterval(listener, 500);
    return () => clearInterval(timer);
  },
};

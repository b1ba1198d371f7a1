import type { Instant } from "../calendar";

/** A hybrid logical clock reading that sorts as text: time, count and device, in hex. */
export type Stamp = string;

export const ZERO_STAMP: Stamp = "000000000000-0000-00000000";

const STAMP = /^[0-9a-e][0-9a-f]{11}-[0-9a-f]{4}-[0-9a-f]{8}$/;
const MAX_COUNT = 0xffff;

export function isStamp(value: unknown): value is Stamp {
  return typeof value === "string" && STAMP.test(value);
}

/** Always later than `latest`, so a phone whose clock runs ahead doesn't win for ever. */
export function stampAfter(latest: Stamp, now: Instant, deviceId: string): Stamp {
  const time = instantOf(latest);
  const count = parseInt(latest.slice(13, 17), 16);
  if (Math.floor(now) > time) return stampOf(Math.floor(now), 0, deviceId);
  return count < MAX_COUNT ? stampOf(time, count + 1, deviceId) : stampOf(time + 1, 0, deviceId);
}

export function instantOf(stamp: Stamp): Instant {
  return parseInt(stamp.slice(0, 12), 16);
}

export function laterStamp(a: Stamp, b: Stamp): Stamp {
  return a > b ? a : b;
}

function stampOf(time: Instant, count: number, deviceId: string): Stamp {
  const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, "0");
  return `${hex(time, 12)}-${hex(count, 4)}-${deviceId.slice(0, 8)}`;
}

import type { Config } from "../config";
import { type Clock, HOUR_MS, MINUTE_MS } from "../time";
import { RateLimit } from "./RateLimit";

/**
 * A proxy that is only assumed may pass on addresses that callers made up, so all who come through
 * it share this many addresses' worth of each limit.
 */
const ASSUMED_PROXY_SHARES = 10;

export type Limits = Record<
  "wrongCodes" | "invites" | "supportMessages" | "pushes" | "pushesToOnePhone",
  RateLimit
>;

export function createLimits(config: Config, clock: Clock): Limits {
  function limit(count: number, perMs: number, burst = count): RateLimit {
    const shared = {
      count: count * ASSUMED_PROXY_SHARES,
      perMs,
      burst: burst * ASSUMED_PROXY_SHARES,
    };
    const isProxyAssumed = config.PROXY_HOPS === undefined;
    return new RateLimit(clock, { count, perMs, burst }, isProxyAssumed ? shared : undefined);
  }

  return {
    wrongCodes: limit(config.WRONG_CODES_PER_10_MINUTES, 10 * MINUTE_MS, config.WRONG_CODES_BURST),
    invites: limit(config.INVITES_PER_HOUR, HOUR_MS, config.INVITES_BURST),
    supportMessages: limit(config.SUPPORT_MESSAGES_PER_HOUR, HOUR_MS),
    pushes: limit(config.PUSHES_PER_MINUTE, MINUTE_MS),
    pushesToOnePhone: new RateLimit(clock, {
      count: config.PUSHES_TO_ONE_PHONE_PER_MINUTE,
      perMs: MINUTE_MS,
    }),
  };
}

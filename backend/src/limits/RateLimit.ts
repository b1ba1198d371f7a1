import { FailureError } from "../FailureError";
import type { Clock } from "../time";
import type { Caller } from "./caller";
import { type Rate, TokenBuckets } from "./TokenBuckets";

/** Limits each caller's network and, if given a second rate, all who come through one peer. */
export class RateLimit {
  private readonly scopes: [keyof Caller, TokenBuckets][];

  constructor(clock: Clock, perNetwork: Rate, perPeer?: Rate) {
    this.scopes = [["network", new TokenBuckets(perNetwork, clock)]];
    if (perPeer) this.scopes.push(["peer", new TokenBuckets(perPeer, clock)]);
  }

  /** Throws `rate_limited` if the caller has no call left. */
  check(caller: Caller): void {
    const waits = this.scopes.map(([scope, buckets]) => buckets.msUntilToken(caller[scope]));
    const retryAfterMs = Math.max(...waits);
    if (retryAfterMs > 0) throw new FailureError("rate_limited", { retryAfterMs });
  }

  take(caller: Caller): void {
    this.check(caller);
    for (const [scope, buckets] of this.scopes) buckets.add(caller[scope], -1);
  }

  refund(caller: Caller): void {
    for (const [scope, buckets] of this.scopes) buckets.add(caller[scope], 1);
  }

  sweep(): void {
    for (const [, buckets] of this.scopes) buckets.sweep();
  }
}

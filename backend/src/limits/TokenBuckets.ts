import type { Clock } from "../time";

export interface Rate {
  count: number;
  perMs: number;
  /** How many may come at once after a quiet spell, if that is more than `count`. */
  burst?: number;
}

/** A token bucket for each key, in memory. A key whose bucket is full again is forgotten. */
export class TokenBuckets {
  private readonly buckets = new Map<string, { tokens: number; at: number }>();
  private readonly capacity: number;
  private readonly msPerToken: number;

  constructor(
    { count, perMs, burst = 0 }: Rate,
    private readonly clock: Clock,
  ) {
    this.capacity = Math.max(count, burst);
    this.msPerToken = perMs / count;
  }

  /** Zero if there is a token now. */
  msUntilToken(key: string): number {
    return Math.max(0, 1 - this.tokens(key)) * this.msPerToken;
  }

  add(key: string, tokens: number): void {
    this.buckets.set(key, { tokens: this.tokens(key) + tokens, at: this.clock.now() });
  }

  sweep(): void {
    for (const key of this.buckets.keys()) {
      if (this.tokens(key) === this.capacity) this.buckets.delete(key);
    }
  }

  private tokens(key: string): number {
    const bucket = this.buckets.get(key);
    if (!bucket) return this.capacity;
    const elapsed = Math.max(0, this.clock.now() - bucket.at);
    return Math.min(this.capacity, bucket.tokens + elapsed / this.msPerToken);
  }
}

import type { Failure } from "@sincewe/protocol/http";

/** Ends a call with one of the protocol's failures. */
export class FailureError extends Error {
  override name = "FailureError";
  readonly retryAfterMs?: number;

  constructor(
    readonly failure: Failure,
    options?: ErrorOptions & { retryAfterMs?: number },
  ) {
    super(failure, options);
    this.retryAfterMs = options?.retryAfterMs;
  }
}

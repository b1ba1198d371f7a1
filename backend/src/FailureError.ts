import type { Failure } from "@sincewe/protocol/http";

/** Ends a call with one of the protocol's failures. */
export class FailureError extends Error {
  override name = "FailureError";

  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(failure, options);
  }
}

import type { Failure } from "@sincewe/protocol/http";

/** Ends a call with one of the protocol's failures. */
export class Refused extends Error {
  override name = "Refused";

  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(failure, options);
  }
}

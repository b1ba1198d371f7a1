export type ServerFailure =
  "offline" | "unavailable" | "rate_limited" | "invalid" | "unknown" | "expired" | "used" | "taken";

/** Why our server gave no answer, or refused. `taken` means another invite has the same code. */
export class ServerError extends Error {
  override name = "ServerError";
  readonly failure: ServerFailure;

  constructor(failure: ServerFailure, options?: ErrorOptions) {
    super(`The server call failed: ${failure}`, options);
    this.failure = failure;
  }
}

import type { Failure } from "@sincewe/protocol/http";

export type ServerFailure = Failure | "offline";

/** Why our server gave no answer, or refused. `taken` means another invite has the same code. */
export class ServerError extends Error {
  override name = "ServerError";
  readonly failure: ServerFailure;

  constructor(failure: ServerFailure, options?: ErrorOptions) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- only logs show it
    super(`The server call failed: ${failure}`, options);
    this.failure = failure;
  }
}

import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { type Failure, FAILURE_STATUS } from "@sincewe/protocol/http";

import { FailureError } from "../FailureError";
import { faultOf } from "../fault";

/** Express marks broken JSON, an oversized body and a malformed path with a 4xx status. */
function isCallersFault(error: unknown): boolean {
  return error instanceof Error && "status" in error && Number(error.status) < 500;
}

export function answerError(logger: Logger): ErrorRequestHandler {
  function failureOf(error: unknown): Failure {
    if (error instanceof FailureError) return error.failure;
    if (isCallersFault(error)) return "invalid";
    logger.error({ fault: faultOf(error) }, "A request failed");
    return "unavailable";
  }

  return (error: unknown, _request, response, next) => {
    const failure = failureOf(error);
    if (response.headersSent) return next(new FailureError(failure));
    if (error instanceof FailureError && error.retryAfterMs)
      response.set("Retry-After", String(Math.ceil(error.retryAfterMs / 1000)));
    response.status(FAILURE_STATUS[failure]).json({ failure });
  };
}

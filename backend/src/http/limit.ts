import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";

import { FAILURE_STATUS } from "@sincewe/protocol/http";

import { FailureError } from "../FailureError";

/** Trying again while the database is down costs nothing. */
function unlessOurFault(status: number): boolean {
  return status !== FAILURE_STATUS.unavailable;
}

/**
 * Limits calls by network address (by /56 on IPv6), in memory. A call counts from the moment it
 * arrives and is given back if its answer doesn't count, so calls in parallel gain nothing.
 */
export function limitByAddress(
  limit: number,
  windowMs: number,
  counts: (status: number) => boolean = unlessOurFault,
): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, { statusCode }) =>
      statusCode === FAILURE_STATUS.rate_limited || !counts(statusCode),
    handler: (_request, _response, next) => next(new FailureError("rate_limited")),
    standardHeaders: "draft-7",
    legacyHeaders: false,
    // Its checks print the caller's address.
    validate: false,
  });
}

import { promisify } from "node:util";

import { json, Router } from "express";
import type { Schema } from "yup";

import type { AnswerFrom, RequestTo, Route } from "@sincewe/protocol/http";

import { FailureError } from "../FailureError";
import { type Caller, callerOf } from "../limits/caller";
import type { RateLimit } from "../limits/RateLimit";

/** Room for the longest support message, written wholly in the longest emoji. */
const readJson = promisify(json({ limit: "200kb", inflate: false }));

interface Call<R extends Route> {
  schema: Schema<RequestTo<R>>;
  limit?: RateLimit;
  answer: (request: RequestTo<R>, caller: Caller) => Promise<AnswerFrom<R>>;
}

/** Serves one of the protocol's routes, whose types decide what it may take and give. */
export function call<R extends Route>(route: R, { schema, limit, answer }: Call<R>): Router {
  return Router().post(route, async (request, response) => {
    const caller = callerOf(request);
    limit?.take(caller);
    await readJson(request, response);
    const body: unknown = request.body;
    if (!schema.isValidSync(body, { strict: true })) throw new FailureError("invalid");

    const result = await answer(body, caller).catch((error: unknown) => {
      // Trying again while the database is down costs nothing.
      if (error instanceof FailureError && error.failure === "unavailable") limit?.refund(caller);
      throw error;
    });
    if (result === undefined) response.status(204).end();
    else response.json(result);
  });
}

import { json, type RequestHandler, Router } from "express";
import type { Schema } from "yup";

import type { AnswerFrom, RequestTo, Route } from "@sincewe/protocol/http";

import { FailureError } from "../FailureError";

/** Room for the longest support message, written wholly in the longest emoji. */
const readJson = json({ limit: "200kb", inflate: false });

interface Call<R extends Route> {
  schema: Schema<RequestTo<R>>;
  limit?: RequestHandler;
  answer: (request: RequestTo<R>) => Promise<AnswerFrom<R>>;
}

/** Serves one of the protocol's routes, whose types decide what it may take and give. */
export function call<R extends Route>(route: R, { schema, limit, answer }: Call<R>): Router {
  const respond: RequestHandler = async (request, response) => {
    const body: unknown = request.body;
    if (!schema.isValidSync(body, { strict: true })) throw new FailureError("invalid");
    const result = await answer(body);
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
  return Router().post(route, ...(limit ? [limit] : []), readJson, respond);
}

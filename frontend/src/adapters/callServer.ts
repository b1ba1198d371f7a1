import axios, { isAxiosError } from "axios";

import { ServerError, type ServerFailure } from "@/services/ServerError";
import { type AnswerFrom, isFailure, type RequestTo, type Route } from "@sincewe/protocol/http";

const TIMEOUT_MS = 15_000;

/** Only our own server's word counts: a proxy's 404 doesn't mean that an invite is unknown. */
function failureOf(error: unknown): ServerFailure {
  if (!isAxiosError<{ failure?: unknown } | null>(error) || !error.response) return "offline";
  const failure = error.response.data?.failure;
  return isFailure(failure) ? failure : "unavailable";
}

export async function callServer<R extends Route>(
  serverUrl: string,
  route: R,
  request: RequestTo<R>,
): Promise<AnswerFrom<R>> {
  const { status, data } = await axios
    .post<unknown>(route, request, { baseURL: serverUrl, timeout: TIMEOUT_MS })
    .catch((error: unknown) => {
      // The error itself holds the request, secrets and all, so only its words are kept.
      throw new ServerError(failureOf(error), { cause: String(error) });
    });
  if (status === 204) return undefined as AnswerFrom<R>;
  // A hotel's sign-in page answers 200 too.
  if (typeof data !== "object" || data === null) throw new ServerError("unavailable");
  return data as AnswerFrom<R>;
}

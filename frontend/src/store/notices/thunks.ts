import { Problem } from "@/domain/Problem";

import type { Thunk } from "../types";
import { type Notice, noticeRaised } from "./slice";

export function messageFor(error: unknown, fallback: string): string {
  return error instanceof Problem ? error.message : fallback;
}

/** Logs a failure and shows it: a `Problem` in its own words, anything else as `fallback`. */
export function reportFailure(error: unknown, fallback: string): Thunk<Notice> {
  return (dispatch, _, { log }) => {
    log.error(fallback, error);
    return dispatch(noticeRaised({ tone: "error", text: messageFor(error, fallback) })).payload;
  };
}

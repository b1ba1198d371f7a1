import { Problem } from "@/domain/Problem";
import { type Message, translator } from "@/locales";

import type { Thunk } from "../types";
import { type Notice, noticeRaised } from "./slice";

export function showNotice(tone: Notice["tone"], message: Message): Thunk<Notice> {
  return (dispatch, _, { device }) =>
    dispatch(noticeRaised({ tone, text: translator(device.locale())(message) })).payload;
}

export function messageFor(error: unknown, fallback: Message): Message {
  return error instanceof Problem ? error.words : fallback;
}

/** Logs a failure and shows it: a `Problem` in its own words, anything else as `fallback`. */
export function reportFailure(error: unknown, fallback: Message): Thunk<Notice> {
  return (dispatch, _, { log }) => {
    log.error(fallback.id, error);
    return dispatch(showNotice("error", messageFor(error, fallback)));
  };
}

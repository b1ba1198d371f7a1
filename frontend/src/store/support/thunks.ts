import { Problem } from "@/domain/Problem";
import { type Message, msg } from "@/locales";
import { ServerError, type ServerFailure } from "@/services/ServerError";

import type { Thunk } from "../types";

export interface SupportDraft {
  message: string;
  replyTo: string;
}

const FAILURES: Partial<Record<ServerFailure, Message>> = {
  offline: msg(
    "Your message wasn't sent. We can't be reached. Check your connection and send it again.",
  ),
  rate_limited: msg(
    "Your message wasn't sent. Several messages came from here just now. Wait a while and send it again.",
  ),
  unavailable: msg(
    "Your message wasn't sent. Our server is having trouble. Send it again in a few minutes.",
  ),
};

/** The server keeps one message for each `id`, however often it is sent. */
export function sendToSupport(id: string, { message, replyTo }: SupportDraft): Thunk {
  return async (_, __, { support, device: { appVersion, platform } }) => {
    try {
      await support.send({ id, message, replyTo: replyTo.trim() || null, appVersion, platform });
    } catch (cause) {
      const words = cause instanceof ServerError && FAILURES[cause.failure];
      throw words ? new Problem(words, { cause }) : cause;
    }
  };
}

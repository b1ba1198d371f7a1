import type { PhonePlatform } from "./Device";

export interface SupportMessage {
  /** A UUID that stays the same across retries, so that the message is stored once. */
  id: string;
  message: string;
  replyTo: string | null;
  appVersion: string;
  platform: PhonePlatform;
}

export interface SupportApi {
  /** Rejects with a `ServerError`. */
  send(message: SupportMessage): Promise<void>;
}

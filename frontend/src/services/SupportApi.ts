import type { SupportMessage } from "@sincewe/protocol/support";

export type { SupportMessage };

export interface SupportApi {
  /** Rejects with a `ServerError`. */
  send(message: SupportMessage): Promise<void>;
}

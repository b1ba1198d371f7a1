import type { Refusal, RelayMessage, RelayRequest, RelayAuth } from "@sincewe/protocol/relay";

export type { Refusal, RelayRequest, RelayAuth };

export type RelayEvent = RelayMessage | { type: "disconnected" };

export interface Relay {
  /** Joins the room, in place of any other, and joins again after each drop. */
  connect(auth: RelayAuth, onEvent: (event: RelayEvent) => void): void;
  /** False, with nothing sent or kept for later, unless the room is joined. */
  send(request: RelayRequest): boolean;
  /** No event follows, not even `disconnected`. */
  disconnect(): void;
}

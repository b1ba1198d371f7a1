import type { Bytes } from "@/domain/bytes";

export type Refusal = "unknown_room" | "room_full" | "too_large" | "invalid" | "rate_limited";

export type RelayRequest =
  | { type: "note:send"; noteId: string; sealed: Bytes }
  | { type: "note:received"; noteId: string }
  | { type: "presence"; notificationsEnabled: boolean }
  | { type: "changed" };

export type RelayEvent =
  | { type: "joined"; partnerOnline: boolean }
  | { type: "disconnected" }
  | { type: "ack"; noteId: string }
  | { type: "away"; noteId: string }
  | { type: "refused"; reason: Refusal; noteId?: string }
  | { type: "note:new"; noteId: string; sealed: Bytes }
  | Exclude<RelayRequest, { type: "note:send" }>;

export interface RelaySeat {
  deviceId: string;
  sharedId: string;
}

export interface Relay {
  /** Joins the room, in place of any other, and joins again after each drop. */
  connect(seat: RelaySeat, onEvent: (event: RelayEvent) => void): void;
  /** False, with nothing sent or kept for later, unless the room is joined. */
  send(request: RelayRequest): boolean;
  disconnect(): void;
}

import { BASE64, UUID } from "./formats";

const KB = 1024;

export const MAX_SEALED_BYTES = 300 * KB;
/** A smaller note travels as base64 in one frame; bytes take a second frame but no encoding. */
export const SEALED_AS_BYTES_FROM = 4 * KB;
const MAX_SEALED_RECEIPT_LENGTH = 128;
export const MAX_SEALED_EDIT_LENGTH = 16 * KB;
export const EVENT_WINDOW_MS = 10_000;
export const MAX_EVENTS_PER_WINDOW = 120;

// Past these the relay hangs up. They lie well above the limits that get a refusal with a reason.
export const MAX_FRAME_BYTES = 512 * KB;
export const MAX_FRAMES_PER_WINDOW = 10 * MAX_EVENTS_PER_WINDOW;
export const MAX_BYTES_PER_WINDOW = MAX_EVENTS_PER_WINDOW * MAX_FRAME_BYTES;
export const MAX_UNREAD_BYTES = 1024 * KB;

const SHARED_ID = /^[\da-f]{32}$/;
/** Looking for one stray character is several times cheaper than matching the whole text. */
const NOT_BASE64 = /[^A-Za-z\d+/=]/;

/** The handshake's `auth`: a UUID, and 32 lower-case hex digits. */
export interface RelayAuth {
  deviceId: string;
  sharedId: string;
}

export type Refusal = "unknown_room" | "room_full" | "too_large" | "invalid" | "rate_limited";

export type SealedOnWire = string | Uint8Array;

/** What the partner gets exactly as it was sent. */
export type RelaySignal =
  /** `sealed`, in base64, proves that the receipt is the partner's. */
  | { type: "note:received"; noteId: string; sealed?: string }
  | { type: "presence"; notificationsEnabled: boolean }
  /** `sealed`, in base64, holds records that the sender has just edited. */
  | { type: "edited"; sealed: string }
  /** The sender is a new phone on a full cloud. `sealed` names its takeover. */
  | { type: "restored"; sealed: string }
  | { type: "changed" };

/** From a joined phone. On the wire `type` is the event's name, and the rest is its payload. */
export type RelayRequest<Sealed = Uint8Array> =
  { type: "note:send"; noteId: string; sealed: Sealed } | RelaySignal;

/** From the relay, in the same form. */
export type RelayMessage<Sealed = Uint8Array> =
  | { type: "joined"; partnerOnline: boolean }
  | { type: "ack"; noteId: string }
  | { type: "away"; noteId: string }
  | { type: "refused"; reason: Refusal; noteId?: string }
  | { type: "note:new"; noteId: string; sealed: Sealed }
  | RelaySignal;

function field(payload: unknown, name: string): unknown {
  return (payload as Record<string, unknown> | null | undefined)?.[name];
}

function matches(value: unknown, format: RegExp): value is string {
  return typeof value === "string" && format.test(value);
}

export function isRelayAuth(auth: unknown): auth is RelayAuth {
  return matches(field(auth, "deviceId"), UUID) && matches(field(auth, "sharedId"), SHARED_ID);
}

export function readNoteId(payload: unknown): string | undefined {
  const noteId = field(payload, "noteId");
  return matches(noteId, UUID) ? noteId : undefined;
}

/**
 * Builds a request anew from its known fields, so that nothing else in a payload, however large
 * or deep, is ever walked or passed on.
 */
export function readRequest(
  type: unknown,
  payload: unknown,
): RelayRequest<SealedOnWire> | "invalid" | "too_large" {
  switch (type) {
    case "note:send": {
      const noteId = readNoteId(payload);
      const sealed = field(payload, "sealed");
      if (!noteId || !(typeof sealed === "string" || sealed instanceof Uint8Array))
        return "invalid";
      if (sealed.length > MAX_SEALED_BYTES) return "too_large";
      if (typeof sealed === "string" && NOT_BASE64.test(sealed)) return "invalid";
      return sealed.length > 0 ? { type, noteId, sealed } : "invalid";
    }
    case "note:received": {
      const noteId = readNoteId(payload);
      const sealed = field(payload, "sealed");
      if (!noteId) return "invalid";
      if (sealed === undefined) return { type, noteId };
      if (!matches(sealed, BASE64)) return "invalid";
      return sealed.length > MAX_SEALED_RECEIPT_LENGTH ? "too_large" : { type, noteId, sealed };
    }
    case "presence": {
      const notificationsEnabled = field(payload, "notificationsEnabled");
      return typeof notificationsEnabled === "boolean" ? { type, notificationsEnabled } : "invalid";
    }
    case "edited":
    case "restored": {
      const sealed = field(payload, "sealed");
      if (typeof sealed !== "string") return "invalid";
      if (sealed.length > MAX_SEALED_EDIT_LENGTH) return "too_large";
      return BASE64.test(sealed) ? { type, sealed } : "invalid";
    }
    case "changed":
      return { type };
    default:
      return "invalid";
  }
}

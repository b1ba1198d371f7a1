import { base64 } from "@scure/base";
import { io } from "socket.io-client";

import type { Bytes } from "@/domain/bytes";
import type { Relay, RelayEvent, RelayRequest, RelayAuth } from "@/services/Relay";
import {
  type RelayMessage,
  SEALED_AS_BYTES_FROM,
  type SealedOnWire,
  MAX_SEALED_BYTES,
} from "@sincewe/protocol/relay";
import { roomHash } from "@sincewe/protocol/room";

/** A full room may hold the dead connection of a replaced phone, which the relay soon notices. */
const JOIN_AGAIN_MS = 5000;

type Connection = Omit<Relay, "connect">;

function toWire(sealed: Bytes): SealedOnWire {
  return sealed.length < SEALED_AS_BYTES_FROM ? base64.encode(sealed) : sealed;
}

function fromWire(sealed: string | ArrayBuffer): Bytes {
  if (typeof sealed !== "string") return new Uint8Array(sealed);
  try {
    return base64.decode(sealed);
  } catch {
    // An empty note fails to open, and is reported there like any other damaged one.
    return new Uint8Array();
  }
}

function openConnection(
  serverUrl: string,
  { deviceId, sharedId }: RelayAuth,
  onEvent: (event: RelayEvent) => void,
): Connection {
  const socket = io(serverUrl, {
    transports: ["websocket"],
    auth: { deviceId, sharedId },
    query: { room: roomHash(sharedId) },
    forceNew: true,
  });
  let joined = false;
  let joinTimer: ReturnType<typeof setTimeout> | undefined;

  function join(): void {
    socket.emit("join");
    joinTimer = setTimeout(join, JOIN_AGAIN_MS);
  }

  function setJoined(value: boolean): void {
    joined = value;
    clearTimeout(joinTimer);
  }

  socket.on("connect", join);
  socket.on("connect_error", () => {
    // Socket.IO gives up only when the relay has refused the handshake.
    if (!socket.active) onEvent({ type: "refused", reason: "invalid" });
  });
  socket.on("disconnect", () => {
    setJoined(false);
    // An event emitted on waking, after the heartbeat ran out, has been kept for the next connection.
    socket.sendBuffer = [];
    onEvent({ type: "disconnected" });
  });
  socket.onAny((type: string, payload: object) => {
    const message = { ...payload, type } as RelayMessage<string | ArrayBuffer>;
    if (message.type === "joined") setJoined(true);
    onEvent(
      message.type === "note:new" ? { ...message, sealed: fromWire(message.sealed) } : message,
    );
  });

  function sendNote(noteId: string, sealed: Bytes): void {
    if (sealed.length <= MAX_SEALED_BYTES) {
      socket.emit("note:send", { noteId, sealed: toWire(sealed) });
      return;
    }
    // Far enough over the limit, the transport would close without saying why.
    queueMicrotask(() => {
      if (joined) onEvent({ type: "refused", reason: "too_large", noteId });
    });
  }

  return {
    send(request: RelayRequest) {
      // Socket.IO would keep the event, and send it ahead of the next `join`.
      if (!joined) return false;
      if (request.type === "note:send") {
        sendNote(request.noteId, request.sealed);
      } else {
        const { type, ...payload } = request;
        socket.emit(type, payload);
      }
      return true;
    },
    disconnect() {
      setJoined(false);
      socket.offAny().off().disconnect();
    },
  };
}

export function createSocketRelay(serverUrl: string): Relay {
  let connection: Connection | undefined;
  return {
    connect(auth, onEvent) {
      connection?.disconnect();
      connection = openConnection(serverUrl, auth, onEvent);
    },
    send: (request) => connection?.send(request) ?? false,
    disconnect: () => connection?.disconnect(),
  };
}

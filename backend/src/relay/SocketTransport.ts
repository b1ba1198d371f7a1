import type { Socket } from "socket.io";

import { MAX_UNREAD_BYTES, type RelayMessage, type SealedOnWire } from "@sincewe/protocol/relay";

import type { RelayTransport } from "./RelayConnection";

/** Roughly what a queued event takes beside its note, so that small events can't pile up either. */
const EVENT_BYTES = 512;

/**
 * The two Socket.IO packets of a text note, spelt out. Its id and base64 have been checked and need
 * no escaping, and `JSON.stringify` would cost more than all those checks together.
 */
function textNotePacket(message: RelayMessage<SealedOnWire>): string | undefined {
  if (message.type === "ack") return `2["ack",{"noteId":"${message.noteId}"}]`;
  if (message.type !== "note:new" || typeof message.sealed !== "string") return undefined;
  return `2["note:new",{"noteId":"${message.noteId}","sealed":"${message.sealed}"}]`;
}

/** Socket.IO queues without end for a phone that has stopped reading. This transport stops at a limit. */
export class SocketTransport implements RelayTransport {
  /** All that was sent since the transport was last clear, which is never less than what is held. */
  private unreadBytes = 0;

  constructor(private readonly socket: Socket) {}

  send(message: RelayMessage<SealedOnWire>): boolean {
    const bytes = EVENT_BYTES + (message.type === "note:new" ? message.sealed.length : 0);
    if (this.socket.conn.transport.writable) this.unreadBytes = 0;
    if (this.unreadBytes + bytes > MAX_UNREAD_BYTES) return false;
    this.unreadBytes += bytes;
    const packet = textNotePacket(message);
    if (packet) {
      this.socket.conn.send(packet);
    } else {
      const { type, ...payload } = message;
      this.socket.emit(type, payload);
    }
    return true;
  }

  close(): void {
    this.socket.disconnect(true);
  }
}

import type { Socket } from "socket.io";

import { MAX_UNREAD_BYTES, type RelayMessage, type SealedOnWire } from "@sincewe/protocol/relay";

import type { Line } from "./Guest";

/** Roughly what a queued event takes beside its note, so that small events can't pile up either. */
const EVENT_BYTES = 512;

/** Socket.IO queues without end for a phone that has stopped reading. This line stops at a limit. */
export class SocketLine implements Line {
  private queuedBytes = 0;
  private writingBytes = 0;

  constructor(private readonly socket: Socket) {
    // The engine hands its whole queue to the transport, once the batch before it has gone out.
    socket.conn.on("flush", () => {
      this.writingBytes = this.queuedBytes;
      this.queuedBytes = 0;
    });
  }

  send(message: RelayMessage<SealedOnWire>): boolean {
    const bytes = EVENT_BYTES + (message.type === "note:new" ? message.sealed.length : 0);
    const unread = this.socket.conn.transport.writable ? 0 : this.writingBytes + this.queuedBytes;
    if (unread + bytes > MAX_UNREAD_BYTES) return false;
    this.queuedBytes += bytes;
    const { type, ...payload } = message;
    return this.socket.emit(type, payload);
  }

  hangUp(): void {
    this.socket.disconnect(true);
  }
}

import type { Socket as TcpSocket } from "node:net";

import type { Socket } from "socket.io";
import type { WebSocket } from "ws";

import {
  EVENT_WINDOW_MS,
  MAX_BYTES_PER_WINDOW,
  MAX_FRAMES_PER_WINDOW,
  MAX_UNREAD_BYTES,
} from "@sincewe/protocol/relay";

/** Roughly what a queued frame takes beside its data, so that small frames can't pile up either. */
const FRAME_OVERHEAD_BYTES = 256;
/** Kept for answers and heartbeats, so that a partner's notes alone never get a phone dropped. */
const RESERVED_BYTES = 64 * 1024;

/** Engine.IO's session: the WebSocket that Socket.IO's packets travel in. */
export type Session = Socket["conn"];

/**
 * Counts one connection's traffic underneath Socket.IO, which answers some frames by itself and
 * queues without end for a client that has stopped reading. Past a limit it drops the connection.
 */
export class TrafficMeter {
  private readonly tcp: TcpSocket;
  private windowStart = -Infinity;
  private framesIn = 0;
  private bytesIn = 0;
  private handshakes = 0;
  /** What Engine.IO holds until Node has written the frames before it. */
  private queuedBytes = 0;

  constructor(session: Session) {
    const { socket, websocket } = session.request as Session["request"] & { websocket: WebSocket };
    const countFrame = this.countIncoming.bind(this, 1, 0);
    this.tcp = socket.on("data", (chunk) => this.countIncoming(0, chunk.length));
    websocket.on("message", countFrame).on("ping", countFrame).on("pong", countFrame);

    session.on("flush", () => (this.queuedBytes = 0));
    session.on("packetCreate", ({ data }: { data?: string | Uint8Array }) => {
      this.queuedBytes += FRAME_OVERHEAD_BYTES + (data?.length ?? 0);
      if (this.unreadBytes > MAX_UNREAD_BYTES) this.drop();
    });
  }

  hasRoomFor(bytes: number): boolean {
    return this.unreadBytes + bytes <= MAX_UNREAD_BYTES - RESERVED_BYTES;
  }

  /** A phone makes one. Each further one would get a Socket.IO socket with limits of its own. */
  countHandshake(): void {
    if (++this.handshakes > 1) this.drop();
  }

  private get unreadBytes(): number {
    return this.queuedBytes + this.tcp.writableLength;
  }

  private countIncoming(frames: number, bytes: number): void {
    const now = performance.now();
    if (now - this.windowStart >= EVENT_WINDOW_MS) {
      this.windowStart = now;
      this.framesIn = this.bytesIn = 0;
    }
    this.framesIn += frames;
    this.bytesIn += bytes;
    if (this.framesIn > MAX_FRAMES_PER_WINDOW || this.bytesIn > MAX_BYTES_PER_WINDOW) this.drop();
  }

  /** Closing in any other way first waits for the client to read what is queued. */
  private drop(): void {
    this.tcp.destroy();
  }
}

import type { Server as HttpServer } from "node:http";

import { Server } from "socket.io";

import { isRelaySeat, type RelaySeat } from "@sincewe/protocol/relay";

import { Guest, type Rooms } from "./Guest";
import { SocketLine } from "./SocketLine";

/** Above our own limit, so that a note a little too large gets a refusal and not a closed line. */
const MAX_FRAME_BYTES = 512 * 1024;
const HANDSHAKE_TIMEOUT_MS = 20_000;

export function attachRelay(httpServer: HttpServer): Server {
  const rooms: Rooms = new Map();
  const io = new Server(httpServer, {
    transports: ["websocket"],
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    serveClient: false,
  });

  // As Socket.IO's tuning guide advises: the first request is otherwise held as long as the line.
  io.engine.on("connection", (connection: { request: unknown }) => {
    connection.request = null;
  });

  io.use((socket, next) =>
    next(isRelaySeat(socket.handshake.auth) ? undefined : new Error("invalid")),
  );

  io.on("connection", (socket) => {
    const { deviceId, sharedId } = socket.handshake.auth as RelaySeat;
    const seat = { deviceId, sharedId };
    // Whatever else came in the handshake is let go.
    socket.handshake.auth = seat;
    const guest = new Guest(rooms, seat, new SocketLine(socket));
    socket.onAny((type: unknown, payload: unknown) =>
      guest.receive(type, payload, performance.now()),
    );
    socket.on("disconnect", () => guest.leave());
  });

  return io;
}

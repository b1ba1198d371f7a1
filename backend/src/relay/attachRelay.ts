import type { Server as HttpServer } from "node:http";

import { Server } from "socket.io";

import { isRelayAuth, type RelayAuth } from "@sincewe/protocol/relay";

import { RelayConnection, type Rooms } from "./RelayConnection";
import { SocketTransport } from "./SocketTransport";

/** Above our own limit, so that a note a little too large gets a refusal and not a closed connection. */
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

  // As Socket.IO's tuning guide advises: the first request is otherwise held as long as the connection.
  io.engine.on("connection", (connection: { request: unknown }) => {
    connection.request = null;
  });

  io.use((socket, next) =>
    next(isRelayAuth(socket.handshake.auth) ? undefined : new Error("invalid")),
  );

  io.on("connection", (socket) => {
    const { deviceId, sharedId } = socket.handshake.auth as RelayAuth;
    const auth = { deviceId, sharedId };
    // Whatever else came in the handshake is let go.
    socket.handshake.auth = auth;
    const connection = new RelayConnection(rooms, auth, new SocketTransport(socket));
    socket.onAny((type: unknown, payload: unknown) =>
      connection.receive(type, payload, performance.now()),
    );
    socket.on("disconnect", () => connection.leave());
  });

  return io;
}

import type { Server as HttpServer, IncomingMessage } from "node:http";

import { Server, type Socket } from "socket.io";

import {
  isRelayAuth,
  MAX_FRAME_BYTES,
  type RelayAuth,
  type RelayMessage,
  type SealedOnWire,
} from "@sincewe/protocol/relay";

import { RelayConnection, type RelayTransport, type Rooms } from "./RelayConnection";
import { type Session, TrafficMeter } from "./TrafficMeter";

const HANDSHAKE_TIMEOUT_MS = 20_000;

/** Given a session's id, Engine.IO would move the session to a WebSocket that has no meter. */
function refuseUpgrades(
  { url = "" }: IncomingMessage,
  _: unknown,
  next: (error?: Error) => void,
): void {
  const { searchParams } = new URL(url, "http://relay");
  next(searchParams.has("sid") ? new Error("invalid") : undefined);
}

/** A class, since closures would cost each of many thousand connections more memory. */
class SocketTransport implements RelayTransport {
  constructor(
    private readonly socket: Socket,
    private readonly meter: TrafficMeter,
  ) {}

  send({ type, ...payload }: RelayMessage<SealedOnWire>): void {
    this.socket.emit(type, payload);
  }

  hasRoomFor(bytes: number): boolean {
    return this.meter.hasRoomFor(bytes);
  }

  close(): void {
    this.socket.disconnect(true);
  }
}

export function attachRelay(httpServer: HttpServer): Server {
  const rooms: Rooms = new Map();
  const meters = new WeakMap<Session, TrafficMeter>();
  const io = new Server(httpServer, {
    transports: ["websocket"],
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    serveClient: false,
  });

  io.engine.use(refuseUpgrades);
  io.engine.on("connection", (session: Session) => meters.set(session, new TrafficMeter(session)));

  io.use((socket, next) => {
    meters.get(socket.conn)!.countHandshake();
    next(isRelayAuth(socket.handshake.auth) ? undefined : new Error("invalid"));
  });

  io.on("connection", (socket) => {
    const { deviceId, sharedId } = socket.handshake.auth as RelayAuth;
    const auth = { deviceId, sharedId };
    // Frees whatever else the client put in its handshake.
    socket.handshake.auth = auth;
    const transport = new SocketTransport(socket, meters.get(socket.conn)!);
    const connection = new RelayConnection(rooms, auth, transport);
    socket.onAny((type: unknown, payload: unknown) =>
      connection.receive(type, payload, performance.now()),
    );
    socket.on("disconnect", () => connection.leave());
  });

  return io;
}

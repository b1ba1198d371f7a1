import type { Server, Socket } from "node:net";

/** Gives a way to cut every connection. Node's own `closeAllConnections` leaves WebSockets open. */
export function trackConnections(server: Server): () => void {
  const open = new Set<Socket>();
  function forget(this: Socket): void {
    open.delete(this);
  }
  server.on("connection", (socket) => open.add(socket.on("close", forget)));
  return () => open.forEach((socket) => socket.destroy());
}

import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";
import { pipeline } from "node:stream";

import pg from "pg";

import { trackConnections } from "@sincewe/backend/http/trackConnections";

export interface DatabaseProxy {
  /** The same database, by way of the proxy. */
  url: string;
  /** Breaks every open connection, and each new one until `mend`. */
  cut(): void;
  mend(): void;
  close(): Promise<void>;
}

/** A loopback proxy, so that a database can be cut off without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port, user = "", password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  let isCut = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) socket.destroy();
    else pipeline(socket, connect(target).setNoDelay(), socket, () => socket.destroy());
  });
  const cutConnections = trackConnections(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const login = [user, password ?? ""].map(encodeURIComponent).join(":");

  return {
    url: `postgres://${login}@127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
    cut() {
      isCut = true;
      cutConnections();
    },
    mend() {
      isCut = false;
    },
    async close() {
      cutConnections();
      await once(server.close(), "close");
    },
  };
}

import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import express, { type RequestHandler } from "express";
import type { Logger } from "pino";

import type { Config } from "./config";
import { openDatabase } from "./db/database";
import { faultOf } from "./fault";
import { answerError } from "./http/answerError";
import { logRequests } from "./http/logRequests";
import { securityHeaders } from "./http/securityHeaders";
import { trackConnections } from "./http/trackConnections";
import { InviteStore } from "./invites/InviteStore";
import { inviteRoutes } from "./invites/routes";
import { isLocalProxy } from "./limits/caller";
import { createLimits } from "./limits/limits";
import { appLinkRoutes } from "./pages/appLinks";
import { pageRoutes } from "./pages/routes";
import type { PushSender } from "./push/PushSender";
import { pushRoutes } from "./push/routes";
import { attachRelay } from "./relay/attachRelay";
import { supportRoutes } from "./support/routes";
import { SupportInbox } from "./support/SupportInbox";
import { type Clock, MINUTE_MS } from "./time";

const SWEEP_EVERY_MS = MINUTE_MS;
const CLOSE_GRACE_MS = 5000;
/** After a restart, every phone reconnects within seconds. */
const BACKLOG = 4096;

interface ServerOptions {
  config: Config;
  clock: Clock;
  pushSender: PushSender;
  logger: Logger;
  /** Sees each HTTP request before the server's own routes do. */
  front?: RequestHandler;
}

export interface RunningServer {
  port: number;
  /** The server's address from its own machine. */
  url: string;
  /** Erases what has outlived its time. It also runs at start and every minute. */
  sweep(): Promise<void>;
  /** Lets calls under way finish. Phones then reconnect by themselves. */
  close(): Promise<void>;
}

/** Starts whether or not the database is up: the relay doesn't need it. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, clock, pushSender, logger, front } = options;
  const database = openDatabase(config.DATABASE_URL, logger);
  const invites = new InviteStore(database, clock);
  const inbox = new SupportInbox(database, clock);
  const limits = createLimits(config, clock);

  const app = express().set("trust proxy", config.PROXY_HOPS ?? isLocalProxy);
  if (front) app.use(front);
  app.use(logRequests(logger), securityHeaders);
  app.get("/health", async (_request, response) => {
    response.json({ status: "ok", database: (await database.isUp()) ? "up" : "down" });
  });
  app.use(inviteRoutes(invites, limits));
  app.use(supportRoutes(inbox, limits));
  app.use(pushRoutes(pushSender, limits));
  app.use(appLinkRoutes(config), pageRoutes(config));
  app.use(answerError(logger));

  const httpServer = createServer(app);
  const cutConnections = trackConnections(httpServer);
  const relay = attachRelay(httpServer);
  httpServer.listen({ port: config.PORT, host: config.BIND_ADDRESS, backlog: BACKLOG });
  await once(httpServer, "listening");
  const { port } = httpServer.address() as AddressInfo;

  async function sweep(): Promise<void> {
    for (const limit of Object.values(limits)) limit.sweep();
    try {
      await invites.sweep();
      await inbox.sweep();
    } catch (error) {
      logger.debug({ fault: faultOf(error) }, "The sweep waits for the database");
    }
  }
  await sweep();
  const sweeper = setInterval(() => void sweep(), SWEEP_EVERY_MS);

  async function close(): Promise<void> {
    clearInterval(sweeper);
    const deadline = setTimeout(cutConnections, CLOSE_GRACE_MS);
    await relay.close();
    clearTimeout(deadline);
    await Promise.all([database.close(), pushSender.close?.()]);
  }

  return { port, url: `http://127.0.0.1:${port}`, sweep, close };
}

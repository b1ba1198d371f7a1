import cors from "cors";
import { json, type Response, Router } from "express";
import type { Logger } from "pino";
import { number } from "yup";

import { readConfig } from "@sincewe/backend/config";
import { type RunningServer, startServer } from "@sincewe/backend/server";
import type { Push } from "@sincewe/protocol/push";

import { NO_LIMITS } from "./testServer";
import { cloudKitRoutes } from "../cloud/cloudKitRoutes";
import { FakeCloudKit } from "../cloud/FakeCloudKit";
import { MemoryCloud } from "../cloud/MemoryCloud";
import { driveRoutes } from "../drive/driveRoutes";
import { LoopbackDrive } from "../drive/LoopbackDrive";

interface Options {
  settings: Record<string, string | undefined>;
  logger: Logger;
  onPush: (push: Push) => void;
}

export interface DevServer extends RunningServer {
  /** Runs `skew` milliseconds ahead of the true time. */
  clock: { skew: number; now(): number };
  cloud: MemoryCloud;
  /** The cloud of Android phones. */
  drive: LoopbackDrive;
}

const LOCAL_PAGES = /^http:\/\/(127\.0\.0\.1|([\w-]+\.)*localhost)(:\d+)?$/;

/** The backend's dev entry: a movable clock, the fake cloud, and pushes that reach pretend phones. */
export async function startDevServer({ settings, logger, onPush }: Options): Promise<DevServer> {
  const clock = { skew: 0, now: () => Date.now() + clock.skew };
  const cloud = new MemoryCloud();
  const drive = new LoopbackDrive();
  const streams = new Set<Response>();

  const front = Router().use(cors({ origin: LOCAL_PAGES, maxAge: 600 }));
  front.use(
    (request, response, next) => {
      if (request.headers.accept === "text/event-stream") streams.add(response);
      response.on("close", () => streams.delete(response));
      next();
    },
    cloudKitRoutes(new FakeCloudKit(cloud)),
  );
  front.use(driveRoutes(drive));
  front.all("/dev/full-clouds/:account", ({ method, params }, response) => {
    for (const { fullAccounts } of [cloud, drive]) {
      fullAccounts[method === "PUT" ? "add" : "delete"](params.account);
    }
    response.sendStatus(204);
  });
  front.put("/dev/clock", json(), (request, response) => {
    clock.skew = number()
      .required()
      .validateSync((request.body as { skew: unknown }).skew);
    response.sendStatus(204);
  });
  // Every pretend phone hears every push, and takes those with its own token.
  front.get("/dev/pushes", (_, response) => response.type("text/event-stream").flushHeaders());

  const server = await startServer({
    config: readConfig({ ...NO_LIMITS, BIND_ADDRESS: "127.0.0.1", ...settings }),
    clock,
    logger,
    front,
    pushSender: {
      async send(push) {
        onPush(push);
        for (const stream of streams) {
          if (stream.req.originalUrl !== "/dev/pushes") continue;
          stream.write(`data: ${JSON.stringify(push)}\n\n`);
        }
        return "sent";
      },
    },
  });

  function close(): Promise<void> {
    for (const stream of streams) stream.destroy();
    return server.close();
  }

  return { ...server, clock, cloud, drive, close };
}

import cors from "cors";
import { json, type Response, Router } from "express";
import type { Logger } from "pino";
import { number } from "yup";

import { readConfig } from "@sincewe/backend/config";
import { type RunningServer, startServer } from "@sincewe/backend/server";
import type { Push } from "@sincewe/protocol/push";

import { NO_LIMITS } from "./testServer";

interface Options {
  settings: Record<string, string | undefined>;
  logger: Logger;
  onPush: (push: Push) => void;
}

export interface DevServer extends RunningServer {
  /** Runs `skew` milliseconds ahead of the true time. */
  clock: { skew: number; now(): number };
}

const LOCAL_PAGES = /^http:\/\/(127\.0\.0\.1|([\w-]+\.)*localhost)(:\d+)?$/;

/** The backend's dev entry: a movable clock, and pushes that reach pretend phones. */
export async function startDevServer({ settings, logger, onPush }: Options): Promise<DevServer> {
  const clock = { skew: 0, now: () => Date.now() + clock.skew };
  const listening = new Map<Response, string>();

  const front = Router().use(cors({ origin: LOCAL_PAGES, maxAge: 600 }));
  front.put("/dev/clock", json(), (request, response) => {
    clock.skew = number()
      .required()
      .validateSync((request.body as { skew: unknown }).skew);
    response.sendStatus(204);
  });
  front.get("/dev/pushes/:token", (request, response) => {
    response.type("text/event-stream").flushHeaders();
    listening.set(response, request.params.token);
    response.on("close", () => listening.delete(response));
  });

  const server = await startServer({
    config: readConfig({ ...NO_LIMITS, BIND_ADDRESS: "127.0.0.1", ...settings }),
    clock,
    logger,
    front,
    pushSender: {
      async send(push) {
        onPush(push);
        for (const [stream, token] of listening) {
          if (token === push.token) stream.write(`data: ${JSON.stringify(push)}\n\n`);
        }
        return "sent";
      },
    },
  });

  function close(): Promise<void> {
    for (const stream of listening.keys()) stream.destroy();
    return server.close();
  }

  return { ...server, clock, close };
}

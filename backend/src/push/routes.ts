import type { Router } from "express";

import { pushSchema } from "@sincewe/protocol/push";

import type { Config } from "../config";
import { call } from "../http/call";
import { limitByAddress } from "../http/limit";
import { MINUTE_MS } from "../time";
import type { PushSender } from "./PushSender";

export function pushRoutes(sender: PushSender, config: Config): Router {
  return call("/v1/push", {
    schema: pushSchema,
    limit: limitByAddress(config.PUSHES_PER_MINUTE, MINUTE_MS),
    answer: async (push) => ({ outcome: await sender.send(push) }),
  });
}

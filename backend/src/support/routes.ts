import type { Router } from "express";

import { supportMessageSchema } from "@sincewe/protocol/support";

import type { Config } from "../config";
import { call } from "../http/call";
import { limitByAddress } from "../http/limit";
import { HOUR_MS } from "../time";
import type { SupportInbox } from "./SupportInbox";

export function supportRoutes(inbox: SupportInbox, config: Config): Router {
  return call("/v1/support", {
    schema: supportMessageSchema,
    limit: limitByAddress(config.SUPPORT_MESSAGES_PER_HOUR, HOUR_MS),
    answer: (message) => inbox.add(message),
  });
}

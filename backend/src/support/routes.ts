import type { Router } from "express";

import { supportMessageSchema } from "@sincewe/protocol/support";

import type { SupportInbox } from "./SupportInbox";
import { call } from "../http/call";
import type { Limits } from "../limits/limits";

export function supportRoutes(inbox: SupportInbox, limits: Limits): Router {
  return call("/v1/support", {
    schema: supportMessageSchema,
    limit: limits.supportMessages,
    answer: (message) => inbox.add(message),
  });
}

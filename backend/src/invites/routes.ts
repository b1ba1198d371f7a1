import type { Router } from "express";

import { FAILURE_STATUS } from "@sincewe/protocol/http";
import {
  acceptanceSchema,
  inviteClaimSchema,
  inviteIdSchema,
  newInviteSchema,
} from "@sincewe/protocol/invites";

import type { Config } from "../config";
import { call } from "../http/call";
import { limitByAddress } from "../http/limit";
import { HOUR_MS, MINUTE_MS } from "../time";
import type { InviteStore } from "./InviteStore";

export function inviteRoutes(store: InviteStore, config: Config): Router[] {
  const wrongCodes = limitByAddress(
    config.WRONG_CODES_PER_10_MINUTES,
    10 * MINUTE_MS,
    (status) => status === FAILURE_STATUS.unknown,
  );

  return [
    call("/v1/invites/create", {
      schema: newInviteSchema,
      limit: limitByAddress(config.INVITES_PER_HOUR, HOUR_MS),
      answer: (invite) => store.create(invite),
    }),
    call("/v1/invites/look-up", {
      schema: inviteIdSchema,
      limit: wrongCodes,
      answer: ({ id }) => store.lookUp(id),
    }),
    call("/v1/invites/accept", {
      schema: acceptanceSchema,
      limit: wrongCodes,
      answer: (acceptance) => store.accept(acceptance),
    }),
    call("/v1/invites/progress", {
      schema: inviteClaimSchema,
      answer: (claim) => store.progress(claim),
    }),
    call("/v1/invites/confirm-saved", {
      schema: inviteClaimSchema,
      answer: (claim) => store.confirmSaved(claim),
    }),
    call("/v1/invites/cancel", {
      schema: inviteClaimSchema,
      answer: (claim) => store.cancel(claim),
    }),
  ];
}

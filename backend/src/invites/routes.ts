import type { Router } from "express";

import {
  acceptanceSchema,
  inviteClaimSchema,
  inviteIdSchema,
  newInviteSchema,
} from "@sincewe/protocol/invites";

import { FailureError } from "../FailureError";
import type { InviteStore } from "./InviteStore";
import { call } from "../http/call";
import type { Caller } from "../limits/caller";
import type { Limits } from "../limits/limits";

export function inviteRoutes(store: InviteStore, { invites, wrongCodes }: Limits): Router[] {
  /**
   * Only a wrong code counts. Past the limit a right one is refused too, also if it was already
   * being looked up, or guesses sent in parallel could still be told apart.
   */
  async function checkCode(id: string, caller: Caller): Promise<void> {
    wrongCodes.check(caller);
    if (await store.exists(id)) return wrongCodes.check(caller);
    wrongCodes.take(caller);
    throw new FailureError("unknown");
  }

  return [
    call("/v1/invites/create", {
      schema: newInviteSchema,
      // `taken` reveals that a code is in use, so this limit bounds guessing too.
      limit: invites,
      answer: (invite) => store.create(invite),
    }),
    call("/v1/invites/look-up", {
      schema: inviteIdSchema,
      answer: ({ id }, caller) => checkCode(id, caller).then(() => store.lookUp(id)),
    }),
    call("/v1/invites/accept", {
      schema: acceptanceSchema,
      answer: (claim, caller) => checkCode(claim.id, caller).then(() => store.accept(claim)),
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

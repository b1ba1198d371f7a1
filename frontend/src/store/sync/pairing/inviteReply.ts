import { DamagedData } from "@/domain/envelope";
import type { Invite } from "@/domain/sharing/pairingState";
import { msg } from "@/locales";
import type { InviteProgress } from "@/services/InviteApi";
import { ServerError } from "@/services/ServerError";

import { endSharing } from "./leave";
import { reportFailure, showNotice } from "../../notices/thunks";
import { selectCounter } from "../../records/selectors";
import { applyPairingEvent } from "../../sharing/keyring";
import { openPart } from "../../sharing/sealedParts";
import { selectInvite } from "../../sharing/selectors";
import type { Thunk } from "../../types";

/** Asks what became of this phone's invite, and pairs up if it was accepted. */
export function collectReply(): Thunk {
  return async (dispatch, getState, { invites }) => {
    const invite = selectInvite(getState());
    if (!invite) return;
    const progress = await invites.progress(invite.ticket).catch(forgottenAsExpired);
    await dispatch(follow(invite, progress));
    if (progress.status === "expired" && invite.expiresAt !== null) {
      dispatch(showNotice("info", msg("Your invite expired before anyone used it.")));
    }
    // It is unknown whether anyone has seen the code of one that was cut short, or how long it has left.
    if (progress.status === "open" && invite.expiresAt === null) await dispatch(closeInvite());
  };
}

/** Ends this phone's invite, if it has one, or pairs up if the partner got there first. */
export function closeInvite(): Thunk {
  return async (dispatch, getState, { invites }) => {
    const invite = selectInvite(getState());
    if (invite)
      await dispatch(follow(invite, await invites.cancel(invite.ticket).catch(forgottenAsExpired)));
  };
}

export function forgottenAsExpired(error: unknown): InviteProgress {
  if (error instanceof ServerError && error.failure === "unknown") return { status: "expired" };
  throw error;
}

function follow({ ticket }: Invite, progress: InviteProgress): Thunk {
  return async (dispatch, getState, { cipher }) => {
    if (progress.status === "expired") await dispatch(endSharing("self"));
    if (progress.status !== "accepted") return;
    try {
      const reply = await openPart(cipher, ticket, "reply", progress.reply ?? "");
      const startDate = selectCounter(getState())?.startDate ?? "";
      await dispatch(applyPairingEvent({ type: "reply_received", reply, startDate }));
    } catch (error) {
      if (!(error instanceof DamagedData)) throw error;
      await dispatch(endSharing("self"));
      dispatch(
        reportFailure(error, msg("The answer to your invite couldn't be read. Send a new one.")),
      );
    }
  };
}
